import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface SheetEntry {
  id: number;
  content: ReactNode;
  isClosing: boolean;
  requestedAtMs: number;
  onDismissed: () => void;
}

interface SheetQueue {
  entries: SheetEntry[];
  /** The number of other presentations on screen, such as the photo picker. */
  pauseCount: number;
}

export const useSheetQueue = create<SheetQueue>(() => ({ entries: [], pauseCount: 0 }));

/** iOS refuses to present a sheet over another presentation, so at most the first entry shows. */
export function getVisibleEntry({ entries, pauseCount }: SheetQueue): SheetEntry | undefined {
  return pauseCount === 0 ? entries[0] : undefined;
}

/** Keeps sheets in the queue until the returned function is called. */
export function pauseSheets(): () => void {
  useSheetQueue.setState(({ pauseCount }) => ({ pauseCount: pauseCount + 1 }));
  return () => useSheetQueue.setState(({ pauseCount }) => ({ pauseCount: pauseCount - 1 }));
}

/** `present` shows a system screen, and settles when that screen has closed. */
export function pauseSheetsDuring<Result>(present: () => Promise<Result>): Promise<Result> {
  const resumeSheets = pauseSheets();
  return present().finally(resumeSheets);
}

const DOUBLE_TAP_INTERVAL_MS = 500;

let nextSheetId = 0;

function isDoubleTap(): boolean {
  const lastEntry = useSheetQueue.getState().entries.at(-1);
  if (!lastEntry || lastEntry.isClosing) return false;
  return Date.now() - lastEntry.requestedAtMs < DOUBLE_TAP_INTERVAL_MS;
}

/** Called once the sheet has left the screen. */
export function removeSheet(id: number): void {
  const { entries } = useSheetQueue.getState();
  useSheetQueue.setState({ entries: entries.filter((entry) => entry.id !== id) });
  entries.find((entry) => entry.id === id)?.onDismissed();
}

function closeSheet(id: number): void {
  const queue = useSheetQueue.getState();
  const visibleEntry = getVisibleEntry(queue);
  if (visibleEntry?.id !== id) return removeSheet(id);
  const queuedEntries = queue.entries.slice(1);
  useSheetQueue.setState({ entries: [{ ...visibleEntry, isClosing: true }, ...queuedEntries] });
}

/**
 * Shows `renderContent`'s element in the app's bottom sheet. Resolves after the sheet has left the
 * screen, with the value given to `close`, or undefined when it was dismissed or `signal` aborted.
 * A sheet without a `signal` answers a tap, and the second tap of a double tap counts as dismissed.
 */
export function showSheet<Result = void>(
  renderContent: (close: (result: Result) => void) => ReactNode,
  signal?: AbortSignal,
): Promise<Result | undefined> {
  if (!signal && isDoubleTap()) return Promise.resolve(undefined);
  const id = nextSheetId++;
  let result: Result | undefined;
  const content = renderContent((value) => {
    result = value;
    closeSheet(id);
  });
  signal?.addEventListener('abort', () => closeSheet(id));

  return new Promise((resolve) => {
    const onDismissed = (): void => resolve(result);
    const entry = { id, content, isClosing: false, requestedAtMs: Date.now(), onDismissed };
    useSheetQueue.setState(({ entries }) => ({ entries: [...entries, entry] }));
  });
}
