import { FailureError } from '@/domain/failure';
import type { LocalModel } from '@/domain/local-model';
import type { ReplyListener } from '@/domain/reply';

import { findCatalogEntry } from './catalog';
import { type CompletionOutcome, streamCompletion } from './completion';
import { EMPTY_REPLY, QUESTION_TOO_LONG, REPLY_TOO_LONG } from './inference-failures';
import type { LlamaContext } from './llama-context';
import type { LocalPromptMessage, LocalReplyRequest } from './local-reply';
import { alternateRoles, hasContent, toChatMessage, trimToContext } from './prompt';

/** Calls `operation` with the URIs of reduced copies, which are deleted when it settles. */
type WithScaledPhotos = <Result>(
  uris: string[],
  operation: (scaledUris: string[]) => Promise<Result>,
) => Promise<Result>;

export interface SessionDependencies {
  contextLength: number;
  withScaledPhotos: WithScaledPhotos;
}

/** What the prompt cache holds after a complete reply. */
interface CachedTurn {
  conversationId: string;
  firstMessageId: string | undefined;
  questionId: string | undefined;
  replyText: string;
}

/** A loaded model and its prompt cache. The caller runs one operation at a time. */
export class ModelSession {
  private cachedTurn: CachedTurn | null = null;

  constructor(
    readonly model: LocalModel,
    private readonly context: LlamaContext,
    private readonly dependencies: SessionDependencies,
  ) {}

  /** Any rejection other than a `FailureError` is a native error, after which it must be released. */
  async generateReply(request: LocalReplyRequest, listener: ReplyListener): Promise<void> {
    const { signal, onEvent } = listener;
    const history = request.messages.filter(hasContent);
    const cachedStartIndex = this.findCachedStartIndex(request.conversationId, history);
    this.cachedTurn = null;
    const candidates = history.slice(cachedStartIndex ?? 0);
    let prompt = await trimToContext(this.context, candidates, this.dependencies.contextLength);
    // Recurrent models leak state between prompts, and sliding-window models cannot rewind.
    if (cachedStartIndex === null || prompt.length < candidates.length) {
      await this.context.clearCache(true);
    }

    const isTrimmed = prompt.length < history.length;
    if (isTrimmed) onEvent({ type: 'notice', notice: 'historyTrimmed' });
    let outcome = await this.completePrompt(prompt, listener);

    // The token count is an estimate, which an unusual template can exceed.
    if (outcome.overflow === 'prompt' && prompt.length > 1) {
      prompt = prompt.slice(-1);
      if (!isTrimmed) onEvent({ type: 'notice', notice: 'historyTrimmed' });
      await this.context.clearCache(true);
      outcome = await this.completePrompt(prompt, listener);
    }

    if (signal.aborted) return;
    if (outcome.overflow === 'prompt') throw new FailureError(QUESTION_TOO_LONG);
    if (outcome.overflow === 'reply') throw new FailureError(REPLY_TOO_LONG);
    if (outcome.text === '') throw new FailureError(EMPTY_REPLY);
    this.cachedTurn = {
      conversationId: request.conversationId,
      firstMessageId: prompt[0]?.id,
      questionId: prompt.at(-1)?.id,
      replyText: outcome.text.trim(),
    };
  }

  release(): Promise<void> {
    return this.context.release();
  }

  /** Null unless `history` is the cached turn followed by one new question. */
  private findCachedStartIndex(
    conversationId: string,
    history: LocalPromptMessage[],
  ): number | null {
    const turn = this.cachedTurn;
    const isContinuation =
      turn?.conversationId === conversationId &&
      turn.questionId === history.at(-3)?.id &&
      turn.replyText === history.at(-2)?.text.trim();
    if (!isContinuation) return null;
    const index = history.findIndex(({ id }) => id === turn.firstMessageId);
    return index < 0 ? null : index;
  }

  private completePrompt(
    prompt: LocalPromptMessage[],
    listener: ReplyListener,
  ): Promise<CompletionOutcome> {
    const turns = alternateRoles(prompt);
    const uris = turns.flatMap(({ photoUris }) => photoUris);
    return this.dependencies.withScaledPhotos(uris, async (scaledUris) => {
      if (listener.signal.aborted) return { text: '', overflow: null };
      const remainingUris = [...scaledUris];
      const messages = turns.map((message) =>
        toChatMessage({ ...message, photoUris: remainingUris.splice(0, message.photoUris.length) }),
      );
      const isReasoningEnabled = findCatalogEntry(this.model.id)?.isReasoningEnabled ?? false;
      return streamCompletion(this.context, { messages, isReasoningEnabled }, listener);
    });
  }
}
