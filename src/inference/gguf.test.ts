import fc from 'fast-check';

import { createTinyModel } from '@dev/testing/local-models/tiny-model';

import { parseGgufHeader } from './gguf';

const MODEL = createTinyModel();
const HEADER_BYTE_COUNT = 8000;

test('a prefix that ends inside the vocabulary still gives the architecture', () => {
  expect(parseGgufHeader(MODEL.subarray(0, 1000))).toMatchObject({
    architecture: 'qwen3',
    lastTensorOffset: 0,
  });
});

test('a corrupted header never throws', () => {
  const corruptions = fc.array(fc.tuple(fc.nat(HEADER_BYTE_COUNT), fc.nat(255)), { minLength: 1 });

  fc.assert(
    fc.property(corruptions, (changes) => {
      const bytes = Uint8Array.from(MODEL.subarray(0, HEADER_BYTE_COUNT));
      for (const [offset, value] of changes) bytes[offset] = value;
      expect(() => parseGgufHeader(bytes)).not.toThrow();
    }),
    { seed: 5, numRuns: 500 },
  );
});
