import { createStore } from 'zustand';

import type { LocalModel } from '@/domain/local-model';
import type { ReplyEvent } from '@/domain/reply';
import { createCatalogModel, findCatalogEntry } from '@/inference/catalog';
import {
  createLocalModelRunner,
  type LocalModelRunner,
  type RunnerDependencies,
} from '@/inference/local-model-runner';
import type { LocalPromptMessage } from '@/inference/local-reply';
import { getModelFilePath } from '@/inference/model-paths';
import type { FileStorage } from '@/platform/file-storage';

import { writeTemporaryFile } from '../node-file-storage';
import { createNodeDownloader } from './node-downloader';
import { createTinyModel, createTinyProjector } from './tiny-model';

export const TEXT_MODEL_ID = 'gemma-3-1b';
export const VISION_MODEL_ID = 'qwen3.5-0.8b';
export const REASONING_MODEL_ID = 'qwen3.5-2b';

/** The production runner, with Node counterparts for whatever `dependencies` leaves out. */
export function createTestRunner(
  dependencies: Pick<RunnerDependencies, 'files' | 'loadContext'> & Partial<RunnerDependencies>,
): LocalModelRunner {
  return createLocalModelRunner({
    startFileDownload: createNodeDownloader(dependencies.files),
    withScaledPhotos: (uris, operation) => operation(uris),
    appVisibility: createStore(() => ({ isInBackground: false })),
    ...dependencies,
  });
}

/** Stores generated weights, and a projector if it has one, under a catalog model's file names. */
export async function installModel(
  files: FileStorage,
  id: string,
  weights = createTinyModel(),
): Promise<LocalModel> {
  const model = createCatalogModel(findCatalogEntry(id)!);
  const localPath = getModelFilePath(id, model.fileName);
  await files.importFile(await writeTemporaryFile(weights), localPath);
  if (model.projectorFileName) {
    const projectorUri = await writeTemporaryFile(createTinyProjector());
    await files.importFile(projectorUri, getModelFilePath(id, model.projectorFileName));
  }
  return { ...model, state: 'ready', progress: 1, localPath };
}

/** Alternates the roles, starting with the user. */
export function createMessages(...texts: string[]): LocalPromptMessage[] {
  return texts.map((text, index) => ({
    id: `message-${index}`,
    role: index % 2 === 0 ? 'user' : 'assistant',
    text,
    photoUris: [],
  }));
}

export interface RecordedReply {
  events: ReplyEvent[];
  completion: Promise<void>;
  firstToken: Promise<void>;
  abort(): void;
  getText(type?: 'textDelta' | 'reasoningDelta'): string;
}

export function startReply(
  runner: LocalModelRunner,
  model: LocalModel,
  messages = createMessages('hello'),
  conversationId = 'conversation',
): RecordedReply {
  const controller = new AbortController();
  const events: ReplyEvent[] = [];
  let resolveFirstToken = (): void => undefined;
  const firstToken = new Promise<void>((resolve) => (resolveFirstToken = resolve));
  const onEvent = (event: ReplyEvent): void => {
    events.push(event);
    if (event.type === 'textDelta') resolveFirstToken();
  };

  return {
    events,
    firstToken,
    completion: runner.generate(
      { conversationId, model, messages },
      { signal: controller.signal, onEvent },
    ),
    abort: () => controller.abort(),
    getText: (type = 'textDelta') =>
      events.map((event) => (event.type === type ? event.text : '')).join(''),
  };
}

export async function completeReply(
  ...args: Parameters<typeof startReply>
): Promise<RecordedReply> {
  const reply = startReply(...args);
  await reply.completion;
  return reply;
}
