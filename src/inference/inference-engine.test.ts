import { createStore } from 'zustand';

import type { LocalModel } from '@/domain/local-model';
import type { AppVisibility } from '@/platform/app-visibility';
import {
  createMessages,
  createTestRunner,
  installModel,
  startReply,
  TEXT_MODEL_ID,
  VISION_MODEL_ID,
} from '@dev/testing/local-models/inference-fixtures';
import { ManualLlama } from '@dev/testing/local-models/manual-llama';
import { createNodeFileStorage } from '@dev/testing/node-file-storage';

import { STOP_TIMEOUT_MS } from './inference-engine';
import * as failures from './inference-failures';
import type { LocalModelRunner } from './local-model-runner';

const files = createNodeFileStorage();
let llama: ManualLlama;
let appVisibility: AppVisibility;
let runner: LocalModelRunner;
let model: LocalModel;

const flushPromises = () => new Promise(setImmediate);

async function answerQuestion(targetModel = model): Promise<void> {
  const reply = startReply(runner, targetModel);
  (await llama.waitForCompletion()).finish({ content: 'Hi' });
  await reply.completion;
}

beforeEach(async () => {
  llama = new ManualLlama();
  appVisibility = createStore(() => ({ isInBackground: false }));
  runner = createTestRunner({ files, loadContext: llama.loadContext, appVisibility });
  model = await installModel(files, TEXT_MODEL_ID);
});

afterEach(() => jest.useRealTimers());

test('a model stays loaded between replies', async () => {
  await answerQuestion();
  await answerQuestion();

  expect(llama.lifecycle).toEqual(['load']);
});

test('a token that arrives after the result does not shorten the reply', async () => {
  const reply = startReply(runner, model);
  const completion = await llama.waitForCompletion();
  completion.finish({ content: 'Hello there' });
  await reply.completion;

  completion.emit({ content: 'Hello' });

  expect(reply.events.at(-1)).toEqual({ type: 'textDelta', text: 'Hello there' });
});

test('a reply for another model waits, then loads it after the release of the first', async () => {
  const otherModel = await installModel(files, VISION_MODEL_ID);
  const first = startReply(runner, model);
  const second = startReply(runner, otherModel);

  (await llama.waitForCompletion()).finish({ content: 'One' });
  (await llama.waitForCompletion()).finish({ content: 'Two' });
  await Promise.all([first.completion, second.completion]);

  expect(second.events[0]).toEqual({ type: 'status', text: 'Waiting for another reply' });
  expect(llama.lifecycle).toEqual(['load', 'release', 'load']);
});

test('a reply that is aborted while it waits never reaches the model', async () => {
  const first = startReply(runner, model);
  const second = startReply(runner, model, createMessages('never sent'));

  second.abort();
  await second.completion;
  (await llama.waitForCompletion()).finish({ content: 'One' });
  await first.completion;
  await flushPromises();

  expect(llama.completionCount).toBe(1);
});

test('stop resolves the reply at once, and the next one waits for the native completion', async () => {
  const stoppedReply = startReply(runner, model);
  const completion = await llama.waitForCompletion();

  runner.stop();
  await stoppedReply.completion;
  const nextReply = startReply(runner, model);
  await flushPromises();

  expect(llama.completionCount).toBe(1);
  completion.finish({});
  (await llama.waitForCompletion()).finish({ content: 'Hi' });
  await nextReply.completion;
});

test('a token that arrives after a stop repeats the stop', async () => {
  const reply = startReply(runner, model);
  const completion = await llama.waitForCompletion();

  reply.abort();
  completion.emit({ content: 'late' });
  completion.finish({ content: 'late' });

  expect(llama.stopCount).toBe(2);
  expect(reply.getText()).toBe('');
});

test('a completion that ignores a stop is abandoned, and released only when it ends', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const reply = startReply(runner, model);
  const stuckCompletion = await llama.waitForCompletion();

  reply.abort();
  jest.advanceTimersByTime(STOP_TIMEOUT_MS);
  await answerQuestion();

  expect(llama.lifecycle).toEqual(['load', 'load']);
  stuckCompletion.finish({});
  await flushPromises();
  expect(llama.lifecycle).toEqual(['load', 'load', 'release']);
});

test('a native error releases the model, and the next reply loads it again', async () => {
  const reply = startReply(runner, model);

  (await llama.waitForCompletion()).fail(new Error('llama_decode failed'));

  await expect(reply.completion).rejects.toMatchObject({ failure: failures.COMPLETION_FAILED });
  await answerQuestion();
  expect(llama.lifecycle).toEqual(['load', 'release', 'load']);
});

test('a load error is reported with its likely causes', async () => {
  const loadContext = () => Promise.reject(new Error('Failed to load model'));

  const reply = startReply(createTestRunner({ files, loadContext }), model);

  await expect(reply.completion).rejects.toMatchObject({ failure: failures.LOAD_FAILED });
});

test('a projector that does not load releases the weights', async () => {
  llama.canLoadProjector = false;

  const reply = startReply(runner, await installModel(files, VISION_MODEL_ID));

  await expect(reply.completion).rejects.toMatchObject({ failure: failures.LOAD_FAILED });
  expect(llama.lifecycle).toEqual(['load', 'release']);
});

test('a missing file is reported without a native call', async () => {
  await files.deletePath(model.localPath!);

  const reply = startReply(runner, model);

  await expect(reply.completion).rejects.toMatchObject({ failure: failures.MODEL_FILE_MISSING });
  expect(llama.lifecycle).toEqual([]);
});

test('the background interrupts a reply and releases the model after its completion', async () => {
  const reply = startReply(runner, model);
  const completion = await llama.waitForCompletion();

  appVisibility.setState({ isInBackground: true });

  await expect(reply.completion).rejects.toMatchObject({ failure: failures.MOVED_TO_BACKGROUND });
  expect(llama.lifecycle).toEqual(['load']);
  completion.finish({});
  await flushPromises();
  expect(llama.lifecycle).toEqual(['load', 'release']);
});

test('the model is loaded again on return from the background', async () => {
  await answerQuestion();

  appVisibility.setState({ isInBackground: true });
  appVisibility.setState({ isInBackground: false });
  await llama.waitForLoadCount(2);

  expect(llama.lifecycle).toEqual(['load', 'release', 'load']);
});

test('keepLoadedDuring suspends the release in the background', async () => {
  await answerQuestion();

  await runner.keepLoadedDuring(async () => {
    appVisibility.setState({ isInBackground: true });
    await flushPromises();
    appVisibility.setState({ isInBackground: false });
  });

  expect(llama.lifecycle).toEqual(['load']);
});

test('unload ends the model’s reply and resolves after the release', async () => {
  const reply = startReply(runner, model);
  const completion = await llama.waitForCompletion();

  const unloading = runner.unload(model.id);
  await expect(reply.completion).rejects.toMatchObject({ failure: failures.MODEL_DELETED });
  completion.finish({});
  await unloading;

  expect(llama.lifecycle).toEqual(['load', 'release']);
});

test('unloading another model does not wait for the running reply', async () => {
  const reply = startReply(runner, model);
  const completion = await llama.waitForCompletion();

  await runner.unload(VISION_MODEL_ID);
  completion.finish({ content: 'Hi' });
  await reply.completion;

  expect(reply.getText()).toBe('Hi');
});
