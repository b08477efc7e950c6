import { type CodeLine, createCodeHighlighter } from './code-highlighter';

const PHP_CODE = `<?php
/* A comment
   on two lines */
function get_title( $post ) {

\treturn 'Menu';
}`;

function highlightWhole(code: string, language: string): CodeLine[] {
  return createCodeHighlighter()(code, language, false);
}

function highlightByCharacter(code: string, language: string): CodeLine[][] {
  const highlightCode = createCodeHighlighter();
  return [...code].map((_, index) => highlightCode(code.slice(0, index + 1), language, true));
}

function joinLines(lines: CodeLine[]): string {
  return lines.map(({ tokens }) => tokens.map(({ text }) => text).join('')).join('\n');
}

test('JSON keys, strings and numbers get different roles', () => {
  const [line] = highlightWhole('{"ID": 214, "status": "draft"}', 'json');

  expect(line?.tokens.filter(({ role }) => role !== null)).toEqual([
    { text: '"ID"', role: 'property' },
    { text: '214', role: 'keyword' },
    { text: '"status"', role: 'property' },
    { text: '"draft"', role: 'string' },
  ]);
});

test.each([
  ['HTML', '<p>a</p>'],
  ['js', 'const a = 1'],
  ['htaccess', 'RewriteEngine On'],
  ['sh', 'echo "a"'],
])('the language name %s is recognized', (language, code) => {
  expect(highlightWhole(code, language)[0]?.tokens.length).toBeGreaterThan(1);
});

test.each(['', 'cobol', 'constructor', 'extend'])(
  'the language %j gives plain text',
  (language) => {
    expect(highlightWhole('if (a) b', language)[0]?.tokens).toEqual([
      { text: 'if (a) b', role: null },
    ]);
  },
);

test('every streaming update holds exactly the code received so far', () => {
  highlightByCharacter(PHP_CODE, 'php').forEach((lines, index) => {
    expect(joinLines(lines)).toBe(PHP_CODE.slice(0, index + 1));
  });
});

test('a comment keeps its role across lines while streaming', () => {
  const lines = highlightByCharacter(PHP_CODE, 'php').at(-1);

  expect(lines?.[2]?.tokens).toEqual([{ text: '   on two lines */', role: 'comment' }]);
});

test('finished lines keep their identity while streaming', () => {
  const updates = highlightByCharacter(PHP_CODE, 'php');

  expect(updates.at(-1)?.[3]).toBe(updates.at(-10)?.[3]);
});

test('finished code is highlighted with the context of earlier lines', () => {
  const code = '<style>\na { color: red }\n</style>';
  const highlightCode = createCodeHighlighter();
  highlightCode('<style>\na', 'html', true);
  highlightCode(code, 'html', true);

  expect(highlightCode(code, 'html', false)).toEqual(highlightWhole(code, 'html'));
});

test.each([
  ['a 30,000-character word', `const data = ${'a'.repeat(30_000)};`],
  ['30,000 characters of prose', `const ${'a '.repeat(15_000)}`],
  ['50,000 brackets', `const a = ${'('.repeat(50_000)}`],
])('code with %s is shown whole and without colours', (_name, code) => {
  expect(highlightWhole(code, 'js')[0]?.tokens).toEqual([{ text: code, role: null }]);
});
