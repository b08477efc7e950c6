import { parseDisplayName } from './display-name';

test.each([
  ['surrounding spaces', '  Orders  ', 'Orders'],
  ['a pasted line break', 'Winter\r\nmenu\n', 'Winter menu'],
  ['repeated and non-breaking spaces', 'Winter \u00A0 menu', 'Winter menu'],
  ['a zero-width space', '\u200BOrders', 'Orders'],
  ['a decomposed accent', 'Cafe\u0301', 'Café'],
])('parseDisplayName normalizes %s', (_description, input, expected) => {
  expect(parseDisplayName(input, 60)).toBe(expected);
});

test.each(['', '   ', '\n', '\u200B', '\u200D\u200E'])('parseDisplayName rejects %j', (input) => {
  expect(() => parseDisplayName(input, 60)).toThrow(
    expect.objectContaining({ failure: expect.objectContaining({ detail: 'Enter a name.' }) }),
  );
});

test.each(['a', '請', '🥐', '👩🏽‍🍳', '👨‍👩‍👧‍👦', '🇫🇷', 'कि'])('%s counts as one character', (character) => {
  expect(parseDisplayName(character.repeat(60), 60)).toBe(character.repeat(60));
  expect(() => parseDisplayName(character.repeat(61), 60)).toThrow(
    expect.objectContaining({
      failure: expect.objectContaining({ detail: 'Use 60 characters or fewer. This name has 61.' }),
    }),
  );
});

test('parseDisplayName rejects one letter with thousands of combining marks', () => {
  expect(() => parseDisplayName(`x${'\u0301'.repeat(5000)}`, 60)).toThrow('invalidInput');
});
