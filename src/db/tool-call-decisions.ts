import { dequal } from 'dequal';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { RejectionReason, ToolCall, ToolCallStatus } from '@/domain/tool-call';

import type { Database, Session } from './database';
import { toolCalls } from './schema';

type CallSignature = Pick<ToolCall, 'tool' | 'args'> & { originId: string };

export type NewToolCall = CallSignature &
  Pick<ToolCall, 'id' | 'messageId' | 'mutating' | 'status' | 'rejectionReason'>;

const POSSIBLY_EXECUTED_STATUSES: ToolCallStatus[] = ['running', 'approved', 'done', 'unknown'];

/** The ids of the calls that match `condition` and equal `call`, whatever the order of keys. */
async function selectIdenticalCallIds(
  session: Session,
  call: CallSignature,
  condition: SQL | undefined,
): Promise<string[]> {
  const candidates = await session
    .select({ id: toolCalls.id, args: toolCalls.args })
    .from(toolCalls)
    .where(
      and(
        eq(toolCalls.originId, call.originId),
        eq(toolCalls.tool, call.tool),
        sql`length(${toolCalls.args}) = length(${JSON.stringify(call.args)})`,
        condition,
      ),
    );
  return candidates.filter(({ args }) => dequal(args, call.args)).map(({ id }) => id);
}

export function insertToolCall(database: Database, call: NewToolCall): Promise<void> {
  return database.write(['messages'], async (session) => {
    const isInEffect = and(
      inArray(toolCalls.status, POSSIBLY_EXECUTED_STATUSES),
      eq(toolCalls.isUndone, false),
    );
    const isRepeat =
      call.mutating && (await selectIdenticalCallIds(session, call, isInEffect)).length > 0;
    await session.insert(toolCalls).values({ ...call, originalId: call.id, isRepeat });
  });
}

/** Identical calls that wait behind the approved one become repeats. */
export function saveApproval(
  database: Database,
  id: string,
  approval: { jobId: string; subjectTitle: string | null },
): Promise<void> {
  return database.write(['messages'], async (session) => {
    const [call] = await session
      .update(toolCalls)
      .set({ ...approval, status: 'approved' })
      .where(eq(toolCalls.id, id))
      .returning();
    if (!call) throw new Error(`Tool call ${id} does not exist`);
    const repeatIds = await selectIdenticalCallIds(session, call, eq(toolCalls.status, 'awaiting'));
    await session.update(toolCalls).set({ isRepeat: true }).where(inArray(toolCalls.id, repeatIds));
  });
}

export async function saveRejection(
  database: Database,
  ids: string[],
  rejection: { rejectionReason: RejectionReason; subjectTitle?: string | null },
): Promise<void> {
  await database.write(['messages'], (session) =>
    session
      .update(toolCalls)
      .set({ ...rejection, status: 'rejected', jobId: null })
      .where(inArray(toolCalls.id, ids)),
  );
}

/** Gives every open call of an ended reply its final status. */
export async function closeToolCalls(
  session: Session,
  messageId: string,
  rejectionReason: RejectionReason,
): Promise<void> {
  const isOfReply = eq(toolCalls.messageId, messageId);
  const isInFlight = inArray(toolCalls.status, ['running', 'approved']);
  await session
    .update(toolCalls)
    .set({ status: 'rejected', rejectionReason })
    .where(and(isOfReply, eq(toolCalls.status, 'awaiting')));
  await session
    .update(toolCalls)
    .set({
      status: sql`case when ${toolCalls.mutating} then 'unknown' else 'failed' end`,
      result: 'The reply ended before the site reported a result.',
    })
    .where(and(isOfReply, isInFlight));
}
