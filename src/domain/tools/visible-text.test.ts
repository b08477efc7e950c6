import { escapeHiddenCharacters, formatIdentifier, formatInlineText } from './visible-text';

describe('escapeHiddenCharacters', () => {
  test.each([
    ['a right-to-left override', '\u202E', '\\u202E'],
    ['a directional isolate', '\u2066', '\\u2066'],
    ['a zero-width space', '\u200B', '\\u200B'],
    ['a joiner between letters', '\u200D', '\\u200D'],
    ['a soft hyphen', '\u00AD', '\\u00AD'],
    ['a Hangul filler', '\u3164', '\\u3164'],
    ['a blank Braille pattern', '\u2800', '\\u2800'],
    ['a line separator', '\u2028', '\\u2028'],
    ['a backspace', '\b', '\\u0008'],
    ['a tag character', '\u{E0041}', '\\uDB40\\uDC41'],
  ])('escapes %s', (_name, character, expected) => {
    expect(escapeHiddenCharacters(`a${character}b`)).toBe(`a${expected}b`);
  });

  test.each(['Café\tnoël\n', 'قائمة الشتاء', '冬のメニュー', '❤️ 👩🏽‍🍳 👨‍👩‍👧', 'Step 1️⃣'])(
    'keeps %j',
    (text) => {
      expect(escapeHiddenCharacters(text)).toBe(text);
    },
  );

  test('escapes variation selectors that trail a complete emoji', () => {
    expect(escapeHiddenCharacters('❤\uFE0F\uFE0F\uFE01')).toBe('❤\uFE0F\\uFE0F\\uFE01');
  });
});

describe('formatInlineText', () => {
  test('joins lines, so that the text cannot imitate a second sentence', () => {
    expect(formatInlineText('Menu”?\n\n  Nothing is published')).toBe(
      'Menu”? Nothing is published',
    );
  });

  test('truncates long text between whole characters', () => {
    expect(formatInlineText(`a${'🍞'.repeat(100)}`)).toBe(`a${'🍞'.repeat(39)}…`);
  });
});

test.each(['page_views', 'pageViews'])('formatIdentifier formats %s as a phrase', (identifier) => {
  expect(formatIdentifier(identifier)).toBe('Page views');
});
