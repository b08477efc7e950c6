import { randomUUID } from 'node:crypto';

import type { SqlValue } from '@/platform/sql-driver';
import {
  CHAT_ID,
  LOCAL_MODEL,
  seedEdit,
  seedRegeneration,
  seedToolCall,
  seedTurn,
} from '@dev/testing/generation/seed-data';
import { createNodeSqlDriver } from '@dev/testing/node-sql-driver';

import { readBranchWindow, selectBranchOfMessage, switchSibling } from './branch';
import { branchConversation } from './conversations';
import { type Database, openDatabase } from './database';
import { listUnfinishedReplies } from './messages';
import { findAwaitingToolCall, markToolCallUndone } from './tool-calls';
import type { Turn } from './turns';

const TABLE =
  '(messages|parent|child|sibling|leaf|target|conversations|tool_calls|\\w*attachments)';

/** A step that visits a whole table, a whole conversation, or builds an index for one query. */
const UNBOUNDED_STEP = new RegExp(`^SCAN ${TABLE}\\b|\\(conversation_id=\\?\\)|AUTOMATIC`);

const OPERATIONS: Record<string, (database: Database, turn: Turn) => Promise<unknown>> = {
  open: (database) => readBranchWindow(database, CHAT_ID, { offset: 0, limit: 50 }),
  send: (database) => seedTurn(database, 'Next'),
  sendToLocalModel: (database) => seedTurn(database, 'Next', LOCAL_MODEL),
  edit: (database, turn) => seedEdit(database, turn.questionId, 'Edited'),
  regenerate: (database, turn) => seedRegeneration(database, turn.replyId, 'Again'),
  switchSibling: async (database, turn) => {
    const edit = await seedEdit(database, turn.questionId, 'Edited');
    await switchSibling(database, edit.questionId, -1);
  },
  selectBranch: (database, turn) => selectBranchOfMessage(database, turn.questionId),
  branch: (database, turn) => branchConversation(database, turn.replyId, randomUUID),
  toolCall: async (database, turn) =>
    markToolCallUndone(database, await seedToolCall(database, turn)),
  findAwaitingToolCall: (database) => findAwaitingToolCall(database, CHAT_ID),
  recovery: (database) => listUnfinishedReplies(database),
};

test.each(Object.keys(OPERATIONS))('%s uses only bounded index lookups', async (name) => {
  const driver = createNodeSqlDriver();
  const statements: [string, SqlValue[]][] = [];
  const database = await openDatabase({
    executeQuery(sql, params) {
      // The plan of this insert lists a foreign key check of the new conversation, which is empty.
      if (!sql.startsWith('insert into "conversations"')) statements.push([sql, params]);
      return driver.executeQuery(sql, params);
    },
  });
  const turn = await seedTurn(database, 'First');
  statements.length = 0;

  await OPERATIONS[name]!(database, turn);

  const plans = await Promise.all(
    statements.map(([sql, params]) => driver.executeQuery(`EXPLAIN QUERY PLAN ${sql}`, params)),
  );
  const steps = plans.flat().map((row) => String(row.at(-1)));
  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH/));
  expect(steps.filter((step) => UNBOUNDED_STEP.test(step))).toEqual([]);
});
