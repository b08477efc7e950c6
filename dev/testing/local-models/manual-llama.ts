import { EventEmitter, once } from 'node:events';

import type {
  CompletionParams,
  CompletionResult,
  LoadLlamaContext,
  ParsedOutput,
} from '@/inference/llama-context';

export interface PendingCompletion {
  params: CompletionParams;
  emit(output: ParsedOutput): void;
  finish(result: Partial<CompletionResult>): void;
  fail(error: Error): void;
}

/** A llama.rn whose completions the test ends, for the faults that real llama.cpp cannot stage. */
export class ManualLlama {
  readonly lifecycle: ('load' | 'release')[] = [];
  completionCount = 0;
  stopCount = 0;
  cacheClearCount = 0;
  canLoadProjector = true;
  private readonly pendingCompletions: PendingCompletion[] = [];
  private readonly changes = new EventEmitter();

  readonly loadContext: LoadLlamaContext = async () => {
    this.lifecycle.push('load');
    this.changes.emit('change');
    return {
      completion: (params, emit) =>
        new Promise((resolve, fail) => {
          const finish = (result: Partial<CompletionResult>) =>
            resolve({ context_full: false, ...result });
          this.completionCount++;
          this.pendingCompletions.push({ params, emit, finish, fail });
          this.changes.emit('change');
        }),
      stopCompletion: () => this.stopCount++,
      // One token for each character.
      tokenize: async (text) => ({ tokens: new Int32Array(text.length) }),
      initMultimodal: () => this.canLoadProjector,
      clearCache: () => void this.cacheClearCount++,
      release: async () => void this.lifecycle.push('release'),
    };
  };

  async waitForCompletion(): Promise<PendingCompletion> {
    while (this.pendingCompletions.length === 0) await once(this.changes, 'change');
    return this.pendingCompletions.shift()!;
  }

  async waitForLoadCount(count: number): Promise<void> {
    while (this.lifecycle.filter((step) => step === 'load').length < count) {
      await once(this.changes, 'change');
    }
  }
}
