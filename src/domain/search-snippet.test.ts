import { assert, property, string } from 'fast-check';

import { createSnippet, highlightMatches, type TextSegment } from './search-snippet';
import { parseSearchQuery } from './search-terms';

function formatSegments(segments: TextSegment[]): string {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

test.each([
  ['inv', 'Send the Invoice today', 'Send the [Invoice] today'],
  ['voice', 'Send the invoice', 'Send the invoice'],
  ['cafe', 'At the Cafe\u0301.', 'At the [Cafe\u0301].'],
  ["can't", 'I can’t, but you can', 'I [can’t], but you can'],
  ['cant', 'I can’t, but you can', 'I [can’t], but you can'],
  ['wp', 'Open wp-admin', 'Open [wp]-admin'],
  ['請求', '明日までに請求書を送る', '明日までに[請求]書を送る'],
  ['menu winter', 'The winter menu', 'The [winter menu]'],
  ['wp wp-admin', 'Open wp-admin', 'Open [wp-admin]'],
])('the query %j marks %j as %j', (query, text, expected) => {
  expect(formatSegments(highlightMatches(text, parseSearchQuery(query)))).toBe(expected);
});

test('highlightMatches keeps every character of the text', () => {
  assert(
    property(string({ unit: 'grapheme' }), string(), (start, end) => {
      const text = `${start} ${end}`;
      const segments = highlightMatches(text, parseSearchQuery(`${end} ${start.slice(0, 2)}`));
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
    { seed: 7 },
  );
});

test('a snippet starts at a word shortly before a late match', () => {
  const text = `${'Earlier words. '.repeat(100)}Please pay the invoice by Friday, or call us to agree a date.`;

  expect(formatSegments(createSnippet(text, [['invoice']]))).toBe(
    '…words. Please pay the [invoice] by Friday, or call us to agree a date.',
  );
});

test('a short text is shown whole', () => {
  const snippet = createSnippet('Ask the mill to put both orders on one invoice.', [['invoice']]);

  expect(formatSegments(snippet)).toBe('Ask the mill to put both orders on one [invoice].');
});

test('a snippet of a long text ends with an ellipsis', () => {
  const snippet = createSnippet(`Invoice ${'and more '.repeat(100)}`, [['invoice']]);

  expect(formatSegments(snippet)).toMatch(/^\[Invoice\] and more .{200,240}…$/);
});

test('a snippet never splits a surrogate pair', () => {
  const text = `${'𠮷'.repeat(50)}の請求${'𠮷'.repeat(200)}`;

  expect(formatSegments(createSnippet(text, [['請', '求']]))).not.toMatch(/\p{Cs}/u);
});
