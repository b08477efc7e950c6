import { chunkSpans } from './text-spans';

test('a word that does not fit the rest of a chunk starts the next one', () => {
  const spans = [
    { type: 'removed', text: 'Baked on Monday' },
    { type: 'added', text: 'Friday' },
  ];

  expect(chunkSpans(spans, 16)).toEqual([[spans[0]], [spans[1]]]);
});

test('a word longer than a chunk is divided', () => {
  const chunks = chunkSpans([{ type: 'added', text: 'abcdef' }], 4);

  expect(chunks.flat().map(({ text }) => text)).toEqual(['abcd', 'ef']);
});
