import type { LlamaContext, LoadLlamaContext, ParsedOutput } from '@/inference/llama-context';

import { getLastParagraph, selectScriptedReply } from './scripted-reply';

const CHARACTERS_PER_TOKEN = 4;
const LOAD_TOKEN_COUNT = 25;

const waitFor = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));

function createFakeContext(tokenMs: number): LlamaContext {
  let isStopped = false;

  return {
    async completion({ messages, enable_thinking }, onToken) {
      const question = messages.at(-1)!;
      if (/\bcrash\b/i.test(getLastParagraph(question))) throw new Error('llama_decode failed');
      const { reasoning, text } = selectScriptedReply(question);
      const parts = { reasoning_content: enable_thinking ? reasoning : '', content: text };
      const output: ParsedOutput = {};
      isStopped = false;

      for (const field of ['reasoning_content', 'content'] as const) {
        for (const word of parts[field].match(/\s*\S+/g) ?? []) {
          await waitFor(tokenMs);
          if (isStopped) return { ...output, context_full: false };
          output[field] = (output[field] ?? '') + word;
          onToken({ ...output });
        }
      }
      return { ...output, context_full: false };
    },
    stopCompletion() {
      isStopped = true;
    },
    tokenize: async (text) => ({ tokens: new Int32Array(text.length / CHARACTERS_PER_TOKEN) }),
    initMultimodal: () => true,
    clearCache: () => undefined,
    release: async () => undefined,
  };
}

/** Stands in for llama.rn's `initLlama`, and streams a scripted reply word by word. */
export function createFakeLlama(tokenMs: number): LoadLlamaContext {
  return async () => {
    await waitFor(tokenMs * LOAD_TOKEN_COUNT);
    return createFakeContext(tokenMs);
  };
}
