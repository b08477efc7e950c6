import fc from 'fast-check';

import { createMarkdownParser } from './markdown-parser';
import type { Block } from './nodes';
import * as tokenizer from './tokenizer';

const SPEC_EXAMPLES = jest
  .requireActual<{ tests: { markdown: string }[] }>('commonmark-spec')
  .tests.map(({ markdown }) => markdown.replaceAll('→', '\t'));

/** Lines whose meaning depends on their neighbours. */
const CONTEXT_SENSITIVE_LINES = [
  ...['', '', 'text', '  text', '    code', '\ttab', '# a', '===', '---', '* * *', '![a](b) c'],
  ...['- a', '-', '  - b', '   - c', '* a', '1. a', '2) b', '10. c', '- [x] a', '- a|b', '- ```'],
  ...['> a', '>', '> - a', '> > b', '>     c', '> a|b', '> -|-', '> ```', '>\t- a'],
  ...['a|b', '-|-', '  -|-', '| a | **b** |', '|:-|-:|', '```', '  ```', '````js', '~~~', '```a|b'],
];

function parseWhole(text: string): Block[] {
  return createMarkdownParser()(text, false);
}

function parseInChunks(text: string, splitIndexes: number[]): Block[] {
  const parseMarkdown = createMarkdownParser();
  for (const index of splitIndexes) parseMarkdown(text.slice(0, index), true);
  return parseMarkdown(text, false);
}

function generateSplitIndexes(text: string): fc.Arbitrary<number[]> {
  return fc.subarray(Array.from({ length: text.length + 1 }, (_, index) => index));
}

function assertStreamingEqualsWhole(texts: fc.Arbitrary<string>, numRuns: number): void {
  const cases = texts.chain((text) => fc.tuple(fc.constant(text), generateSplitIndexes(text)));
  fc.assert(
    fc.property(cases, ([text, splitIndexes]) => {
      expect(parseInChunks(text, splitIndexes)).toEqual(parseWhole(text));
    }),
    { seed: 9, numRuns },
  );
}

function collectText(node: unknown): string {
  if (typeof node !== 'object' || node === null) return '';
  return 'text' in node ? String(node.text) : Object.values(node).map(collectText).join('');
}

afterEach(() => jest.restoreAllMocks());

describe('streaming ends equal to parsing the whole text', () => {
  test('for every CommonMark example', () => {
    expect(SPEC_EXAMPLES).toHaveLength(652);
    for (const example of SPEC_EXAMPLES) assertStreamingEqualsWhole(fc.constant(example), 3);
  });

  test('for sequences of CommonMark examples', () => {
    // A link definition makes the last update parse everything, which would hide a wrong split.
    const examples = fc.constantFrom(...SPEC_EXAMPLES.filter((text) => !text.includes(']:')));
    const texts = fc.array(examples, { minLength: 2, maxLength: 5 }).map((parts) => parts.join(''));

    assertStreamingEqualsWhole(texts, 300);
  });

  test.each(['\n', '\r\n'])('for random block structures with line ending %j', (lineEnding) => {
    const lines = fc.array(fc.constantFrom(...CONTEXT_SENSITIVE_LINES), { minLength: 4 });

    assertStreamingEqualsWhole(
      lines.map((parts) => parts.join(lineEnding)),
      500,
    );
  });
});

describe.each([
  ['paragraphs', 'Some **bold** text.\n\n'.repeat(300)],
  ['a tight list', '- An item\n  - A child\n'.repeat(300)],
  ['a loose ordered list', '1. An item\n\n'.repeat(300)],
  ['a quote', '> A paragraph\n>\n'.repeat(300)],
  ['a table', `| A | B |\n|---|---|\n${'| one | two |\n'.repeat(300)}`],
  ['a code fence', `\`\`\`php\n${'echo $title;\n'.repeat(300)}`],
])('streaming %s', (_name, text) => {
  test('tokenizes a bounded source on every update, including the last', () => {
    const tokenizeBlocks = jest.spyOn(tokenizer, 'tokenizeBlocks');
    const splitIndexes = Array.from({ length: text.length / 7 }, (_, index) => index * 7);

    parseInChunks(text, splitIndexes);

    const sourceLengths = tokenizeBlocks.mock.calls.map(([source]) => source.length);
    expect(sourceLengths.length).toBeGreaterThan(splitIndexes.length);
    expect(Math.max(...sourceLengths)).toBeLessThan(80);
  });
});

test('finished blocks keep their identity when the reply grows and ends', () => {
  const parseMarkdown = createMarkdownParser();
  const [heading, paragraph] = parseMarkdown('# Title\n\nFirst', true);

  parseMarkdown('# Title\n\nFirst\n\nSec', true);
  const blocks = parseMarkdown('# Title\n\nFirst\n\nSecond', false);

  expect(blocks[0]).toBe(heading);
  expect(blocks[1]).toBe(paragraph);
});

test('text that does not extend the previous text replaces it', () => {
  const parseMarkdown = createMarkdownParser();
  parseMarkdown('First reply\n\nMore\n', true);

  expect(parseMarkdown('Other reply\n\nMore\n\nText', true)).toEqual(
    parseWhole('Other reply\n\nMore\n\nText'),
  );
});

test.each([
  ['1,000 nested quotes', `${'> '.repeat(1000)}innermost`],
  ['1,000 nested lists', `${'- '.repeat(1000)}innermost`],
  ['50,000 opening brackets', `${'['.repeat(50_000)}innermost`],
  ['50,000 nested brackets', `${'['.repeat(25_000)}innermost${']'.repeat(25_000)}`],
  ['10,000 unclosed links', `${'[a]('.repeat(10_000)}) innermost`],
  ['50,000 asterisks', `${'*'.repeat(25_000)}innermost${'*'.repeat(25_000)}`],
])('%s keep their text and the text after them', (_name, source) => {
  const text = `${source}\n\nafter`;

  const visibleText = collectText(parseInChunks(text, [source.length / 2, source.length]));

  expect(visibleText).toContain('innermost');
  expect(visibleText).toContain('after');
});

test('50,000 brackets are all shown', () => {
  expect(collectText(parseWhole('['.repeat(50_000)))).toHaveLength(50_000);
});
