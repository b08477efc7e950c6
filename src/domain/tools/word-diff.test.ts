import fc from 'fast-check';

import { type DiffSpan, diffWords, omitUnchangedText } from './word-diff';

const MARKERS = {
  unchanged: ['', ''],
  omitted: ['', ''],
  removed: ['[-', '-]'],
  added: ['{+', '+}'],
};

const formatSpans = (spans: DiffSpan[]) =>
  spans.map(({ type, text }) => MARKERS[type].join(text)).join('');

const joinWithout = (spans: DiffSpan[], type: DiffSpan['type']) =>
  spans
    .filter((span) => span.type !== type)
    .map((span) => span.text)
    .join('');

/** About 200 KB. */
const LONG_TEXT = Array.from(
  { length: 4000 },
  (_, index) => `Loaf number ${index} comes out of the oven on Monday. `,
).join('');

describe('diffWords', () => {
  test.each([
    ['Open on Monday.', 'Open on Friday.', 'Open on [-Monday-]{+Friday+}.'],
    [
      'We bake plain rolls daily',
      'We bake dark rye daily',
      'We bake [-plain rolls-]{+dark rye+} daily',
    ],
    ['<p>Café</p>', '<p>Thé</p>', '<p>[-Café-]{+Thé+}</p>'],
    ['月曜日に開店', '金曜日に開店', '[-月-]{+金+}曜日に開店'],
    ['', 'New', '{+New+}'],
  ])('compares %j with %j', (before, after, expected) => {
    expect(formatSpans(diffWords(before, after))).toBe(expected);
  });

  test('reproduces both texts exactly', () => {
    const text = fc
      .array(
        fc.oneof(
          fc.constantFrom('rye', 'soup', ' ', '. ', '\n', '<p>'),
          fc.string({ unit: 'binary', maxLength: 2 }),
        ),
        { size: 'medium' },
      )
      .map((parts) => parts.join(''));
    const property = fc.property(text, text, (before, after) => {
      const spans = diffWords(before, after);
      expect([joinWithout(spans, 'added'), joinWithout(spans, 'removed')]).toEqual([before, after]);
    });

    fc.assert(property, { seed: 3, numRuns: 300 });
  });

  test('finds one changed word in 200 KB', () => {
    const spans = diffWords(LONG_TEXT, LONG_TEXT.replace('number 2000 comes', 'number 2000 came'));

    expect(joinWithout(spans, 'unchanged')).toBe('comescame');
  });

  test('stays word by word when a replacement touches every sentence of 200 KB', () => {
    const spans = diffWords(LONG_TEXT, LONG_TEXT.replaceAll('Monday', 'Friday'));

    expect(joinWithout(spans, 'unchanged')).toBe('MondayFriday'.repeat(4000));
  });

  test('reports a complete rewrite of 200 KB as one removal and one addition', () => {
    const spans = diffWords(LONG_TEXT, 'Soup is served at noon! '.repeat(8000));

    expect(spans.map((span) => span.type)).toEqual(['removed', 'added']);
  });
});

test('omitUnchangedText keeps whole words on both sides of a change', () => {
  const spans = diffWords(LONG_TEXT, LONG_TEXT.replace('number 2000 comes', 'number 2000 came'));

  expect(formatSpans(omitUnchangedText(spans))).toMatch(
    /^… [\w .]{40,60}2000 \[-comes-\]\{\+came\+\} out[\w .]{40,60} …$/,
  );
});
