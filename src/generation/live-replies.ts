import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LiveReplies, LiveReply } from './generation-manager';

const FRAME_DURATION_MS = 16;

export interface LiveReplyPublisher {
  store: StoreApi<LiveReplies>;
  /** Shows a new reply at once. */
  add(conversationId: string, reply: LiveReply): void;
  /** Shows the change with the next frame, together with those of other conversations. */
  update(conversationId: string, reply: LiveReply): void;
  remove(conversationId: string): void;
}

export function createLiveReplyPublisher(): LiveReplyPublisher {
  const store = createStore<LiveReplies>(() => ({}));
  const replies = new Map<string, LiveReply>();
  let frameTimer: ReturnType<typeof setTimeout> | undefined;

  function publishReplies(): void {
    clearTimeout(frameTimer);
    frameTimer = undefined;
    store.setState(Object.fromEntries(replies), true);
  }

  return {
    store,
    add(conversationId, reply) {
      replies.set(conversationId, reply);
      publishReplies();
    },
    update(conversationId, reply) {
      replies.set(conversationId, reply);
      frameTimer ??= setTimeout(publishReplies, FRAME_DURATION_MS);
    },
    remove(conversationId) {
      replies.delete(conversationId);
      publishReplies();
    },
  };
}
