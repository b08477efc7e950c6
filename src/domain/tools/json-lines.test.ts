import fc from 'fast-check';

import type { JsonValue } from '../json';
import { formatJsonBlocks, formatTextBlocks, type JsonLine } from './json-lines';
import { MAX_CHUNK_LENGTH } from './text-spans';

const joinSpans = (lines: JsonLine[]) =>
  lines.flatMap((line) => line.spans.map((span) => span.text)).join('');

test('formatJsonBlocks lays a value out as JSON.stringify does', () => {
  const value = { ID: 7, fields: { tags: ['a', null], meta: {} }, force: false };

  const lines = formatJsonBlocks(value)
    .flat()
    .map((line) => '  '.repeat(line.depth) + joinSpans([line]));

  expect(lines.join('\n')).toBe(JSON.stringify(value, null, 2));
});

test('formatJsonBlocks loses nothing from any value', () => {
  const longText = fc.string({ unit: 'binary', minLength: 700, maxLength: 2000 });
  const property = fc.property(fc.jsonValue({ stringUnit: 'binary' }), longText, (nested, text) => {
    const value = { [text]: nested as JsonValue, text };
    const shownText = joinSpans(formatJsonBlocks(value).flat());
    expect(JSON.stringify(JSON.parse(shownText))).toBe(JSON.stringify(value));
  });

  fc.assert(property, { seed: 3 });
});

test('formatJsonBlocks escapes hidden characters in keys and values', () => {
  expect(joinSpans(formatJsonBlocks({ 'a\u200B': 'b\u202E' }).flat())).toBe(
    '{"a\\u200B": "b\\u202E"}',
  );
});

test.each([
  ['one long string', { content: 'x'.repeat(200_000) }],
  ['many short values', { ids: Array.from({ length: 20_000 }, (_, index) => index) }],
])('formatJsonBlocks bounds the size of every block of %s', (_name, value) => {
  const blockLengths = formatJsonBlocks(value).map((block) => joinSpans(block).length);

  expect(Math.max(...blockLengths)).toBeLessThan(MAX_CHUNK_LENGTH * 2);
});

test('formatTextBlocks never splits a surrogate pair', () => {
  const blockTexts = formatTextBlocks(`a${'🍞'.repeat(2000)}`).map(joinSpans);

  expect(blockTexts.filter((text) => /[\uD800-\uDBFF]$/.test(text))).toEqual([]);
});
