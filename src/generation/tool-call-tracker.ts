import { Mutex } from 'async-mutex';

import {
  insertToolCall,
  type NewToolCall,
  saveApproval,
  saveRejection,
} from '@/db/tool-call-decisions';
import { recordToolOutcome } from '@/db/tool-calls';
import type { Turn } from '@/db/turns';
import type { RejectionReason, ToolOutcome, ToolRequest } from '@/domain/tool-call';
import type { ToolDecision } from '@/site/site-client';

import type { GenerationServices } from './generation-services';

const REJECTION: ToolDecision = { isApproved: false };

export interface ToolCallHost {
  isChatOpen: () => boolean;
  /** Ends the reply, whose calls can no longer be shown truthfully. */
  onWriteError: (error: unknown) => void;
}

/**
 * The tool calls of one reply. Requests, decisions and outcomes take effect one at a time, in the
 * order they arrive, and each is stored before the site's client hears of it.
 */
export class ToolCallTracker {
  private readonly mutex = new Mutex();
  private readonly idsByCallId = new Map<string, string>();
  /** Keyed by stored id, in request order. */
  private readonly awaitingCalls = new Map<string, (decision: ToolDecision) => void>();
  private readonly decisionsByCallId = new Map<string, Promise<ToolDecision>>();
  private closeReason: RejectionReason | null = null;

  constructor(
    private readonly services: Pick<GenerationServices, 'database' | 'createId'>,
    private readonly turn: Turn,
    private readonly host: ToolCallHost,
  ) {}

  get hasCalls(): boolean {
    return this.idsByCallId.size > 0;
  }

  /** Records a call that the site runs without approval. */
  recordStart(request: ToolRequest): void {
    if (this.closeReason || this.idsByCallId.has(request.callId)) return;
    const call = this.registerCall(request);
    void this.runStep(() => insertToolCall(this.services.database, { ...call, status: 'running' }));
  }

  /** Also accepts an outcome that arrives after the reply has ended: the change did run. */
  recordOutcome(callId: string, outcome: ToolOutcome): void {
    const id = this.idsByCallId.get(callId);
    if (id === undefined) return;
    void this.runStep(async () => {
      await recordToolOutcome(this.services.database, id, outcome);
      this.settleCall(id, REJECTION);
    });
  }

  requestApproval(request: ToolRequest): Promise<ToolDecision> {
    if (this.closeReason || this.idsByCallId.has(request.callId)) {
      // A repeated request must neither pre-empt the user's decision nor reuse an approval.
      return Promise.resolve(this.decisionsByCallId.get(request.callId)).then(() => REJECTION);
    }
    const call = this.registerCall({ ...request, mutating: true });
    const decision = new Promise<ToolDecision>((resolve) => {
      this.awaitingCalls.set(call.id, resolve);
    });
    this.decisionsByCallId.set(request.callId, decision);

    const isChatOpen = this.host.isChatOpen();
    void this.runStep(async () => {
      const { database } = this.services;
      if (isChatOpen) return insertToolCall(database, { ...call, status: 'awaiting' });
      await insertToolCall(database, {
        ...call,
        status: 'rejected',
        rejectionReason: 'chatClosed',
      });
      this.settleCall(call.id, REJECTION);
    });
    return decision;
  }

  approveCall(id: string, subjectTitle: string | null): Promise<void> {
    return this.decideCall(id, async () => {
      const { database, createId } = this.services;
      const jobId = createId();
      await saveApproval(database, id, { jobId, subjectTitle });
      // The reply can end during the write. The client was never told, so the call did not run.
      if (this.closeReason)
        await saveRejection(database, [id], { rejectionReason: this.closeReason });
      else this.settleCall(id, { isApproved: true, jobId });
    });
  }

  rejectCall(id: string, subjectTitle: string | null): Promise<void> {
    return this.decideCall(id, async () => {
      await saveRejection(this.services.database, [id], { rejectionReason: 'user', subjectTitle });
      this.settleCall(id, REJECTION);
    });
  }

  rejectAwaitingCalls(rejectionReason: RejectionReason): void {
    const requestedIds = [...this.awaitingCalls.keys()];
    void this.runStep(async () => {
      const ids = requestedIds.filter((id) => this.awaitingCalls.has(id));
      if (ids.length === 0) return;
      await saveRejection(this.services.database, ids, { rejectionReason });
      ids.forEach((id) => this.settleCall(id, REJECTION));
    });
  }

  /** Allows no further approval, and resolves once the queued steps are stored. */
  close(reason: RejectionReason): Promise<void> {
    this.closeReason = reason;
    this.rejectAwaitingCalls(reason);
    // A call remains only when its rejection could not be stored. The client still gets an answer.
    return this.runStep(async () => {
      [...this.awaitingCalls.keys()].forEach((id) => this.settleCall(id, REJECTION));
    });
  }

  private registerCall({ callId, tool, args, mutating }: ToolRequest): Omit<NewToolCall, 'status'> {
    const { conversation, replyId } = this.turn;
    const id = this.services.createId();
    this.idsByCallId.set(callId, id);
    const originId = conversation.originId ?? conversation.id;
    return { id, messageId: replyId, originId, tool, args, mutating, rejectionReason: null };
  }

  private decideCall(id: string, storeDecision: () => Promise<void>): Promise<void> {
    return this.runStep(async () => {
      const [firstAwaitingId] = this.awaitingCalls.keys();
      if (!this.closeReason && id === firstAwaitingId) await storeDecision();
    });
  }

  private settleCall(id: string, decision: ToolDecision): void {
    this.awaitingCalls.get(id)?.(decision);
    this.awaitingCalls.delete(id);
  }

  private runStep(step: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => step().catch(this.host.onWriteError));
  }
}
