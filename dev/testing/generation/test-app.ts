import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { readWholeBranch } from '@/db/branch';
import { type Database, openDatabase } from '@/db/database';
import { addDraftAttachment } from '@/db/draft-attachments';
import { saveLocalModel } from '@/db/local-models';
import type { Attachment } from '@/domain/attachment';
import type { BranchMessage } from '@/domain/message';
import { createGenerationManager } from '@/generation/create-generation-manager';
import type { GenerationManager } from '@/generation/generation-manager';
import type { GenerationServices } from '@/generation/generation-services';
import type { AppServices } from '@/runtime/app-services';

import { writeTemporaryFile } from '../node-file-storage';
import { createFaultySqlDriver, type FaultySqlDriver } from './faulty-sql-driver';
import { CHAT_ID, createSendInput, LOCAL_MODEL, type SendOptions, SITE_ID } from './seed-data';

const WAIT_TIMEOUT_MS = 20_000;

/** Polls until `read` returns a truthy value, and returns it. */
export async function waitUntil<Value>(
  read: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await read();
    if (value) return value;
    await delay(1);
  }
  throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting for ${read.toString()}`);
}

/** One launch of the app without its interface. Ids default to the conversation `CHAT_ID`. */
export interface TestApp {
  services: AppServices;
  driver: FaultySqlDriver;
  database: Database;
  generation: GenerationManager;
  sendText(text: string, options?: SendOptions): Promise<void>;
  /** Stores a photo in a draft, as the composer does. */
  addPhoto(content?: string, draftKey?: string): Promise<Attachment>;
  isReplying(conversationId?: string): boolean;
  readBranch(conversationId?: string): Promise<BranchMessage[]>;
  readLeaf(conversationId?: string): Promise<BranchMessage>;
  /** Waits until no reply runs in the conversation, and returns its stored leaf. */
  waitForEnd(conversationId?: string): Promise<BranchMessage>;
}

export type ReplySources = Pick<GenerationServices, 'callSite' | 'localReplySource'>;

export interface LaunchOptions {
  defaults?: SendOptions;
  shouldFailWrite?: FaultySqlDriver['shouldFailWrite'];
}

/** Launching again with the same `services` imitates a relaunch. */
export async function launchTestApp(
  services: AppServices,
  createSources: (database: Database) => ReplySources,
  { defaults = {}, shouldFailWrite }: LaunchOptions = {},
): Promise<TestApp> {
  const driver = createFaultySqlDriver(await services.openSqlDriver());
  if (shouldFailWrite) driver.shouldFailWrite = shouldFailWrite;
  const database = await openDatabase(driver);
  const generation = await createGenerationManager({
    ...services,
    ...createSources(database),
    database,
  });

  const app: TestApp = {
    services,
    driver,
    database,
    generation,
    sendText: (text, options) =>
      generation.sendMessage(createSendInput(text, { ...defaults, ...options })),
    async addPhoto(content = 'photo bytes', draftKey = defaults.scope ?? SITE_ID) {
      const id = randomUUID();
      const photo: Attachment = {
        id,
        localPath: `attachments/${id}.jpg`,
        mime: 'image/jpeg',
        width: 2048,
        height: 2048,
        uploadedUrl: null,
        uploadId: null,
      };
      await services.files.importFile(await writeTemporaryFile(content), photo.localPath);
      await addDraftAttachment(database, draftKey, photo);
      return photo;
    },
    isReplying: (conversationId = CHAT_ID) => conversationId in generation.liveReplies.getState(),
    readBranch: (conversationId = CHAT_ID) => readWholeBranch(database, conversationId),
    readLeaf: async (conversationId) => (await app.readBranch(conversationId)).at(-1)!,
    async waitForEnd(conversationId) {
      await waitUntil(() => !app.isReplying(conversationId));
      return app.readLeaf(conversationId);
    },
  };
  return app;
}

/** Stores `LOCAL_MODEL` as ready, with a vision projector. */
export function seedLocalModel(database: Database): Promise<void> {
  return saveLocalModel(database, {
    id: LOCAL_MODEL.modelRef.id,
    name: LOCAL_MODEL.modelName,
    family: 'gemma',
    fileName: 'model.gguf',
    projectorFileName: 'projector.gguf',
    sizeMb: 1,
    minRamMb: 1,
    license: null,
    state: 'ready',
    progress: 1,
    localPath: 'models/model.gguf',
    failure: null,
    resumeData: null,
  });
}
