import { getPlainText } from './plain-text';

test.each([
  ['## Winter menu\n\nSoup.', 'Winter menu Soup.'],
  ['A **bold**, *italic*, __strong__ and ~~old~~ word', 'A bold, italic, strong and old word'],
  ['***Both*** and **bold *inside***', 'Both and bold inside'],
  ['> - [x] Done\n* Open\n1. First', 'Done Open 1. First'],
  ['See [the menu](https://shop.example/a_(b)) ![Loaf](loaf.png)', 'See the menu Loaf'],
  ['| Item | Price |\n| :--- | ---: |\n| Rye | 4 |', 'Item Price Rye 4'],
  ['Above\n\n---\n\nBelow', 'Above Below'],
  ['Run `a | b ** c` now', 'Run a | b ** c now'],
  ['```sh\n# install\nls *.md | wc\n```\n**Done**', '# install ls *.md | wc Done'],
  ['```py\n__init__(**kwargs)', '__init__(**kwargs)'],
  ['wp_get_post costs 2 * 3 * 4', 'wp_get_post costs 2 * 3 * 4'],
  ['1\\. A \\*literal\\* star', '1. A *literal* star'],
])('the reply %j reads as %j', (text, expected) => {
  expect(getPlainText({ role: 'assistant', text })).toBe(expected);
});

test('a question keeps its punctuation, because it is not Markdown', () => {
  expect(getPlainText({ role: 'user', text: 'Is **this**\nbold?' })).toBe('Is **this** bold?');
});

test.each(['[', '[a](', '`', '*a', '_a ', '> ', '-', ' '])(
  '50,000 repetitions of %j do not stall it',
  (unit) => {
    const text = `${unit.repeat(50_000)}\nend`;

    expect(getPlainText({ role: 'assistant', text })).toMatch(/end$/);
  },
);
