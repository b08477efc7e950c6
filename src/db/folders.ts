import { count, eq, getTableColumns } from 'drizzle-orm';

import { createNameError, parseDisplayName } from '@/domain/display-name';
import type { Folder } from '@/domain/folder';
import type { Scope } from '@/domain/scope';

import type { Database, Session } from './database';
import { conversations, folders } from './schema';

const MAX_FOLDER_NAME_LENGTH = 60;

export interface CountedFolder extends Folder {
  conversationCount: number;
}

function selectFolders(session: Session, scope: Scope): Promise<Folder[]> {
  return session.select().from(folders).where(eq(folders.scope, scope)).orderBy(folders.order);
}

function assertUniqueName(name: string, otherFolders: Folder[]): void {
  const duplicate = otherFolders.find((folder) => folder.name.toLowerCase() === name.toLowerCase());
  if (duplicate) throw createNameError(`You already have a folder named “${duplicate.name}”.`);
}

export function listFolders(database: Database, scope: Scope): Promise<Folder[]> {
  return database.read((session) => selectFolders(session, scope));
}

export function listCountedFolders(database: Database, scope: Scope): Promise<CountedFolder[]> {
  return database.read((session) =>
    session
      .select({ ...getTableColumns(folders), conversationCount: count(conversations.folderId) })
      .from(folders)
      .leftJoin(conversations, eq(conversations.folderId, folders.id))
      .where(eq(folders.scope, scope))
      .groupBy(folders.id)
      .orderBy(folders.order),
  );
}

/** Appends a folder. Rejects when `name` is invalid or already used in `scope`. */
export function createFolder(database: Database, input: Omit<Folder, 'order'>): Promise<Folder> {
  return database.write(['folders'], async (session) => {
    const name = parseDisplayName(input.name, MAX_FOLDER_NAME_LENGTH);
    const otherFolders = await selectFolders(session, input.scope);
    assertUniqueName(name, otherFolders);

    const folder = { ...input, name, order: (otherFolders.at(-1)?.order ?? -1) + 1 };
    await session.insert(folders).values(folder);
    return folder;
  });
}

export function renameFolder(database: Database, folder: Folder, input: string): Promise<void> {
  return database.write(['folders'], async (session) => {
    const name = parseDisplayName(input, MAX_FOLDER_NAME_LENGTH);
    const scopeFolders = await selectFolders(session, folder.scope);
    assertUniqueName(
      name,
      scopeFolders.filter(({ id }) => id !== folder.id),
    );
    await session.update(folders).set({ name }).where(eq(folders.id, folder.id));
  });
}

/** Swaps `folder` with its neighbour at `offset`. Does nothing at either end of the list. */
export function reorderFolder(database: Database, folder: Folder, offset: -1 | 1): Promise<void> {
  return database.write(['folders'], async (session) => {
    const scopeFolders = await selectFolders(session, folder.scope);
    const index = scopeFolders.findIndex(({ id }) => id === folder.id);
    const current = scopeFolders[index];
    const neighbour = scopeFolders[index + offset];
    if (!current || !neighbour) return;

    await session.update(folders).set({ order: neighbour.order }).where(eq(folders.id, current.id));
    await session.update(folders).set({ order: current.order }).where(eq(folders.id, neighbour.id));
  });
}

/** The folder's conversations stay: the foreign key clears their `folderId`. */
export async function deleteFolder(database: Database, folderId: string): Promise<void> {
  await database.write(['folders', 'conversations'], (session) =>
    session.delete(folders).where(eq(folders.id, folderId)),
  );
}
