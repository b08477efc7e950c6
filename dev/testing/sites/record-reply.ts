import { type Failure, FailureError } from '@/domain/failure';
import type { ReplyEvent } from '@/domain/reply';
import type { ToolOutcome, ToolRequest } from '@/domain/tool-call';
import type {
  SiteClient,
  SitePromptMessage,
  SiteReplyRequest,
  ToolDecision,
} from '@/site/site-client';

export interface RecordedReply {
  events: ReplyEvent[];
  text: string;
  approvalRequests: ToolRequest[];
  outcomes: ToolOutcome[];
  /** Resolves when the reply ends, with its failure or null. */
  ending: Promise<Failure | null>;
  stop(): void;
}

export interface ReplyOptions extends Partial<SiteReplyRequest> {
  /** Stops the reply, as `stop` does. */
  signal?: AbortSignal;
  /** Rejects every call by default. */
  decide?: (request: ToolRequest) => ToolDecision | Promise<ToolDecision>;
}

export function createMessage(
  role: SitePromptMessage['role'],
  text: string,
  fields: Partial<SitePromptMessage> = {},
): SitePromptMessage {
  return { role, text, uploads: [], toolCalls: [], ...fields };
}

/** Resolves with the failure that `operation` rejects with, or null when it succeeds. */
export function catchFailure(operation: Promise<unknown>): Promise<Failure | null> {
  return operation.then(
    () => null,
    (error: unknown) => {
      if (error instanceof FailureError) return error.failure;
      throw error;
    },
  );
}

export function recordReply(
  client: SiteClient,
  { decide, signal, ...overrides }: ReplyOptions = {},
): RecordedReply {
  const controller = new AbortController();
  const request: SiteReplyRequest = {
    conversationId: 'conversation-1',
    remoteId: null,
    modelId: 'gpt-5',
    messages: [createMessage('user', 'Hello')],
    toolsEnabled: true,
    extensionIds: [],
    isImageRequest: false,
    ...overrides,
  };
  const record: Omit<RecordedReply, 'ending'> = {
    events: [],
    text: '',
    approvalRequests: [],
    outcomes: [],
    stop: () => controller.abort(),
  };

  const streaming = client.streamReply(request, {
    signal: signal ? AbortSignal.any([signal, controller.signal]) : controller.signal,
    onEvent(event) {
      record.events.push(event);
      if (event.type === 'textDelta') record.text += event.text;
      if (event.type === 'textReplaced') record.text = event.text;
      if (event.type === 'toolResult') record.outcomes.push(event.outcome);
    },
    async requestApproval(toolRequest) {
      record.approvalRequests.push(toolRequest);
      return decide?.(toolRequest) ?? { isApproved: false };
    },
  });
  return Object.assign(record, { ending: catchFailure(streaming) });
}
