import { renameSync } from 'node:fs';
import { setImmediate as waitForImmediate } from 'node:timers/promises';

import type { LocalModel } from '@/domain/local-model';
import {
  completeReply,
  createMessages,
  createTestRunner,
  installModel,
  REASONING_MODEL_ID,
  startReply,
  TEXT_MODEL_ID,
  VISION_MODEL_ID,
} from '@dev/testing/local-models/inference-fixtures';
import { loadModel, toggleNativeLog } from '@dev/testing/local-models/llama-node';
import { createTinyModel } from '@dev/testing/local-models/tiny-model';
import {
  createNodeFileStorage,
  createTemporaryDirectory,
  writeTemporaryFile,
} from '@dev/testing/node-file-storage';

import { QUESTION_TOO_LONG, REPLY_TOO_LONG } from './inference-failures';
import type { LlamaContext, LoadLlamaContext } from './llama-context';
import type { LocalModelRunner } from './local-model-runner';

const CONTEXT_LENGTH = 2048;
const UNLIMITED = -1;
const OTHER_MODEL_ID = 'lfm2.5-1.2b';
const WORDS_PATTERN = /^[a-z]+( [a-z]+)+$/;
const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

const files = createNodeFileStorage();
let runner: LocalModelRunner;
let model: LocalModel;
let replyTokenLimit: number;
let loadedContextCount: number;
let results: { promptTokenCount: number; processedTokenCount: number; isInterrupted: boolean }[];

/** Real llama.cpp. The random model never ends a reply, so sampling is greedy and limited. */
const loadContext: LoadLlamaContext = async (params) => {
  const context = await loadModel({ ...params, n_threads: 1 });
  loadedContextCount++;
  return {
    async completion(completionParams, onToken) {
      const sampling = { top_k: 1, n_predict: replyTokenLimit };
      const result = await context.completion({ ...completionParams, ...sampling }, onToken);
      // llama.node queues tokens apart from the result. Two immediates span the poll phase that
      // delivers them.
      await waitForImmediate();
      await waitForImmediate();
      results.push({
        promptTokenCount: result.tokens_evaluated,
        processedTokenCount: result.timings.prompt_n,
        isInterrupted: result.interrupted,
      });
      return result;
    },
    stopCompletion: () => context.stopCompletion(),
    tokenize: (text) => context.tokenize(text),
    initMultimodal: (projectorParams) => context.initMultimodal(projectorParams),
    clearCache: (shouldClearData) => context.clearCache(shouldClearData),
    release: () => context.release().then(() => void loadedContextCount--),
  } satisfies LlamaContext;
};

// While it is on, llama.cpp logs to listeners, of which there are none, instead of to stderr.
beforeAll(() => toggleNativeLog(true));
afterAll(() => toggleNativeLog(false));

beforeEach(async () => {
  replyTokenLimit = 8;
  loadedContextCount = 0;
  results = [];
  model = await installModel(files, TEXT_MODEL_ID);
  runner = createTestRunner({ files, loadContext, contextLength: CONTEXT_LENGTH });
});

afterEach(async () => {
  for (const id of [TEXT_MODEL_ID, OTHER_MODEL_ID, VISION_MODEL_ID, REASONING_MODEL_ID]) {
    await runner.unload(id);
  }
});

test('a reply streams as deltas after the loading status', async () => {
  const reply = await completeReply(runner, model);

  expect(reply.events[0]).toEqual({ type: 'status', text: 'Loading model' });
  expect(reply.events.filter(({ type }) => type === 'textDelta')).toHaveLength(8);
  expect(reply.getText()).toMatch(WORDS_PATTERN);
});

test('abort discards late tokens, and the next reply completes', async () => {
  replyTokenLimit = UNLIMITED;
  const stoppedReply = startReply(runner, model);
  await stoppedReply.firstToken;
  stoppedReply.abort();
  const textAtStop = stoppedReply.getText();
  await stoppedReply.completion;

  replyTokenLimit = 8;
  const nextReply = await completeReply(runner, model);

  expect(results[0]?.isInterrupted).toBe(true);
  expect(stoppedReply.getText()).toBe(textAtStop);
  expect(nextReply.getText()).toMatch(WORDS_PATTERN);
});

test('a question after an empty stopped reply satisfies a template that needs alternating roles', async () => {
  const reply = await completeReply(runner, model, createMessages('first', '', 'second'));

  expect(reply.getText()).toMatch(WORDS_PATTERN);
});

test('3,000 tokens of history are trimmed to a context of 2,048 with a notice', async () => {
  const history = createMessages(...Array<string>(15).fill('x'.repeat(200)));

  const reply = await completeReply(runner, model, history);

  expect(reply.events).toContainEqual({ type: 'notice', notice: 'historyTrimmed' });
  expect(results).toHaveLength(1);
  expect(results[0]?.promptTokenCount).toBeGreaterThan(CONTEXT_LENGTH / 3);
  expect(reply.getText()).toMatch(WORDS_PATTERN);
});

test('one oversized message gets its own error', async () => {
  const reply = startReply(runner, model, createMessages('x'.repeat(3000)));

  await expect(reply.completion).rejects.toMatchObject({ failure: QUESTION_TOO_LONG });
});

test('a reply that fills the context keeps its text and says why it ended', async () => {
  replyTokenLimit = UNLIMITED;

  const reply = startReply(runner, model, createMessages('x'.repeat(1700)));

  await expect(reply.completion).rejects.toMatchObject({ failure: REPLY_TOO_LONG });
  expect(reply.getText()).toMatch(WORDS_PATTERN);
});

test('switching models answers with the new one and releases the old one', async () => {
  const words = 'un deux trois quatre cinq six sept huit neuf dix'.split(' ');
  const otherModel = await installModel(files, OTHER_MODEL_ID, createTinyModel({ words }));
  await completeReply(runner, model);

  const reply = await completeReply(runner, otherModel);

  expect(words).toEqual(expect.arrayContaining(reply.getText().split(' ')));
  expect(loadedContextCount).toBe(1);
});

test('the next turn of a branch reuses the prompt cache', async () => {
  const question = 'x'.repeat(500);
  const first = await completeReply(runner, model, createMessages(question));

  await completeReply(runner, model, createMessages(question, first.getText(), 'more'));

  expect(results[1]?.processedTokenCount).toBeLessThan(question.length / 2);
});

test('another conversation with the same prompt starts from an empty cache', async () => {
  const question = 'The code word is heron.'.padEnd(500, 'x');
  const messages = createMessages(question);
  await completeReply(runner, model, messages, 'first');

  await completeReply(runner, model, messages, 'second');

  expect(results[1]?.processedTokenCount).toBeGreaterThan(question.length / 2);
});

test('a model still loads after the document directory has moved', async () => {
  const rootDirectory = createTemporaryDirectory();
  await installModel(createNodeFileStorage(rootDirectory), TEXT_MODEL_ID);

  renameSync(rootDirectory, `${rootDirectory}-moved`);
  runner = createTestRunner({
    files: createNodeFileStorage(`${rootDirectory}-moved`),
    loadContext,
  });

  expect((await completeReply(runner, model)).getText()).toMatch(WORDS_PATTERN);
});

test('reasoning is separated from the answer', async () => {
  replyTokenLimit = 530;
  const reasoningModel = await installModel(files, REASONING_MODEL_ID);

  const reply = await completeReply(runner, reasoningModel);

  expect(reply.getText('reasoningDelta')).toMatch(WORDS_PATTERN);
  expect(reply.getText()).toMatch(WORDS_PATTERN);
});

test('a photo goes through the projector into the prompt', async () => {
  const visionModel = await installModel(files, VISION_MODEL_ID);
  const [question] = createMessages('What is <__media__> in this photo?');
  const photoUris = [await writeTemporaryFile(ONE_PIXEL_PNG)];
  await completeReply(runner, visionModel, [question!]);

  const reply = await completeReply(runner, visionModel, [{ ...question!, photoUris }]);

  expect(results[1]?.promptTokenCount).toBeGreaterThan(results[0]!.promptTokenCount);
  expect(reply.getText()).toMatch(WORDS_PATTERN);
});
