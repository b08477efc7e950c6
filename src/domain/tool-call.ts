import type { JsonObject, JsonValue } from './json';

/** A tool in a site's catalog. */
export interface SiteTool {
  name: string;
  description: string;
  mutating: boolean;
  isDestructive: boolean;
  /** In the user's words. A tool that has one is listed, but never runs. */
  unavailableReason: string | null;
}

export interface ToolInvocation {
  tool: string;
  args: JsonObject;
}

/** A call as the model made it. */
export interface ToolRequest extends ToolInvocation {
  /** Unique within one reply. */
  callId: string;
  mutating: boolean;
}

export interface ToolOutcome {
  /** `unknown`: the call was sent, and the site did not say whether it ran. */
  status: 'done' | 'failed' | 'unknown';
  /** The tool's output, or the reason when `status` is not `done`. */
  result: JsonValue;
  /** The site sent only part of the result. */
  isPartial: boolean;
  /** The argument for `SiteClient.undoChange`; null when the site cannot revert the call. */
  undoRef: string | null;
}

/**
 * A read-only call starts as `running`. A mutating call starts as `awaiting`, and is `approved`
 * from the user's decision until its outcome arrives.
 */
export type ToolCallStatus =
  'running' | 'awaiting' | 'approved' | 'rejected' | ToolOutcome['status'];

export type RejectionReason =
  'user' | 'leftChat' | 'chatClosed' | 'stopped' | 'disconnected' | 'relaunched';

export interface ToolCall {
  id: string;
  messageId: string;
  tool: string;
  args: JsonObject;
  mutating: boolean;
  status: ToolCallStatus;
  result: JsonValue;
  isPartial: boolean;
  rejectionReason: RejectionReason | null;
  /** Stored with the approval, before the call is sent. Null for a call that had none. */
  jobId: string | null;
  /** An identical call already ran, or may have run, in this conversation or its origin. */
  isRepeat: boolean;
  /** The title of the affected post when the user decided, for the row's label. */
  subjectTitle: string | null;
  undoRef: string | null;
  isUndone: boolean;
}
