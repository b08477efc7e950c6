import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import type { SiteContent } from '../content/site-content';
import type { FakeToolCall } from '../content/site-tools';
import { drawLandscape } from './draw-landscape';
import type { FaultStep, ModelPrompt, ReplyScript, ReplyStep, ToolCallResult } from './reply-step';
import { createQueuedScript, selectScript } from './select-script';

const SLOW_WORD_DELAY_MS = 250;
const IMAGE_DELAY_IN_WORDS = 80;

/** What a fake site turns into its protocol's frames. */
type ModelEvent =
  | { type: 'text' | 'reasoning'; text: string }
  | { type: 'image'; url: string }
  /**
   * Call `reportResult` before reading on. A protocol that ends the response here stops reading
   * instead; the reply then continues with the prompt whose last message reports the outcome.
   */
  | ({ type: 'toolCall'; reportResult(result: ToolCallResult): void } & FakeToolCall)
  | FaultStep;

export interface ScriptedModel {
  /** Every prompt received, oldest first. */
  prompts: ModelPrompt[];
  /** The pause before each word. */
  wordDelayMs: number;
  /** Sets the next reply. One that ends with a tool call gets a closing line on its outcome. */
  queueReply(...steps: ReplyStep[]): void;
  /** Queues a reply that stays open after `firstText`. Returns the function that releases it. */
  queueHeldReply(firstText: string, remainingText?: string): () => void;
  /** Ends quietly when `signal` aborts. */
  streamReply(prompt: ModelPrompt, signal: AbortSignal): AsyncGenerator<ModelEvent>;
}

interface Turn {
  script: ReplyScript;
  question: string;
  attemptIndex: number;
}

/** A turn whose last tool call has no result yet, with the message count of its prompt. */
type SuspendedTurn = Turn & { messageCount: number };

const OUTCOME_PATTERN = /user rejected|\b[a-z]+_[a-z_]+\b/i;

export function createScriptedModel(content: SiteContent): ScriptedModel {
  const queuedReplies: ReplyStep[][] = [];
  const attemptCounts = new Map<string, number>();
  const suspendedTurns: SuspendedTurn[] = [];

  function startTurn(prompt: ModelPrompt, question: string): Turn {
    const attemptIndex = attemptCounts.get(question) ?? 0;
    attemptCounts.set(question, attemptIndex + 1);
    const steps = queuedReplies.shift();
    const script = steps
      ? createQueuedScript(steps)
      : selectScript({ prompt, question, content, attemptIndex });
    return { script, question, attemptIndex };
  }

  function takeSuspendedTurn({ messages }: ModelPrompt, message: string): Turn | undefined {
    const index = suspendedTurns.findLastIndex(
      ({ question, messageCount }) =>
        messages.length > messageCount && messages.some(({ text }) => text === question),
    );
    return index >= 0 && OUTCOME_PATTERN.test(message)
      ? suspendedTurns.splice(index, 1)[0]
      : undefined;
  }

  async function* streamWords(
    type: 'text' | 'reasoning',
    text: string,
    delayMs: number,
  ): AsyncGenerator<ModelEvent> {
    for (const word of text.match(/\s*\S+|\s+$/g) ?? []) {
      if (delayMs > 0) await delay(delayMs);
      yield { type, text: word };
    }
  }

  async function* streamTurn(prompt: ModelPrompt, signal: AbortSignal): AsyncGenerator<ModelEvent> {
    const message = prompt.messages.at(-1)?.text ?? '';
    const turn = takeSuspendedTurn(prompt, message) ?? startTurn(prompt, message);
    let result = parseOutcomeMessage(message);

    for (let next = turn.script.next(result); !next.done; next = turn.script.next(result)) {
      const step = next.value;
      if (typeof step === 'string') {
        yield* streamWords('text', step, model.wordDelayMs);
      } else if (step.type === 'slowText') {
        yield* streamWords('text', step.text, SLOW_WORD_DELAY_MS);
      } else if (step.type === 'reasoning') {
        yield* streamWords('reasoning', step.text, model.wordDelayMs);
      } else if (step.type === 'pause') {
        if (signal.aborted) return;
        await Promise.race([once(signal, 'abort'), ...(step.until ? [step.until] : [])]);
      } else if (step.type === 'image') {
        await delay(model.wordDelayMs * IMAGE_DELAY_IN_WORDS);
        const png = drawLandscape(turn.question.length + turn.attemptIndex);
        yield { type: 'image', url: content.addMedia(png, 'image/png').url };
      } else if (step.type === 'toolCall') {
        const suspendedTurn = { ...turn, messageCount: prompt.messages.length };
        suspendedTurns.push(suspendedTurn);
        result = 'done';
        yield { ...step, reportResult: (reportedResult) => (result = reportedResult) };
        suspendedTurns.splice(suspendedTurns.indexOf(suspendedTurn), 1);
      } else {
        yield step;
        return;
      }
    }
  }

  const model: ScriptedModel = {
    prompts: [],
    wordDelayMs: 15,
    queueReply: (...steps) => void queuedReplies.push(steps),
    queueHeldReply(firstText, remainingText = '') {
      let release!: () => void;
      const until = new Promise<void>((resolve) => (release = resolve));
      model.queueReply(firstText, { type: 'pause', until }, remainingText);
      return release;
    },
    async *streamReply(prompt, signal) {
      model.prompts.push(prompt);
      for await (const event of streamTurn(prompt, signal)) {
        if (signal.aborted) return;
        yield event;
      }
    },
  };
  return model;
}

function parseOutcomeMessage(message: string): ToolCallResult {
  if (/user rejected/i.test(message)) return 'rejected';
  return /\b(failed|may have run)\b/i.test(message) ? 'failed' : 'done';
}
