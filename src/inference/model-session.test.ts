import type { LocalModel } from '@/domain/local-model';
import {
  createMessages,
  createTestRunner,
  installModel,
  startReply,
  VISION_MODEL_ID,
} from '@dev/testing/local-models/inference-fixtures';
import { ManualLlama } from '@dev/testing/local-models/manual-llama';
import { createNodeFileStorage } from '@dev/testing/node-file-storage';

import { EMPTY_REPLY, QUESTION_TOO_LONG } from './inference-failures';
import type { ChatMessage, ParsedOutput } from './llama-context';
import type { LocalModelRunner } from './local-model-runner';
import type { LocalPromptMessage } from './local-reply';

const files = createNodeFileStorage();
let llama: ManualLlama;
let runner: LocalModelRunner;
let model: LocalModel;

/** Answers with `text`, and returns the prompt that the model received. */
async function answerQuestion(
  messages: LocalPromptMessage[],
  text = 'Hi',
  conversationId?: string,
): Promise<ChatMessage[]> {
  const reply = startReply(runner, model, messages, conversationId);
  const completion = await llama.waitForCompletion();
  completion.finish({ content: text });
  await reply.completion;
  return completion.params.messages;
}

async function streamOutputs(...outputs: ParsedOutput[]) {
  const reply = startReply(runner, model);
  const completion = await llama.waitForCompletion();
  outputs.forEach(completion.emit);
  completion.finish(outputs.at(-1)!);
  await reply.completion;
  return reply.events.filter(({ type }) => type !== 'status');
}

beforeEach(async () => {
  llama = new ManualLlama();
  model = await installModel(files, VISION_MODEL_ID);
  runner = createTestRunner({
    files,
    loadContext: llama.loadContext,
    contextLength: 2048,
    withScaledPhotos: (uris, operation) => operation(uris.map((uri) => `${uri}.small`)),
  });
});

describe('output', () => {
  test('cumulative content becomes deltas', async () => {
    const events = await streamOutputs({ content: 'Good' }, {}, { content: 'Good day' });

    expect(events).toEqual([
      { type: 'textDelta', text: 'Good' },
      { type: 'textDelta', text: ' day' },
    ]);
  });

  test('content that the parser revises replaces the text', async () => {
    const events = await streamOutputs({ content: 'Hi <' }, { content: 'Hi' });

    expect(events.at(-1)).toEqual({ type: 'textReplaced', text: 'Hi' });
  });

  test('an empty thought block is not reported as reasoning', async () => {
    const events = await streamOutputs({ reasoning_content: '\n', content: 'Hi' });

    expect(events).toEqual([{ type: 'textDelta', text: 'Hi' }]);
  });

  test('a completion without an answer fails', async () => {
    await expect(streamOutputs({})).rejects.toMatchObject({ failure: EMPTY_REPLY });
  });
});

describe('prompt', () => {
  test('consecutive questions are merged and empty replies are omitted', async () => {
    const prompt = await answerQuestion(createMessages('first', '', 'second'));

    expect(prompt).toEqual([{ role: 'user', content: 'first\n\nsecond' }]);
  });

  test('a question after an unanswered oversized one is answered by itself', async () => {
    const prompt = await answerQuestion(createMessages('x'.repeat(5000), '', 'Shorter'));

    expect(prompt).toEqual([{ role: 'user', content: 'Shorter' }]);
  });

  test('a long previous turn is kept when older ones are trimmed', async () => {
    const prompt = await answerQuestion(
      createMessages('x'.repeat(500), 'ok', 'Write', 'y'.repeat(1400), 'Why?'),
    );

    expect(prompt).toHaveLength(3);
  });

  test('a history that starts with a reply starts at its first question', async () => {
    const prompt = await answerQuestion(createMessages('one', 'two', 'three').slice(1));

    expect(prompt).toEqual([{ role: 'user', content: 'three' }]);
  });

  test('photos are passed as decoded paths of their reduced copies', async () => {
    const [question] = createMessages('Look');

    const prompt = await answerQuestion([
      { ...question!, photoUris: ['file:///My%20Photos/a.jpg'] },
    ]);

    expect(prompt[0]?.content).toEqual([
      { type: 'image_url', image_url: { url: '/My Photos/a.jpg.small' } },
      { type: 'text', text: 'Look' },
    ]);
  });

  test.each(['Context is full', 'Not enough context space'])(
    'a thrown "%s" is retried with the question alone',
    async (message) => {
      const reply = startReply(runner, model, createMessages('one', 'two', 'three'));

      (await llama.waitForCompletion()).fail(new Error(message));
      const retry = await llama.waitForCompletion();
      retry.finish({ content: 'Hi' });
      await reply.completion;

      expect(retry.params.messages).toEqual([{ role: 'user', content: 'three' }]);
      expect(reply.events).toContainEqual({ type: 'notice', notice: 'historyTrimmed' });
    },
  );

  test('context_full before any token of a single question means that it is too long', async () => {
    const reply = startReply(runner, model);

    (await llama.waitForCompletion()).finish({ context_full: true });

    await expect(reply.completion).rejects.toMatchObject({ failure: QUESTION_TOO_LONG });
  });
});

describe('prompt cache', () => {
  const withId = (id: string) => (message: LocalPromptMessage) => ({ ...message, id });
  const nextTurn = createMessages('hello', 'Hi', 'more');

  test('it is kept for the next turn of the branch', async () => {
    await answerQuestion(createMessages('hello'));
    llama.cacheClearCount = 0;

    await answerQuestion(nextTurn);

    expect(llama.cacheClearCount).toBe(0);
  });

  test.each([
    ['another conversation', nextTurn, 'other'],
    ['a regenerated reply', createMessages('hello'), undefined],
    ['an edited question', createMessages('hello!').map(withId('edited')), undefined],
    ['a turn after a sibling reply', createMessages('hello', 'Hey', 'more'), undefined],
  ])('it is cleared for %s', async (_name, messages, conversationId) => {
    await answerQuestion(createMessages('hello'));
    llama.cacheClearCount = 0;

    await answerQuestion(messages, 'Hi', conversationId);

    expect(llama.cacheClearCount).toBe(1);
  });

  test('the turn after a trim keeps the same first message', async () => {
    const texts = Array.from({ length: 21 }, (_, index) => `${index}`.padEnd(100, '.'));
    const trimmedPrompt = await answerQuestion(createMessages(...texts), 'x'.repeat(100));

    const nextPrompt = await answerQuestion(
      createMessages(...texts, 'x'.repeat(100), 'y'.repeat(100)),
    );

    expect(nextPrompt.slice(0, -2)).toEqual(trimmedPrompt);
  });
});
