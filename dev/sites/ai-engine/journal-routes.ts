import { Router } from 'express';
import { z } from 'zod';

import type { SiteChange } from '../content/site-content';
import { undoChange } from '../content/site-tools';
import { requireAdministrator, sendPluginError } from './accounts';
import type { PluginState } from './plugin-state';
import { encodeAsPhp } from './plugin-tools';

const MAX_ARGUMENTS_LENGTH = 600;

/** The routes of the plugin's MCP tab: the change list, undo, and pending confirmations. */
export function createJournalRoutes(state: PluginState): Router {
  const { content } = state;
  const router = Router();
  const guard = requireAdministrator(state);

  function listPending() {
    const pending = state.confirmations
      .filter(({ isApproved }) => !isApproved)
      .map(({ key, tool, args, username }) => ({
        key,
        tool,
        args: truncateArguments(encodeAsPhp(args).replaceAll('\u2028', '\\u2028')),
        user: username,
      }));
    return { success: true, pending };
  }

  router.get('/mwai/v1/mcp/approvals', guard, (_request, response) => {
    response.json(listPending());
  });

  router.post('/mwai/v1/mcp/approvals', guard, (request, response) => {
    const { key, approve } = z
      .object({ key: z.string(), approve: z.boolean() })
      .parse(request.body);
    const confirmation = state.confirmations.find((candidate) => candidate.key === key);
    if (!confirmation) return sendPluginError(response, 200, 'The request is no longer pending.');
    confirmation.isApproved = approve;
    response.json(listPending());
  });

  router.get('/mwai/v1/mcp/changes', guard, (request, response) => {
    const changes = content.changes.slice(-Number(request.query.limit ?? 100)).reverse();
    response.json({ success: true, changes: changes.map(presentChange), keepDays: 30 });
  });

  router.post('/mwai/v1/mcp/undo', guard, (request, response) => {
    const [changeId] = z.object({ ids: z.tuple([z.number()]) }).parse(request.body).ids;
    const code = getRefusalCode(content.changes.find(({ id }) => id === changeId));
    const message = undoChange(content, changeId);
    response.json(
      message === null ? { success: true, undone: [changeId] } : { success: false, code, message },
    );
  });

  return router;
}

function truncateArguments(text: string): string {
  return text.length > MAX_ARGUMENTS_LENGTH
    ? `${text.slice(0, MAX_ARGUMENTS_LENGTH - 3)}...`
    : text;
}

function presentChange(change: SiteChange): object {
  const revertibleStatus = change.revert ? 'undoable' : 'none';
  return {
    id: change.id,
    jobId: change.jobId ?? '',
    tool: change.tool,
    objectType: change.postId === null ? 'option' : 'post',
    objectId: String(change.postId ?? change.title),
    title: change.title,
    status: change.isUndone ? 'undone' : revertibleStatus,
  };
}

/** The code that applies if the undo is refused. */
function getRefusalCode(change: SiteChange | undefined): string {
  if (!change) return 'not_found';
  if (change.isUndone) return 'undone';
  return change.revert ? 'changed' : 'not_undoable';
}
