import type { JsonValue } from '../json';
import { describeSeries, findDatedSeries } from './dated-series';

const RECORDS = [
  { date: '2027-01-05', post_id: 9, visitors: 700, views: 1200 },
  { date: '2027-01-04', post_id: 9, visitors: 20, views: '30' },
];

test.each<[string, JsonValue]>([
  ['records', RECORDS],
  ['nested records', { total: 1230, data: { days: RECORDS } }],
  ['a JSON string', JSON.stringify(RECORDS)],
  ['an object keyed by date', { views: { '2027-01-04': 30, '2027-01-05': 1200 } }],
])('findDatedSeries reads %s, oldest first, in local time', (_name, result) => {
  expect(findDatedSeries(result)).toMatchObject({
    name: 'Views',
    total: 1230,
    points: [
      { date: new Date(2027, 0, 4), value: 30 },
      { date: new Date(2027, 0, 5), value: 1200 },
    ],
  });
});

test.each<[string, JsonValue]>([
  ['one point', RECORDS.slice(0, 1)],
  [
    'records with only an id',
    [
      { date: '2027-01-04', ID: 1 },
      { date: '2027-01-05', ID: 2 },
    ],
  ],
  ['a repeated date', [...RECORDS, ...RECORDS]],
  ['an impossible date', { '2027-02-30': 1, '2027-02-01': 2 }],
  ['a negative value', { '2027-01-04': -1, '2027-01-05': 2 }],
  ['a missing value', { '2027-01-04': null, '2027-01-05': 2 }],
  ['truncated JSON', JSON.stringify(RECORDS).slice(0, 100)],
])('findDatedSeries finds no series in %s', (_name, result) => {
  expect(findDatedSeries(result)).toBeNull();
});

test('findDatedSeries gives a rate no total', () => {
  expect(findDatedSeries({ bounce_rate: { '2027-01': 0.4, '2027-02': 0.5 } })).toMatchObject({
    interval: 'month',
    total: null,
  });
});

test('findDatedSeries keeps the latest points of a long series and counts the others', () => {
  const records = Array.from({ length: 100 }, (_, index) => ({
    date: `${1901 + index}-01-02`,
    views: index,
  }));

  const series = findDatedSeries(records);

  expect([series?.omittedCount, series?.points[0]?.value]).toEqual([38, 38]);
});

test('describeSeries states the total, the peak and every value', () => {
  expect(describeSeries(findDatedSeries(RECORDS)!)).toBe(
    'Views, bar chart. 1,230 in total. Highest was 5 Jan: 1,200. 4 Jan: 30; 5 Jan: 1,200.',
  );
});
