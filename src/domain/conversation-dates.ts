import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

interface DateGroup<Item> {
  key: string;
  data: Item[];
}

/** A date after `today`, which a clock change can produce, counts as today. */
function getDateGroupLabel(date: Date, today: Date): string {
  const ageInDays = differenceInCalendarDays(today, date);
  if (ageInDays <= 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays <= 7) return 'Previous 7 days';
  if (ageInDays <= 30) return 'Previous 30 days';
  return format(date, isSameYear(date, today) ? 'MMMM' : 'MMMM yyyy');
}

/** Groups `items`, which are sorted by `updatedAt`. Each group's `key` is its label. */
export function groupByDate<Item extends { updatedAt: Date }>(
  items: Item[],
  today: Date,
): DateGroup<Item>[] {
  const groups: DateGroup<Item>[] = [];
  for (const item of items) {
    const key = getDateGroupLabel(item.updatedAt, today);
    const lastGroup = groups.at(-1);
    if (lastGroup?.key === key) lastGroup.data.push(item);
    else groups.push({ key, data: [item] });
  }
  return groups;
}

/** The time in the device's locale for today, the weekday within a week, otherwise the date. */
export function formatListDate(date: Date, today: Date): string {
  const ageInDays = differenceInCalendarDays(today, date);
  if (ageInDays <= 0) return date.toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
  if (ageInDays < 7) return format(date, 'EEE');
  return format(date, isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy');
}
