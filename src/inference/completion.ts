import type { ReplyListener } from '@/domain/reply';

import type { ChatMessage, LlamaContext, ParsedOutput } from './llama-context';

/** Bounds the wait for the first word, and leaves context for the answer. */
const MAX_REASONING_TOKEN_COUNT = 512;

/** What llama.rn throws for a text prompt and for a prompt with photos. */
const PROMPT_OVERFLOW_MESSAGE = /Context is full|Not enough context space/;

export interface CompletionRequest {
  messages: ChatMessage[];
  isReasoningEnabled: boolean;
}

export interface CompletionOutcome {
  text: string;
  /** The part that did not fit the context, if any. */
  overflow: 'prompt' | 'reply' | null;
}

/** Runs one completion and reports its cumulative output as deltas, until `signal` aborts. */
export async function streamCompletion(
  context: LlamaContext,
  { messages, isReasoningEnabled }: CompletionRequest,
  { signal, onEvent }: ReplyListener,
): Promise<CompletionOutcome> {
  let text = '';
  let reasoning = '';
  let isSettled = false;

  function reportOutput(output: ParsedOutput): void {
    // Trimming hides the empty thought block that Gemma 4 emits.
    const nextReasoning = output.reasoning_content?.trim() ?? '';
    if (nextReasoning.length > reasoning.length) {
      onEvent({ type: 'reasoningDelta', text: nextReasoning.slice(reasoning.length) });
      reasoning = nextReasoning;
    }

    const nextText = output.content?.trimStart();
    if (!nextText || nextText === text) return;
    if (nextText.startsWith(text))
      onEvent({ type: 'textDelta', text: nextText.slice(text.length) });
    else onEvent({ type: 'textReplaced', text: nextText });
    text = nextText;
  }

  const stopCompletion = (): void => void context.stopCompletion();

  function handleToken(output: ParsedOutput): void {
    // The result can overtake queued tokens, whose shorter text would then replace it.
    if (isSettled) return;
    // llama.rn loses a stop that arrives while it formats the prompt, so a late token repeats it.
    if (signal.aborted) stopCompletion();
    else reportOutput(output);
  }

  signal.addEventListener('abort', stopCompletion);
  try {
    const result = await context.completion(
      {
        messages,
        jinja: true,
        reasoning_format: 'auto',
        enable_thinking: isReasoningEnabled,
        thinking_budget_tokens: MAX_REASONING_TOKEN_COUNT,
      },
      handleToken,
    );
    if (!signal.aborted) reportOutput(result);
    if (!result.context_full) return { text, overflow: null };
    return { text, overflow: text || reasoning ? 'reply' : 'prompt' };
  } catch (error) {
    if (PROMPT_OVERFLOW_MESSAGE.test(String(error))) return { text, overflow: 'prompt' };
    throw error;
  } finally {
    isSettled = true;
    signal.removeEventListener('abort', stopCompletion);
  }
}
