import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface SheetEntry {
  id: number;
  content: ReactNode;
  isClosing: boolean;
  onDismissed: () => void;
}

/** iOS refuses to present a sheet while another is on screen, so only the first entry shows. */
export const useSheetQueue = create<{ entries: SheetEntry[] }>(() => ({ entries: [] }));

let nextSheetId = 0;

/** Called once the sheet has left the screen. */
export function removeSheet(id: number): void {
  const { entries } = useSheetQueue.getState();
  useSheetQueue.setState({ entries: entries.filter((entry) => entry.id !== id) });
  entries.find((entry) => entry.id === id)?.onDismissed();
}

function closeSheet(id: number): void {
  const [visibleEntry, ...queuedEntries] = useSheetQueue.getState().entries;
  if (visibleEntry?.id !== id) return removeSheet(id);
  useSheetQueue.setState({ entries: [{ ...visibleEntry, isClosing: true }, ...queuedEntries] });
}

/**
 * Shows `renderContent`'s element in the app's bottom sheet. Resolves after the sheet has left the
 * screen, with the value given to `close`, or undefined when it was dismissed or `signal` aborted.
 */
export function showSheet<Result = void>(
  renderContent: (close: (result: Result) => void) => ReactNode,
  signal?: AbortSignal,
): Promise<Result | undefined> {
  const id = nextSheetId++;
  let result: Result | undefined;
  const content = renderContent((value) => {
    result = value;
    closeSheet(id);
  });
  signal?.addEventListener('abort', () => closeSheet(id));

  return new Promise((resolve) => {
    const entry = { id, content, isClosing: false, onDismissed: () => resolve(result) };
    useSheetQueue.setState(({ entries }) => ({ entries: [...entries, entry] }));
  });
}
