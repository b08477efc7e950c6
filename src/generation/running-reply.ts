import { saveRemoteId } from '@/db/conversations';
import type { Turn } from '@/db/turns';
import { type Failure, FailureError, toFailure } from '@/domain/failure';
import type { ReplyEvent } from '@/domain/reply';

import { linkImage, saveSiteImages } from './generated-images';
import type { EndedReply } from './generation-manager';
import type { GenerationServices } from './generation-services';
import type { LiveReplyPublisher } from './live-replies';
import { ReplyBuffer } from './reply-buffer';
import type { ReplyContext } from './reply-context';
import type { ReplyEndWriter } from './reply-end-writer';
import { EMPTY_REPLY } from './reply-failures';
import { requestLocalReply } from './request-local-reply';
import { requestSiteReply } from './request-site-reply';
import { ToolCallTracker } from './tool-call-tracker';

export interface ReplyHost {
  publisher: LiveReplyPublisher;
  endWriter: ReplyEndWriter;
  isChatOpen: () => boolean;
  /** Called once, after the end has been stored or kept for a later write. */
  onEnd: () => void;
}

/** One reply, from its request until its final state is stored. The first end wins. */
export class RunningReply {
  readonly toolCalls: ToolCallTracker;
  private readonly buffer: ReplyBuffer;
  private readonly abortController = new AbortController();
  private readonly unsavedImageUrls = new Set<string>();
  private ending: Promise<void> | null = null;

  constructor(
    private readonly services: GenerationServices,
    readonly turn: Turn,
    private readonly host: ReplyHost,
  ) {
    this.buffer = new ReplyBuffer(services.database, host.publisher, turn);
    this.toolCalls = new ToolCallTracker(services, turn, {
      isChatOpen: host.isChatOpen,
      onWriteError: (error) => this.failReply(error),
    });
  }

  startReply(): void {
    this.produceReply().then(
      () => this.endReply('done', null),
      (error: unknown) => this.failReply(error),
    );
  }

  /** Does not wait for the source, which may be loading a model or waiting for a response. */
  stopReply(): Promise<void> {
    return this.endReply('stopped', null);
  }

  private failReply(error: unknown): void {
    void this.endReply('error', toFailure(error));
  }

  private async produceReply(): Promise<void> {
    const context: ReplyContext = {
      services: this.services,
      turn: this.turn,
      buffer: this.buffer,
      listener: {
        signal: this.abortController.signal,
        onEvent: (event) => this.handleEvent(event),
        requestApproval: (request) => this.toolCalls.requestApproval(request),
      },
    };
    const isLocal = this.turn.conversation.modelRef.kind === 'local';
    await (isLocal ? requestLocalReply(context) : requestSiteReply(context));

    const hasImages = this.unsavedImageUrls.size > 0;
    if (hasImages && !isLocal) await saveSiteImages(context, this.unsavedImageUrls);
    if (!hasImages && !this.toolCalls.hasCalls && this.buffer.content.text.trim() === '') {
      throw new FailureError(EMPTY_REPLY);
    }
  }

  private handleEvent(event: ReplyEvent): void {
    const { buffer, toolCalls } = this;
    if (this.ending && event.type !== 'toolResult') return;
    switch (event.type) {
      case 'status':
        return buffer.setStatus(event.text);
      case 'textDelta':
        return buffer.setContent({ text: buffer.content.text + event.text });
      case 'textReplaced':
        return buffer.setContent({ text: event.text });
      case 'reasoningDelta':
        return buffer.setContent({ reasoning: buffer.content.reasoning + event.text });
      case 'notice':
        return buffer.addNotices([event.notice]);
      case 'image':
        return void this.unsavedImageUrls.add(event.url);
      case 'toolStarted':
        buffer.setStatus(null);
        return toolCalls.recordStart(event.request);
      case 'toolResult':
        buffer.setStatus(null);
        return toolCalls.recordOutcome(event.callId, event.outcome);
      case 'remoteIdChanged':
        return void saveRemoteId(
          this.services.database,
          this.turn.conversation.id,
          event.remoteId,
        ).catch((error: unknown) => this.failReply(error));
    }
  }

  private endReply(state: EndedReply['state'], failure: Failure | null): Promise<void> {
    if (this.ending) return this.ending;
    this.ending = this.storeEnd(state, failure);
    if (state !== 'done') this.abortController.abort();
    return this.ending;
  }

  private async storeEnd(state: EndedReply['state'], failure: Failure | null): Promise<void> {
    const { buffer, turn } = this;
    this.unsavedImageUrls.forEach((url) => linkImage({ buffer }, url));
    buffer.close();

    const isEndedByApp = state === 'stopped' || failure?.kind === 'storage';
    const rejectionReason = isEndedByApp ? 'stopped' : 'disconnected';
    await this.toolCalls.close(rejectionReason);
    const reply = { ...buffer.content, messageId: turn.replyId, state, failure };
    await this.host.endWriter.save(turn.conversation.id, reply, rejectionReason);
    this.host.onEnd();
  }
}
