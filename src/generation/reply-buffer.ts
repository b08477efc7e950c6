import type { Database, Topic } from '@/db/database';
import { type ReplyContent, saveReplyCheckpoint } from '@/db/messages';
import type { Turn } from '@/db/turns';
import type { ReplyNotice } from '@/domain/message';

import type { LiveReply } from './generation-manager';
import type { LiveReplyPublisher } from './live-replies';

const CHECKPOINT_INTERVAL_MS = 1000;

/** Holds a reply's content in memory, shows it live and checkpoints it. */
export class ReplyBuffer {
  private live: LiveReply;
  private notices: ReplyNotice[] = [];
  private checkpointTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly database: Database,
    private readonly publisher: LiveReplyPublisher,
    private readonly turn: Turn,
  ) {
    const messageId = turn.replyId;
    this.live = { messageId, text: '', reasoning: '', status: null, uploadProgress: null };
    publisher.add(turn.conversation.id, this.live);
  }

  get content(): ReplyContent {
    return { text: this.live.text, reasoning: this.live.reasoning, notices: this.notices };
  }

  setStatus(status: string | null, uploadProgress: number | null = null): void {
    this.updateLiveReply({ status, uploadProgress });
  }

  setContent(changes: Partial<Pick<LiveReply, 'text' | 'reasoning'>>): void {
    if (this.isClosed) return;
    this.updateLiveReply({ ...changes, status: null, uploadProgress: null });
    this.checkpointTimer ??= setTimeout(() => this.saveCheckpoint([]), CHECKPOINT_INTERVAL_MS);
  }

  addNotices(notices: ReplyNotice[]): void {
    const newNotices = notices.filter((notice) => !this.notices.includes(notice));
    if (this.isClosed || newNotices.length === 0) return;
    this.notices = [...this.notices, ...newNotices];
    this.saveCheckpoint(['messages']);
  }

  /** Ignores every later change. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.checkpointTimer);
  }

  private updateLiveReply(changes: Partial<LiveReply>): void {
    if (this.isClosed) return;
    this.live = { ...this.live, ...changes };
    this.publisher.update(this.turn.conversation.id, this.live);
  }

  private saveCheckpoint(topics: Topic[]): void {
    clearTimeout(this.checkpointTimer);
    this.checkpointTimer = undefined;
    // The final write stores the same content, and reports a failure that persists.
    saveReplyCheckpoint(this.database, topics, this.turn.replyId, this.content).catch(
      () => undefined,
    );
  }
}
