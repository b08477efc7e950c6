import { createBranchTitle, createConversationTitle } from './conversation-title';

test.each([
  ['collapses whitespace', '  Plan my\n\nweek\t', 'Plan my week'],
  ['names a question that has only photos', ' ', 'Photo'],
  ['keeps 60 characters', 'x'.repeat(60), 'x'.repeat(60)],
  ['cuts at a word', 'lighthouse '.repeat(9), `${'lighthouse '.repeat(5).trim()}…`],
  ['cuts text without spaces', '請'.repeat(61), `${'請'.repeat(59)}…`],
  ['never splits an emoji', '😀'.repeat(61), `${'😀'.repeat(59)}…`],
])('createConversationTitle %s', (_, text, expected) => {
  expect(createConversationTitle(text)).toBe(expected);
});

test('createBranchTitle adds its suffix once', () => {
  expect(createBranchTitle(createBranchTitle('Plan'))).toBe('Plan (branch)');
});
