import { FailureError } from './failure';
import type { BranchMessage, Message } from './message';
import type { ModelRef } from './model';
import { DEVICE_SCOPE, type Scope } from './scope';

type PrivacyFlag = Pick<Message, 'isLocalOnly'>;

function isModelAllowed(scope: Scope, source: PrivacyFlag | null, modelRef: ModelRef): boolean {
  return modelRef.kind === 'local' || (scope !== DEVICE_SCOPE && !source?.isLocalOnly);
}

/** `source` is the message that the turn edits or regenerates, and null for a new question. */
export function assertModelAllowed(
  scope: Scope,
  source: PrivacyFlag | null,
  modelRef: ModelRef,
): void {
  if (isModelAllowed(scope, source, modelRef)) return;
  throw new FailureError({
    kind: 'model',
    title: 'This message stays on this device',
    detail: 'Only an on-device model can answer it. Pick one, then try again.',
  });
}

/** Whether the messages that are written to or by a model are local-only. */
export function isLocalOnlyModel(modelRef: ModelRef): boolean {
  return modelRef.kind === 'local';
}

function hasSiteOutput(reply: BranchMessage): boolean {
  if (reply.role !== 'assistant' || reply.isLocalOnly) return false;
  const { text, reasoning, attachments, toolCalls } = reply;
  return [text, reasoning, attachments, toolCalls].some((output) => output.length > 0);
}

/**
 * An unsent question becomes local-only when an on-device model answers it. It counts as unsent
 * unless one of its `replies` holds output from the site, so a request in doubt favours privacy.
 */
export function isUnsentQuestion(replies: BranchMessage[]): boolean {
  return !replies.some(hasSiteOutput);
}

/** The messages of `path` (oldest first, ending in the question) that `modelRef` may read. */
export function selectReadableMessages<Entry extends PrivacyFlag>(
  scope: Scope,
  path: Entry[],
  modelRef: ModelRef,
): Entry[] {
  assertModelAllowed(scope, path.at(-1) ?? null, modelRef);
  return path.filter((message) => isModelAllowed(scope, message, modelRef));
}
