import type { StoreApi } from 'zustand';

import type { Scope } from '@/domain/scope';
import type { LiveReplies } from '@/generation/generation-manager';

import type { MessageActionHandler } from './message-action';

/** What all messages of a chat share. Its functions must keep their identity between renders. */
export interface MessageEnvironment {
  scope: Scope;
  /** Null in a device chat. */
  siteUrl: string | null;
  liveReplies: StoreApi<LiveReplies>;
  /** The ready on-device model that the offline error offers. */
  offlineModelName: string | null;
  onAction: MessageActionHandler;
}
