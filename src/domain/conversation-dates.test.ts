import { formatListDate, groupByDate } from './conversation-dates';

const TODAY = new Date(2026, 2, 15);

test.each([
  ['2026-03-16T09:00', 'Today'],
  ['2026-03-15T00:00', 'Today'],
  ['2026-03-14T23:59', 'Yesterday'],
  ['2026-03-08T00:00', 'Previous 7 days'],
  ['2026-03-07T23:59', 'Previous 30 days'],
  ['2026-02-12T12:00', 'February'],
  ['2025-12-31T12:00', 'December 2025'],
])('groupByDate labels %s as %s', (timestamp, label) => {
  expect(groupByDate([{ updatedAt: new Date(timestamp) }], TODAY)[0]?.key).toBe(label);
});

test('groupByDate puts neighbours with the same label in one group', () => {
  const items = [15, 12, 10].map((day) => ({ updatedAt: new Date(2026, 2, day) }));

  expect(groupByDate(items, TODAY).map(({ data }) => data.length)).toEqual([1, 2]);
});

test.each([
  ['2026-03-15T09:41', /9.41/],
  ['2026-03-14T09:41', /^Sat$/],
  ['2026-03-08T09:41', /^8 Mar$/],
  ['2025-03-08T09:41', /^8 Mar 2025$/],
])('formatListDate shows %s as %s', (timestamp, pattern) => {
  expect(formatListDate(new Date(timestamp), TODAY)).toMatch(pattern);
});
