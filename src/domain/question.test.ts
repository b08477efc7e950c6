import { findQuestionFailure } from './question';

test.each([
  ['32,000 characters', 'x'.repeat(32_000), 0],
  ['32,000 emoji', '😀'.repeat(32_000), 0],
  ['32,000 characters and a trailing newline', `${'x'.repeat(32_000)}\n`, 0],
  ['four photos without text', '', 4],
])('a question of %s can be sent', (_, text, attachmentCount) => {
  expect(findQuestionFailure(text, attachmentCount)).toBeNull();
});

test.each([
  ['Nothing to send', ' \n', 0],
  ['Message too long', 'x'.repeat(32_001), 0],
  ['Too many photos', 'Look', 5],
])('findQuestionFailure reports "%s"', (title, text, attachmentCount) => {
  expect(findQuestionFailure(text, attachmentCount)?.title).toBe(title);
});

test('the failure of a long message names its length and the limit', () => {
  expect(findQuestionFailure('x'.repeat(40_500), 0)?.detail).toMatch(/40,500.*32,000/);
});
