import { z } from 'zod';

import { FailureError } from '@/domain/failure';
import type { ToolOutcome } from '@/domain/tool-call';

import { callRoute, parseRouteResponse } from './call-route';
import { parseApiError, type RestApi, sendRouteRequest } from './rest-api';

const UNDO_ROUTE = 'mwai/v1/mcp/undo';

/** The route's maximum. It has no filter by job. */
const MAX_CHANGE_COUNT = 200;
/** The site rereads every listed object, so the lookup straight after a call asks for few. */
const RECENT_CHANGE_COUNT = 20;

const UNDO_REFUSAL_DETAILS: Record<string, string> = {
  changed:
    'It was edited again afterwards, and undoing would erase that newer work. Open it in WordPress to change it by hand.',
  not_found: 'The site keeps changes for 30 days and no longer has this one.',
};

const changeSchema = z.object({
  id: z.number(),
  jobId: z.string(),
  objectType: z.string(),
  objectId: z.string(),
  status: z.string(),
});

type Change = z.infer<typeof changeSchema>;

const changeListSchema = z.object({ changes: z.array(changeSchema) });

/** Returns null when the journal has no entry, which includes a call that is still running. */
export async function findToolOutcome(api: RestApi, jobId: string): Promise<ToolOutcome | null> {
  const change = await findChange(api, jobId, MAX_CHANGE_COUNT);
  if (!change) return null;
  return {
    status: 'done',
    result:
      change.objectType === 'post'
        ? { post_id: Number(change.objectId) }
        : 'The site recorded this change.',
    isPartial: false,
    undoRef: getUndoRef(change),
  };
}

export async function findUndoRef(api: RestApi, jobId: string): Promise<string | null> {
  const change = await findChange(api, jobId, RECENT_CHANGE_COUNT);
  return change ? getUndoRef(change) : null;
}

export async function undoChange(api: RestApi, undoRef: string): Promise<void> {
  const body = { ids: [Number(undoRef)] };
  const response = await sendRouteRequest(api, { route: UNDO_ROUTE, body });
  const error = parseApiError(response);
  // An earlier attempt whose response was lost, or someone in WordPress, has already undone it.
  if (error?.code === 'undone') return;
  if (error?.success === false && error.code) {
    const detail = UNDO_REFUSAL_DETAILS[error.code] ?? error.message;
    throw new FailureError({ kind: 'refused', title: 'The site can’t undo this change', detail });
  }
  await parseRouteResponse(api, UNDO_ROUTE, response, z.object({ success: z.literal(true) }));
}

async function findChange(api: RestApi, jobId: string, limit: number): Promise<Change | undefined> {
  const request = { route: 'mwai/v1/mcp/changes', query: { limit: String(limit) } };
  const { changes } = await callRoute(api, request, changeListSchema);
  return changes.find((change) => change.jobId === jobId);
}

/** A `changed` entry becomes revertible again once the later changes are undone. */
function getUndoRef(change: Change): string | null {
  return ['undoable', 'changed'].includes(change.status) ? String(change.id) : null;
}
