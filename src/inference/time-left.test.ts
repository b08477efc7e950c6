import { createTimeLeftEstimator } from './time-left';

function estimateAfter(...samples: [timeMs: number, receivedByteCount: number][]): number | null {
  const estimateTimeLeft = createTimeLeftEstimator();
  const estimates = samples.map(([timeMs, receivedByteCount]) =>
    estimateTimeLeft({ receivedByteCount, totalByteCount: 1000 }, timeMs),
  );
  return estimates.at(-1)!;
}

test('there is no estimate in the first second', () => {
  expect(estimateAfter([0, 0], [900, 100])).toBeNull();
});

test('the bytes of an earlier attempt do not count as speed', () => {
  expect(estimateAfter([0, 500], [2000, 600])).toBe(8);
});

test('the estimate follows the recent speed', () => {
  expect(estimateAfter([0, 0], [5000, 800], [15_000, 900])).toBe(10);
});
