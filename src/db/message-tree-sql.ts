import { type SQL, sql } from 'drizzle-orm';

/** A subquery over `ids`. One JSON parameter avoids SQLite's limit on bound variables. */
export function selectIdList(ids: string[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(ids)}))`;
}

/**
 * A subquery of the sequences from `messageId` towards the root: `limit` of them (by default all)
 * after the first `offset`. A parent is stored before its children, so `sequence` orders any path.
 */
export function selectPathSequences(messageId: string, { offset = 0, limit = -1 } = {}): SQL {
  return sql`(
    with recursive path(sequence, parent_id) as (
      select sequence, parent_id from messages where id = ${messageId}
      union all
      select parent.sequence, parent.parent_id
      from path join messages parent on parent.id = path.parent_id
      limit ${limit} offset ${offset}
    )
    select sequence from path
  )`;
}

/** A query of the steps from the visible leaf to `messageId`, with no row when it is elsewhere. */
export function selectBranchOffset(messageId: string): SQL {
  return sql`
    with recursive branch(id, parent_id, distance, minimum_sequence) as (
      select leaf.id, leaf.parent_id, 0, target.sequence
      from messages target
      join conversations on conversations.id = target.conversation_id
      join messages leaf on leaf.id = conversations.current_leaf_id
      where target.id = ${messageId}
      union all
      select parent.id, parent.parent_id, distance + 1, minimum_sequence
      from branch join messages parent on parent.id = branch.parent_id
      where parent.sequence >= minimum_sequence
    )
    select distance from branch where id = ${messageId}`;
}

/** A subquery of the newest message at or below `messageId`, which is always a leaf. */
export function selectNewestLeafId(messageId: string): SQL {
  return sql`(
    with recursive subtree(id, conversation_id, sequence) as (
      select id, conversation_id, sequence from messages where id = ${messageId}
      union all
      select child.id, child.conversation_id, child.sequence
      from subtree cross join messages child
      on child.conversation_id = subtree.conversation_id and child.parent_id = subtree.id
    )
    select id from subtree order by sequence desc limit 1
  )`;
}
