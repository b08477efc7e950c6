import { completeInlineMarkup } from './incomplete-markup';
import { createMarkdownParser } from './markdown-parser';

/** The text of every span and code block in `node`. */
function collectText(node: unknown): string {
  if (typeof node !== 'object' || node === null) return '';
  if ('text' in node) return String(node.text);
  return 'code' in node ? String(node.code).trim() : Object.values(node).map(collectText).join('');
}

const REPLY = `## A **bold** plan

Use *italics*, ***both***, **bold with _more_ inside**, ~~old~~ and \`wp_head()\` &amp; 🥖.
See [the **docs**](https://example.com/a_b) ![chart](https://example.com/c.png) today.
- First
  - Nested
- [x] Done

1. One
2. Two

> Quoted

Prices:
| Item | Price |
|:-----|------:|
| **Rye** | \`4\` |

---

\`\`\`php
echo $a * $b;
\`\`\`

The end.`;

test('the visible text of a streaming reply only grows, so no marker flashes', () => {
  const parseMarkdown = createMarkdownParser();
  const finalText = collectText(createMarkdownParser()(REPLY, false));

  for (let length = 1; length <= REPLY.length; length++) {
    const visibleText = collectText(parseMarkdown(REPLY.slice(0, length), true)).trimEnd();
    expect(visibleText).toBe(finalText.slice(0, visibleText.length));
  }
});

test('a streaming reply shows all of its last sentence', () => {
  expect(createMarkdownParser()(REPLY, true)).toEqual(createMarkdownParser()(REPLY, false));
});

test('a dash under a paragraph does not turn it into a heading while streaming', () => {
  expect(createMarkdownParser()('Steps:\n-', true)).toMatchObject([{ headingLevel: null }]);
});

test('a reply that ends inside a marker shows it as written', () => {
  const parseMarkdown = createMarkdownParser();
  parseMarkdown('Very **bo', true);

  expect(collectText(parseMarkdown('Very **bo', false))).toBe('Very **bo');
});

test.each([
  ['a **bo', 'a **bo**'],
  ['a **bold*', 'a **bold**'],
  ['**a _b', '**a _b_**'],
  ['***a* b', '***a* b**'],
  ['**a `b', '**a `b`**'],
  ['``a ` b', '``a ` b``'],
  ['这是**重点', '这是**重点**'],
  ['see [the do', 'see the do'],
  ['see [docs](https://exa', 'see docs'],
  ['see ![chart](https://exa', 'see'],
])('completeInlineMarkup rewrites %j to %j', (content, expected) => {
  expect(completeInlineMarkup(content)).toBe(expected);
});

test.each(['2*3 and 4 * 5', 'post_status', '`*a` b', '\\*a', 'items[0', 'https://a.example/_b'])(
  'completeInlineMarkup leaves %j unchanged',
  (content) => {
    expect(completeInlineMarkup(content)).toBe(content);
  },
);
