import { createStore, type StoreApi } from 'zustand';

import type { Database } from '@/db/database';
import { readDraftText, saveDraftText } from '@/db/drafts';

/**
 * Counted from the first unsaved keystroke, so continuous typing is saved too. With a reply's
 * checkpoints, this stays within two writes a second.
 */
const SAVE_DELAY_MS = 1000;

export interface DraftOptions {
  initialText?: string;
  saveText?: typeof saveDraftText;
}

export interface DraftState {
  text: string;
  isSending: boolean;
  /** Selects the stored draft. Text that was already typed moves to the new `key`. */
  open: (key: string) => Promise<void>;
  setText: (text: string) => void;
  /** Saves now what is waiting to be saved. */
  flush: () => void;
  /**
   * Passes the text to `storeMessage`, which deletes the stored draft in its own transaction and
   * resolves with whether it did. No save runs meanwhile, because it would restore the sent text.
   */
  send: (storeMessage: (text: string) => Promise<boolean>) => Promise<void>;
}

export function createDraftStore(
  database: Database,
  onSaveError: (error: unknown) => void,
  { initialText = '', saveText = saveDraftText }: DraftOptions = {},
): StoreApi<DraftState> {
  let draftKey: string | null = null;
  let hasUnsavedText = false;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<DraftState>((set, get) => ({
    text: initialText,
    isSending: false,

    async open(key) {
      draftKey = key;
      const storedText = await readDraftText(database, key);
      if (get().text === '' && !hasUnsavedText) set({ text: storedText });
    },

    setText(text) {
      set({ text });
      hasUnsavedText = true;
      saveTimer ??= setTimeout(get().flush, SAVE_DELAY_MS);
    },

    flush() {
      clearTimeout(saveTimer);
      saveTimer = undefined;
      if (!hasUnsavedText || get().isSending || draftKey === null) return;
      hasUnsavedText = false;
      saveText(database, draftKey, get().text).catch((error: unknown) => {
        hasUnsavedText = true;
        onSaveError(error);
      });
    },

    async send(storeMessage) {
      if (get().isSending) return;
      get().flush();
      const sentText = get().text;
      set({ isSending: true });
      try {
        if (!(await storeMessage(sentText))) return;
        // Whatever was typed after the tap on Send starts the next draft.
        const { text } = get();
        set({ text: text.startsWith(sentText) ? text.slice(sentText.length) : text });
      } finally {
        set({ isSending: false });
        if (hasUnsavedText) get().setText(get().text);
      }
    },
  }));
}
