import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ImageMimeType } from '@/domain/attachment';
import type { ExtensionType } from '@/domain/extension';
import type { Failure } from '@/domain/failure';
import type { JsonObject, JsonValue } from '@/domain/json';
import type { LocalModelFamily, LocalModelState } from '@/domain/local-model';
import type { MessageRole, MessageState, ReplyNotice } from '@/domain/message';
import type { ModelRef } from '@/domain/model';
import type { SiteProtocol } from '@/domain/site';
import type { RejectionReason, ToolCallStatus } from '@/domain/tool-call';

const flag = () => integer({ mode: 'boolean' }).notNull().default(false);
const timestamp = () => integer({ mode: 'timestamp_ms' });
const json = <Value>() => text({ mode: 'json' }).$type<Value>();

export const sites = sqliteTable('sites', {
  id: text().primaryKey(),
  label: text().notNull(),
  protocol: text().$type<SiteProtocol>().notNull(),
  baseUrl: text().notNull(),
  apiUrl: text().notNull(),
  username: text().notNull(),
  tokenRef: text().notNull(),
  credentialId: text(),
  pluginVersion: text().notNull(),
  cmsVersion: text(),
  needsRescan: flag(),
  lastSyncAt: timestamp(),
});

const siteReference = () =>
  text()
    .notNull()
    .references(() => sites.id, { onDelete: 'cascade' });

export const serverModels = sqliteTable(
  'server_models',
  {
    siteId: siteReference(),
    id: text().notNull(),
    provider: text().notNull(),
    name: text().notNull(),
    supportsImages: flag(),
    supportsVision: flag(),
    supportsTools: flag(),
  },
  (table) => [primaryKey({ columns: [table.siteId, table.id] })],
);

export const siteTools = sqliteTable(
  'site_tools',
  {
    siteId: siteReference(),
    name: text().notNull(),
    description: text().notNull(),
    mutating: flag(),
    isDestructive: flag(),
    unavailableReason: text(),
  },
  (table) => [primaryKey({ columns: [table.siteId, table.name] })],
);

export const extensions = sqliteTable(
  'extensions',
  {
    siteId: siteReference(),
    id: text().notNull(),
    type: text().$type<ExtensionType>().notNull(),
    name: text().notNull(),
    description: text().notNull(),
    unavailableReason: text(),
    exclusiveGroup: text(),
  },
  (table) => [primaryKey({ columns: [table.siteId, table.id] })],
);

export const localModels = sqliteTable('local_models', {
  id: text().primaryKey(),
  name: text().notNull(),
  family: text().$type<LocalModelFamily>().notNull(),
  fileName: text().notNull(),
  projectorFileName: text(),
  sizeMb: integer().notNull(),
  minRamMb: integer().notNull(),
  license: text(),
  state: text().$type<LocalModelState>().notNull(),
  progress: real().notNull(),
  localPath: text(),
  failure: json<Failure>(),
  /** What the downloader needs to continue a paused download. */
  resumeData: text(),
});

export const folders = sqliteTable('folders', {
  id: text().primaryKey(),
  scope: text().notNull(),
  name: text().notNull(),
  order: integer().notNull(),
});

export const conversations = sqliteTable(
  'conversations',
  {
    /** The rowid, which the search index refers to. */
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    scope: text().notNull(),
    folderId: text().references(() => folders.id, { onDelete: 'set null' }),
    title: text().notNull(),
    modelRef: json<ModelRef>().notNull(),
    modelName: text().notNull(),
    toolsEnabled: flag(),
    extensionIds: json<string[]>().notNull(),
    currentLeafId: text(),
    remoteId: text(),
    /** Set on a branch: the conversation that its chain of branches started from. */
    originId: text(),
    createdAt: timestamp().notNull(),
    updatedAt: timestamp().notNull(),
  },
  (table) => [
    index('conversations_by_scope').on(table.scope, table.updatedAt),
    index('conversations_by_folder').on(table.folderId, table.updatedAt),
  ],
);

export const messages = sqliteTable(
  'messages',
  {
    /** The rowid. It orders siblings, and the search index refers to it. */
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    conversationId: text()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    parentId: text(),
    role: text().$type<MessageRole>().notNull(),
    text: text().notNull(),
    reasoning: text().notNull().default(''),
    modelRef: json<ModelRef>().notNull(),
    modelName: text().notNull(),
    state: text().$type<MessageState>().notNull(),
    failure: json<Failure>(),
    notices: json<ReplyNotice[]>().notNull().default([]),
    isLocalOnly: flag(),
    isImageRequest: flag(),
    createdAt: timestamp().notNull(),
  },
  (table) => [
    index('messages_by_parent').on(table.conversationId, table.parentId),
    index('messages_by_state').on(table.state),
  ],
);

const messageReference = () =>
  text()
    .notNull()
    .references(() => messages.id, { onDelete: 'cascade' });

export const attachments = sqliteTable('attachments', {
  id: text().primaryKey(),
  localPath: text().notNull(),
  mime: text().$type<ImageMimeType>().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  uploadedUrl: text(),
  uploadId: text(),
});

const attachmentReference = () =>
  text()
    .notNull()
    .references(() => attachments.id);

export const messageAttachments = sqliteTable(
  'message_attachments',
  { messageId: messageReference(), attachmentId: attachmentReference() },
  (table) => [
    primaryKey({ columns: [table.messageId, table.attachmentId] }),
    index('message_attachments_by_attachment').on(table.attachmentId),
  ],
);

export const drafts = sqliteTable('drafts', {
  /** The conversation id, the scope for a new chat, or the id of a question being edited. */
  key: text().primaryKey(),
  text: text().notNull(),
});

export const draftAttachments = sqliteTable(
  'draft_attachments',
  {
    draftKey: text()
      .notNull()
      .references(() => drafts.key, { onDelete: 'cascade' }),
    attachmentId: attachmentReference(),
  },
  (table) => [primaryKey({ columns: [table.draftKey, table.attachmentId] })],
);

export const toolCalls = sqliteTable(
  'tool_calls',
  {
    id: text().primaryKey(),
    /** The id of the call that ran, which its copies in branched conversations share. */
    originalId: text().notNull(),
    /** The `originId` of the call's conversation, or its id when it is not a branch. */
    originId: text().notNull(),
    messageId: messageReference(),
    tool: text().notNull(),
    args: json<JsonObject>().notNull(),
    mutating: flag(),
    status: text().$type<ToolCallStatus>().notNull(),
    result: json<JsonValue>(),
    isPartial: flag(),
    rejectionReason: text().$type<RejectionReason>(),
    jobId: text(),
    isRepeat: flag(),
    subjectTitle: text(),
    undoRef: text(),
    isUndone: flag(),
  },
  (table) => [
    index('tool_calls_by_message').on(table.messageId),
    index('tool_calls_by_status').on(table.status),
    index('tool_calls_by_original').on(table.originalId),
    index('tool_calls_by_origin').on(table.originId, table.tool),
  ],
);
