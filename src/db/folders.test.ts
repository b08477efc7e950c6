import type { Folder } from '@/domain/folder';
import { CHAT_ID, seedTurn, SITE_ID } from '@dev/testing/generation/seed-data';
import { openTestDatabase } from '@dev/testing/node-sql-driver';

import { findConversation } from './conversations';
import type { Database } from './database';
import {
  createFolder,
  deleteFolder,
  listCountedFolders,
  listFolders,
  renameFolder,
  reorderFolder,
} from './folders';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function addFolder(name: string, scope = SITE_ID): Promise<Folder> {
  return createFolder(database, { id: `${scope}/${name}`, scope, name });
}

async function listNames(scope = SITE_ID): Promise<string[]> {
  return (await listFolders(database, scope)).map(({ name }) => name);
}

test('folders are listed in creation order', async () => {
  await addFolder('SEO');
  await addFolder('Blog');

  expect(await listNames()).toEqual(['SEO', 'Blog']);
});

test('each scope has its own folders, which may share a name', async () => {
  await addFolder('Blog');
  await addFolder('Blog', 'device');

  expect(await listNames('device')).toEqual(['Blog']);
});

test('a name of 60 characters is stored without its padding', async () => {
  await addFolder(` ${'a'.repeat(60)}\n`);

  expect(await listNames()).toEqual(['a'.repeat(60)]);
});

test.each([' ', 'a'.repeat(61)])('the name %j is rejected', async (name) => {
  await expect(addFolder(name)).rejects.toMatchObject({ failure: { kind: 'invalidInput' } });
});

test('a name that differs only in letter case is a duplicate', async () => {
  await addFolder('Été');

  await expect(addFolder('éTÉ ')).rejects.toMatchObject({
    failure: { detail: 'You already have a folder named “Été”.' },
  });
});

test('renameFolder can change only the letter case', async () => {
  await renameFolder(database, await addFolder('seo'), 'SEO');

  expect(await listNames()).toEqual(['SEO']);
});

test('renameFolder rejects the name of another folder', async () => {
  await addFolder('Blog');

  await expect(renameFolder(database, await addFolder('SEO'), 'Blog')).rejects.toThrow();
});

test('reorderFolder moves one position each time, and stops at the start', async () => {
  await addFolder('Blog');
  await addFolder('Orders');
  const folder = await addFolder('SEO');

  await Promise.all([1, 2, 3].map(() => reorderFolder(database, folder, -1)));

  expect(await listNames()).toEqual(['SEO', 'Blog', 'Orders']);
});

test('listCountedFolders counts the conversations of each folder', async () => {
  await seedTurn(database, 'Hello', { folderId: (await addFolder('Blog')).id });
  await addFolder('SEO');

  expect(await listCountedFolders(database, SITE_ID)).toMatchObject([
    { name: 'Blog', conversationCount: 1 },
    { name: 'SEO', conversationCount: 0 },
  ]);
});

test('deleteFolder keeps its conversations, without a folder', async () => {
  const folder = await addFolder('Blog');
  await seedTurn(database, 'Hello', { folderId: folder.id });

  await deleteFolder(database, folder.id);

  expect(await findConversation(database, CHAT_ID)).toMatchObject({ folderId: null });
});
