import { Mutex } from 'async-mutex';

import { type Failure, FailureError } from '@/domain/failure';
import type { LocalModel } from '@/domain/local-model';
import type { ReplyListener } from '@/domain/reply';
import type { AppVisibility } from '@/platform/app-visibility';

import { COMPLETION_FAILED, MODEL_DELETED, MOVED_TO_BACKGROUND } from './inference-failures';
import { loadModel, type ModelLoadDependencies } from './load-model';
import type { LocalReplyRequest } from './local-reply';
import { ModelSession, type SessionDependencies } from './model-session';

/** A stop waits for the current prompt batch, which takes seconds on a slow phone. */
export const STOP_TIMEOUT_MS = 30_000;

export interface EngineDependencies extends ModelLoadDependencies, SessionDependencies {
  appVisibility: AppVisibility;
}

/** A reply that is running or queued. */
interface ActiveReply {
  modelId: string;
  /** Settles the caller's promise at once: it rejects with `failure`, and resolves without one. */
  interrupt(failure?: Failure): void;
}

/** Keeps at most one model loaded, and runs one native operation at a time. */
export class InferenceEngine {
  private readonly mutex = new Mutex();
  private readonly replies = new Set<ActiveReply>();
  private session: ModelSession | null = null;
  private modelToRestore: LocalModel | null = null;
  private retainCount = 0;

  constructor(private readonly dependencies: EngineDependencies) {
    dependencies.appVisibility.subscribe(({ isInBackground }) => {
      const change = isInBackground ? this.enterBackground() : this.enterForeground();
      // The next reply loads the model again and reports its own failure.
      change.catch(() => undefined);
    });
  }

  generate(request: LocalReplyRequest, { signal, onEvent }: ReplyListener): Promise<void> {
    if (signal.aborted) return Promise.resolve();

    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const reply: ActiveReply = {
        modelId: request.model.id,
        interrupt: (failure) => {
          controller.abort();
          this.replies.delete(reply);
          if (failure) reject(new FailureError(failure));
          else resolve();
        },
      };
      const listener: ReplyListener = {
        signal: controller.signal,
        onEvent: (event) => {
          if (!controller.signal.aborted) onEvent(event);
        },
      };

      signal.addEventListener('abort', () => reply.interrupt());
      if (this.replies.size > 0) onEvent({ type: 'status', text: 'Waiting for another reply' });
      this.replies.add(reply);
      this.mutex
        .runExclusive(() => this.runReply(request, listener))
        .finally(() => this.replies.delete(reply))
        .then(resolve, reject);
    });
  }

  stop(): void {
    this.replies.forEach((reply) => reply.interrupt());
  }

  async unload(modelId: string): Promise<void> {
    this.replies.forEach((reply) => reply.modelId === modelId && reply.interrupt(MODEL_DELETED));
    if (this.modelToRestore?.id === modelId) this.modelToRestore = null;
    // Another model's reply can hold the mutex for minutes, and releases this one by itself.
    if (this.replies.size > 0) return;
    await this.mutex.runExclusive(async () => {
      if (this.session?.model.id === modelId) await this.releaseSession();
    });
  }

  async keepLoadedDuring<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.retainCount++;
    try {
      return await operation();
    } finally {
      this.retainCount--;
    }
  }

  private async runReply(request: LocalReplyRequest, listener: ReplyListener): Promise<void> {
    const { signal, onEvent } = listener;
    if (signal.aborted) return;
    if (this.session?.model.id !== request.model.id) {
      onEvent({ type: 'status', text: 'Loading model' });
    }
    const session = await this.openSession(request.model);
    if (signal.aborted) return;

    onEvent({ type: 'status', text: 'Reading your message' });
    const work = session.generateReply(request, listener);
    try {
      if (await hasStopTimedOut(work, signal)) this.abandonSession(session, work);
    } catch (cause) {
      if (cause instanceof FailureError) throw cause;
      // After a native error, every call on the context fails with "Context is busy".
      await this.releaseSession();
      throw new FailureError(COMPLETION_FAILED, { cause });
    }
  }

  private async openSession(model: LocalModel): Promise<ModelSession> {
    if (this.session?.model.id === model.id) return this.session;
    await this.releaseSession();
    const context = await loadModel(this.dependencies, model);
    this.session = new ModelSession(model, context, this.dependencies);
    return this.session;
  }

  private async releaseSession(): Promise<void> {
    const { session } = this;
    this.session = null;
    await session?.release();
  }

  /** Releasing a context during its completion crashes, so that is left until `work` settles. */
  private abandonSession(session: ModelSession, work: Promise<void>): void {
    this.session = null;
    work.finally(() => session.release()).catch(() => undefined);
  }

  private async enterBackground(): Promise<void> {
    if (this.retainCount > 0) return;
    this.replies.forEach((reply) => reply.interrupt(MOVED_TO_BACKGROUND));
    await this.mutex.runExclusive(async () => {
      this.modelToRestore = this.session?.model ?? this.modelToRestore;
      await this.releaseSession();
    });
  }

  private enterForeground(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const model = this.modelToRestore;
      if (!model || this.dependencies.appVisibility.getState().isInBackground) return;
      this.modelToRestore = null;
      if (this.replies.size === 0) await this.openSession(model);
    });
  }
}

/** llama.rn 0.12 can loop forever when a completion stops inside a multi-byte character. */
function hasStopTimedOut(work: Promise<void>, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const startTimer = (): void => {
      timer = setTimeout(() => resolve(true), STOP_TIMEOUT_MS);
    };
    signal.addEventListener('abort', startTimer);
    work
      .finally(() => {
        signal.removeEventListener('abort', startTimer);
        clearTimeout(timer);
      })
      .then(() => resolve(false), reject);
  });
}
