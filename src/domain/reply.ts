import type { ReplyNotice } from './message';
import type { ToolOutcome, ToolRequest } from './tool-call';

/** What a site or an on-device model reports while it produces a reply. */
export type ReplyEvent =
  /** Progress in the user's words, such as "Loading model". Shown until the next event. */
  | { type: 'status'; text: string }
  | { type: 'textDelta'; text: string }
  /** The complete text so far, when it is not an extension of the deltas. */
  | { type: 'textReplaced'; text: string }
  | { type: 'reasoningDelta'; text: string }
  | { type: 'image'; url: string }
  | { type: 'notice'; notice: ReplyNotice }
  /** A call that the site runs without approval. */
  | { type: 'toolStarted'; request: ToolRequest }
  | { type: 'toolResult'; callId: string; outcome: ToolOutcome }
  /** The `remoteId` to send with the conversation's next request. */
  | { type: 'remoteIdChanged'; remoteId: string | null };

/**
 * The receiver of one reply. The source's promise resolves when the reply is complete or `signal`
 * aborts, and rejects with a `FailureError` otherwise.
 */
export interface ReplyListener {
  signal: AbortSignal;
  onEvent: (event: ReplyEvent) => void;
}
