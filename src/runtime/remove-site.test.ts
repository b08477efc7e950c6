import { readWholeBranch } from '@/db/branch';
import { countConversations } from '@/db/conversation-list';
import { listDraftAttachments } from '@/db/draft-attachments';
import { readCatalog } from '@/db/site-catalog';
import { parseConnectionCode } from '@/domain/connection-code';
import { attachPhotos } from '@/features/photos/attach-photos';
import type { FakeSite } from '@dev/sites/fake-site';
import { type FakeSites, startFakeSites } from '@dev/sites/start-fake-sites';
import { writeTemporaryFile } from '@dev/testing/node-file-storage';
import { createTestServices } from '@dev/testing/test-services';

import { createRuntime, type Runtime } from './create-runtime';
import { removeSite } from './remove-site';

let sites: FakeSites;
let runtime: Runtime;

beforeEach(async () => {
  sites = await startFakeSites();
  runtime = await createRuntime(createTestServices());
});

afterEach(() => sites.close());

async function connectSiteWithChat(fakeSite: FakeSite) {
  const { database, generation, services } = runtime;
  const site = await runtime.sites.connectSite(parseConnectionCode(fakeSite.code));
  const [model] = (await readCatalog(database, site.id)).models;
  await attachPhotos(runtime, site.id, [await writeTemporaryFile('photo')]);
  const [photo] = await listDraftAttachments(database, site.id);
  const conversationId = services.createId();
  await generation.sendMessage({
    conversationId,
    scope: site.id,
    text: 'Hello',
    attachmentIds: [photo!.id],
    isImageRequest: false,
    settings: {
      folderId: null,
      modelRef: { kind: 'server', id: model!.id },
      modelName: model!.name,
      toolsEnabled: false,
      extensionIds: [],
    },
  });
  await generation.stopReply(conversationId);

  const readStoredData = async () => ({
    chatCount: await countConversations(database, site.id),
    messages: await readWholeBranch(database, conversationId),
    catalog: await readCatalog(database, site.id),
    photoSize: await services.files.getSize(photo!.localPath),
    token: await services.secureStore.getItem(site.tokenRef),
  });
  return { site, readStoredData };
}

test('removeSite deletes the site’s chats, catalog, files and token', async () => {
  const { site, readStoredData } = await connectSiteWithChat(sites.socket);

  await removeSite(runtime, site);

  expect(await readStoredData()).toEqual({
    chatCount: 0,
    messages: [],
    catalog: { models: [], tools: [], extensions: [] },
    photoSize: null,
    token: null,
  });
});

test('removeSite leaves another site whole', async () => {
  const removed = await connectSiteWithChat(sites.socket);
  const kept = await connectSiteWithChat(sites.secondSite);
  const expectedData = await kept.readStoredData();

  await removeSite(runtime, removed.site);

  expect(await kept.readStoredData()).toEqual({ ...expectedData, chatCount: 1, photoSize: 5 });
});
