import { saveSite, type StoredCatalog } from '@/db/site-catalog';
import type { Upload } from '@/domain/attachment';
import type { ModelChoice } from '@/domain/conversation';
import { FailureError } from '@/domain/failure';
import type { BranchMessage } from '@/domain/message';
import type { ReplyListener } from '@/domain/reply';
import type { Site } from '@/domain/site';
import type { LocalReplyRequest } from '@/inference/local-reply';
import type { AppServices } from '@/runtime/app-services';
import type {
  PhotoUploadRequest,
  SiteClient,
  SiteReplyListener,
  SiteReplyRequest,
} from '@/site/site-client';

import { createTestServices } from '../test-services';
import { createSiteTool } from '../tool-call-fixtures';
import { SERVER_MODEL, SITE_ID } from './seed-data';
import {
  type LaunchOptions,
  launchTestApp,
  seedLocalModel,
  type TestApp,
  waitUntil,
} from './test-app';

export const SITE_URL = 'https://site.example';

/** A model without vision, images or tools. */
export const TEXT_MODEL: ModelChoice = {
  modelRef: { kind: 'server', id: 'text' },
  modelName: 'Text',
};

const SITE: Site = {
  id: SITE_ID,
  label: 'Site',
  protocol: 'socket',
  baseUrl: SITE_URL,
  apiUrl: `${SITE_URL}/api`,
  username: 'admin',
  tokenRef: 'token',
  credentialId: null,
  pluginVersion: '4.0.0',
  cmsVersion: '6.5',
  needsRescan: false,
  lastSyncAt: null,
};

const CATALOG: StoredCatalog = {
  models: [SERVER_MODEL, TEXT_MODEL].map((model) => ({
    id: model.modelRef.id,
    name: model.modelName,
    provider: 'Provider',
    supportsImages: model === SERVER_MODEL,
    supportsVision: model === SERVER_MODEL,
    supportsTools: model === SERVER_MODEL,
  })),
  tools: [createSiteTool('wp_get_post')],
  extensions: [
    {
      id: 'recipes',
      type: 'knowledgeBase',
      name: 'Recipes',
      description: '',
      unavailableReason: null,
      exclusiveGroup: null,
    },
  ],
};

/** A request that stays open until the test ends it. It ignores its abort signal. */
type ManualReply<Request, Listener> = Listener & {
  request: Request;
  emitText(text: string): void;
  finishReply(): void;
  failReply(error: Error): void;
};

export type ManualSiteReply = ManualReply<SiteReplyRequest, SiteReplyListener>;

interface ManualSource<Request, Listener> {
  /** Every request so far. */
  replies: ManualReply<Request, Listener>[];
  openReply: (request: Request, listener: Listener) => Promise<void>;
  /** Waits for the oldest request that has not been taken yet. */
  takeReply(): Promise<ManualReply<Request, Listener>>;
}

function createManualSource<Request, Listener extends ReplyListener>(): ManualSource<
  Request,
  Listener
> {
  const replies: ManualReply<Request, Listener>[] = [];
  let takenCount = 0;
  return {
    replies,
    openReply: (request, listener) =>
      new Promise((finishReply, failReply) => {
        const emitText = (text: string): void => listener.onEvent({ type: 'textDelta', text });
        replies.push({ ...listener, request, emitText, finishReply, failReply });
      }),
    takeReply() {
      const index = takenCount++;
      return waitUntil(() => replies[index]);
    },
  };
}

/** An app whose site and on-device model answer only when the test tells them to. */
export interface ManualApp extends TestApp {
  site: ManualSource<SiteReplyRequest, SiteReplyListener>;
  device: ManualSource<LocalReplyRequest, ReplyListener>;
  client: {
    uploadPhoto: jest.Mock<Promise<Upload>, [PhotoUploadRequest]>;
    filterAvailableUploads: jest.Mock<Promise<Upload[]>, [Upload[]]>;
  };
  /** Answers the next request of `source`, and returns the stored reply. */
  answerWith(text: string, source?: 'site' | 'device'): Promise<BranchMessage>;
  /** Starts a new process on the same storage. This one can no longer write. */
  relaunch(options?: LaunchOptions): Promise<ManualApp>;
}

async function launchApp(services: AppServices, options?: LaunchOptions): Promise<ManualApp> {
  const site = createManualSource<SiteReplyRequest, SiteReplyListener>();
  const device = createManualSource<LocalReplyRequest, ReplyListener>();
  const client: ManualApp['client'] = {
    uploadPhoto: jest.fn(async (_request) => {
      const id = services.createId();
      return { id, url: `${SITE_URL}/uploads/${id}` };
    }),
    filterAvailableUploads: jest.fn(async (uploads) => uploads),
  };
  const replyClient: Partial<SiteClient> = { ...client, streamReply: site.openReply };

  const app = await launchTestApp(
    services,
    () => ({
      localReplySource: { generate: device.openReply },
      async callSite(_siteId, operation) {
        if (services.network.getState().isOnline) return operation(replyClient as SiteClient, SITE);
        throw new FailureError({ kind: 'offline', title: 'You’re offline', detail: 'Reconnect.' });
      },
    }),
    options,
  );

  return {
    ...app,
    site,
    device,
    client,
    async answerWith(text, source = 'site') {
      const reply = await { site, device }[source].takeReply();
      reply.emitText(text);
      reply.finishReply();
      return app.waitForEnd(reply.request.conversationId);
    },
    relaunch(relaunchOptions) {
      app.driver.endProcess();
      return launchApp(services, relaunchOptions);
    },
  };
}

export async function launchManualApp(overrides?: Partial<AppServices>): Promise<ManualApp> {
  const app = await launchApp(createTestServices(overrides));
  await saveSite(app.database, SITE, CATALOG);
  await seedLocalModel(app.database);
  return app;
}
