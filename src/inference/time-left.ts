import type { ByteProgress } from '@/platform/model-downloader';

/** The speed is averaged over this period, and is not reported before the minimum has passed. */
const WINDOW_MS = 10_000;
const MIN_WINDOW_MS = 1000;

/** Returns a function that takes each progress update and estimates the seconds that remain. */
export function createTimeLeftEstimator(): (
  progress: ByteProgress,
  nowMs: number,
) => number | null {
  let samples: { timeMs: number; byteCount: number }[] = [];

  return ({ receivedByteCount, totalByteCount }, nowMs) => {
    samples = samples.filter(({ timeMs }) => nowMs - timeMs <= WINDOW_MS);
    const oldest = samples[0];
    samples.push({ timeMs: nowMs, byteCount: receivedByteCount });
    if (!oldest || nowMs - oldest.timeMs < MIN_WINDOW_MS) return null;

    const bytesPerMs = (receivedByteCount - oldest.byteCount) / (nowMs - oldest.timeMs);
    return bytesPerMs > 0 ? (totalByteCount - receivedByteCount) / bytesPerMs / 1000 : null;
  };
}
