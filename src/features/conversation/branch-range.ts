import type { BranchRange } from '@/db/branch';

const PAGE_SIZE = 50;
/** Bounds both the rows that a reload reads and the views that the list mounts. */
const MAX_RANGE_SIZE = 3 * PAGE_SIZE;

export const LATEST_RANGE: BranchRange = { offset: 0, limit: PAGE_SIZE };

/** A range with the message at `messageOffset` and `olderCount` messages before it. */
export function createRangeAround(messageOffset: number, olderCount = PAGE_SIZE / 2): BranchRange {
  const offset = Math.max(messageOffset - PAGE_SIZE / 2, 0);
  const limit = Math.min(messageOffset - offset + 1 + olderCount, MAX_RANGE_SIZE);
  return { offset, limit };
}

export function extendToOlder(range: BranchRange): BranchRange {
  const end = range.offset + range.limit + PAGE_SIZE;
  const offset = Math.max(range.offset, end - MAX_RANGE_SIZE);
  return { offset, limit: end - offset };
}

export function extendToNewer(range: BranchRange): BranchRange {
  const offset = Math.max(range.offset - PAGE_SIZE, 0);
  return { offset, limit: Math.min(range.offset + range.limit - offset, MAX_RANGE_SIZE) };
}
