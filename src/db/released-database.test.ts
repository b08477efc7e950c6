/** The fixture was written by version 1.0.0. It never changes; migrations have to open it. */
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { writeTemporaryFile } from '@dev/testing/node-file-storage';
import { createNodeSqlDriver } from '@dev/testing/node-sql-driver';

import { readWholeBranch } from './branch';
import { findConversation } from './conversations';
import { type Database, openDatabase } from './database';
import { readDraftText } from './drafts';
import { listFolders } from './folders';
import { listReadyLocalModels } from './local-models';
import { searchConversations } from './search';
import { readCatalog } from './site-catalog';
import { listSites } from './sites';

let database: Database;
let siteId: string;

beforeEach(async () => {
  const copyUri = await writeTemporaryFile(readFileSync('dev/testing/released-databases/1.0.0.db'));
  database = await openDatabase(createNodeSqlDriver(fileURLToPath(copyUri)));
  siteId = (await listSites(database))[0]!.id;
});

test('the site keeps its account', async () => {
  expect(await listSites(database)).toMatchObject([
    { label: 'Harbor Bakery', protocol: 'socket', username: 'admin', needsRescan: false },
  ]);
});

test('the site keeps its models', async () => {
  const { models } = await readCatalog(database, siteId);

  expect(models[0]).toMatchObject({ name: 'Claude Sonnet', supportsTools: true });
});

test('a conversation keeps its folder and settings', async () => {
  const [folder] = await listFolders(database, siteId);

  expect(await findConversation(database, 'site-chat')).toMatchObject({
    folderId: folder!.id,
    modelName: 'Claude Sonnet',
    toolsEnabled: true,
  });
});

test('a branch keeps its messages, siblings, photo and tool call', async () => {
  expect(await readWholeBranch(database, 'site-chat')).toMatchObject([
    {
      text: 'Where is this?',
      siblingIndex: 1,
      siblingCount: 2,
      attachments: [{ mime: 'image/png' }],
    },
    { text: 'The café by the harbour.', state: 'done' },
    { text: 'Publish the menu.' },
    { text: 'It is live.', toolCalls: [{ tool: 'wp_update_post', status: 'done' }] },
  ]);
});

test('on-device turns stay local-only', async () => {
  const messages = await readWholeBranch(database, 'device-chat');

  expect(messages.map(({ isLocalOnly }) => isLocalOnly)).toEqual([true, true]);
});

test('a downloaded model stays ready', async () => {
  expect(await listReadyLocalModels(database)).toHaveLength(1);
});

test('a draft keeps its text', async () => {
  expect(await readDraftText(database, 'site-chat')).toBe('Now the newsletter');
});

test('messages stay searchable', async () => {
  const { results } = await searchConversations(database, { scope: siteId, query: 'cafe' }, null);

  expect(results).toMatchObject([{ conversationId: 'site-chat' }]);
});
