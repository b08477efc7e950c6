import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { decodeJson, type JsonObject, type JsonValue } from '../json';
import { isJsonObject } from './json-values';
import { formatIdentifier, splitIdentifier } from './visible-text';

export interface SeriesPoint {
  date: Date;
  value: number;
}

export interface DatedSeries {
  name: string;
  interval: 'day' | 'month';
  /** Oldest first, and at least two. */
  points: SeriesPoint[];
  /** The number of earlier points that do not fit the chart. */
  omittedCount: number;
  /** Null for a rate or another metric whose sum has no meaning. */
  total: number | null;
}

type Entry = [date: JsonValue | undefined, value: JsonValue | undefined];

const DATE_KEYS = ['date', 'day', 'week', 'month', 'period'];
const DATE_PATTERN = /^\d{4}-\d{2}(-\d{2})?$/;
const COUNT_WORD = /^(views|pageviews|visits|sessions|clicks|hits|impressions|orders|count)$/;
const MAX_POINT_COUNT = 62;
const MAX_SEARCH_DEPTH = 3;

/** A database returns its numbers as strings. A negative number cannot be drawn as a bar. */
function readAmount(value: JsonValue | undefined): number | null {
  const isNumeric = typeof value === 'number' || (typeof value === 'string' && value !== '');
  return isNumeric && Number.isFinite(Number(value)) && Number(value) >= 0 ? Number(value) : null;
}

function isCount(key: string): boolean {
  const words = splitIdentifier(key);
  return words.some((word) => COUNT_WORD.test(word)) && !words.includes('per');
}

function createSeries(key: string, entries: Entry[]): DatedSeries | null {
  const allPoints: SeriesPoint[] = [];
  for (const [dateText, amount] of entries) {
    const value = readAmount(amount);
    if (typeof dateText !== 'string' || !DATE_PATTERN.test(dateText) || value === null) return null;
    allPoints.push({ date: parseISO(dateText), value });
  }
  const hasDistinctDates = new Set(entries.map(([date]) => date)).size === entries.length;
  if (entries.length < 2 || !hasDistinctDates || !allPoints.every(({ date }) => isValid(date))) {
    return null;
  }

  const points = allPoints
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(-MAX_POINT_COUNT);
  return {
    name: formatIdentifier(key),
    interval: points.every(({ date }) => date.getDate() === 1) ? 'month' : 'day',
    points,
    omittedCount: allPoints.length - points.length,
    total: isCount(key) ? points.reduce((sum, { value }) => sum + value, 0) : null,
  };
}

function readRecordSeries(records: JsonObject[]): DatedSeries | null {
  const [firstRecord = {}] = records;
  const dateKey = DATE_KEYS.find((key) => typeof firstRecord[key] === 'string');
  const amountKeys = Object.keys(firstRecord).filter(
    (key) => readAmount(firstRecord[key]) !== null && !splitIdentifier(key).includes('id'),
  );
  const amountKey = amountKeys.find(isCount) ?? amountKeys[0];
  if (dateKey === undefined || amountKey === undefined) return null;
  return createSeries(
    amountKey,
    records.map((record) => [record[dateKey], record[amountKey]]),
  );
}

function searchSeries(key: string, value: JsonValue, depth: number): DatedSeries | null {
  if (Array.isArray(value)) return value.every(isJsonObject) ? readRecordSeries(value) : null;
  if (!isJsonObject(value) || depth > MAX_SEARCH_DEPTH) return null;
  const entries = Object.entries(value);
  return entries.reduce(
    (series, [childKey, child]) => series ?? searchSeries(childKey, child, depth + 1),
    createSeries(key, entries),
  );
}

/** Finds records with a date and a number, or an object that maps dates to numbers. */
export function findDatedSeries(result: JsonValue): DatedSeries | null {
  return searchSeries('value', decodeJson(result), 0);
}

export function formatAmount(amount: number): string {
  return amount.toLocaleString('en', { maximumFractionDigits: 2 });
}

export function formatPointDate({ interval }: DatedSeries, { date }: SeriesPoint): string {
  return format(date, interval === 'month' ? 'MMM yyyy' : 'd MMM');
}

export function findPeak({ points }: DatedSeries): SeriesPoint {
  return points.reduce((peak, point) => (point.value > peak.value ? point : peak));
}

/** The chart's text alternative, which holds every value that the chart draws. */
export function describeSeries(series: DatedSeries): string {
  const formatPoint = (point: SeriesPoint): string =>
    `${formatPointDate(series, point)}: ${formatAmount(point.value)}`;
  const total = series.total === null ? '' : ` ${formatAmount(series.total)} in total.`;
  const values = series.points.map(formatPoint).join('; ');
  return `${series.name}, bar chart.${total} Highest was ${formatPoint(findPeak(series))}. ${values}.`;
}
