import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { saveReplyEnd } from '@/db/messages';
import { toFailure } from '@/domain/failure';
import type { RejectionReason } from '@/domain/tool-call';

import type { EndedReplies, EndedReply } from './generation-manager';

/** Stores how replies ended. An end that cannot be stored is kept, and stored when writes work. */
export interface ReplyEndWriter {
  store: StoreApi<EndedReplies>;
  /** Never rejects. `rejectionReason` applies to the calls that still await a decision. */
  save(conversationId: string, reply: EndedReply, rejectionReason: RejectionReason): Promise<void>;
  /** Stores the ends that earlier writes failed to store. Rejects when that fails again. */
  flush(): Promise<void>;
}

export function createReplyEndWriter(database: Database): ReplyEndWriter {
  const store = createStore<EndedReplies>(() => ({}));
  const unsavedEnds = new Map<EndedReply, RejectionReason>();
  let flushInProgress: Promise<void> | null = null;

  function writeEnd({ messageId, ...end }: EndedReply, reason: RejectionReason): Promise<void> {
    return saveReplyEnd(database, messageId, end, reason);
  }

  async function writeUnsavedEnds(): Promise<void> {
    for (const [reply, rejectionReason] of unsavedEnds) {
      await writeEnd(reply, rejectionReason);
      unsavedEnds.delete(reply);
    }
  }

  async function flush(): Promise<void> {
    if (unsavedEnds.size === 0) return;
    flushInProgress ??= writeUnsavedEnds().finally(() => (flushInProgress = null));
    await flushInProgress;
  }

  // Any committed write shows that the storage works again.
  database.subscribe(() => void flush().catch(() => undefined));

  return {
    store,
    flush,
    async save(conversationId, reply, rejectionReason) {
      try {
        await writeEnd(reply, rejectionReason);
        store.setState({ [conversationId]: reply });
      } catch (error) {
        unsavedEnds.set(reply, rejectionReason);
        store.setState({
          [conversationId]: { ...reply, state: 'error', failure: toFailure(error) },
        });
      }
    },
  };
}
