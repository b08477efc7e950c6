import { createRangeAround, extendToNewer, extendToOlder, LATEST_RANGE } from './branch-range';

test('extendToOlder adds a page above', () => {
  expect(extendToOlder(LATEST_RANGE)).toEqual({ offset: 0, limit: 100 });
});

test('extendToOlder drops the newest page of a full range', () => {
  expect(extendToOlder({ offset: 0, limit: 150 })).toEqual({ offset: 50, limit: 150 });
});

test('extendToNewer stops at the leaf', () => {
  expect(extendToNewer({ offset: 20, limit: 51 })).toEqual({ offset: 0, limit: 71 });
});

test('extendToNewer drops the oldest page of a full range', () => {
  expect(extendToNewer({ offset: 500, limit: 150 })).toEqual({ offset: 450, limit: 150 });
});

test('createRangeAround centres one page on a distant message', () => {
  expect(createRangeAround(3000)).toEqual({ offset: 2975, limit: 51 });
});

test('createRangeAround keeps olderCount messages above the message', () => {
  expect(createRangeAround(2, 47)).toEqual({ offset: 0, limit: 50 });
});
