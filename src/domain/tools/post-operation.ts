import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';

import type { JsonObject, JsonValue } from '../json';
import type { ToolInvocation } from '../tool-call';
import { readFlag, readObject, readText } from './json-values';
import { readKey, readStatus } from './post-status';

/** What a call does to one post, whichever of the accepted argument forms it uses. */
export interface PostOperation {
  type: 'create' | 'update' | 'trash' | 'delete';
  /** Null for a new post, and when the arguments hold no usable id. */
  postId: number | null;
  /** The status that the call sets; null when it keeps the current one. */
  status: string | null;
  /** The other fields that the call sets, by their WordPress names. */
  fields: JsonObject;
}

const CREATE_FIELDS = ['post_title', 'post_content', 'post_excerpt', 'post_name', 'post_type'];

/** The fields that `wp_update_post` also reads from the top level of its arguments. */
const TOP_LEVEL_FIELDS = [
  ...CREATE_FIELDS,
  'post_status',
  'post_category',
  'post_author',
  'post_parent',
  'post_date',
  'menu_order',
  'comment_status',
  'ping_status',
  'page_template',
];

/** Tools that change an existing post, and leave its status as it is. */
const EDITING_TOOLS = [
  'wp_alter_post',
  'wp_write_blocks',
  'wp_edit_blocks',
  'wp_insert_block_pattern',
  'wp_update_post_meta',
  'wp_set_featured_image',
];

function pickFields(args: JsonObject, names: string[]): JsonObject {
  return Object.fromEntries(Object.entries(args).filter(([name]) => names.includes(name)));
}

/** The site takes the first of three aliases that is set, and reads its leading number. */
export function readPostId({ tool, args }: ToolInvocation): number | null {
  const aliases =
    tool === 'wp_set_featured_image' ? ['post_id', 'ID', 'id'] : ['ID', 'post_id', 'id'];
  const value = aliases.map((alias) => args[alias] ?? '').find((candidate) => candidate !== '');
  if (typeof value !== 'number' && typeof value !== 'string') return null;
  const postId = Math.trunc(parseFloat(String(value)));
  return Number.isSafeInteger(postId) && postId > 0 ? postId : null;
}

/** WordPress publishes a `future` post at once, unless `schedule_for` gives it a later date. */
function resolveSchedule(status: string, scheduledDate?: JsonValue): string {
  return status === 'future' && !isFuture(parseISO(readText(scheduledDate))) ? 'publish' : status;
}

/** An update loses its tags and percent-encoded octets first, so `<b>trash</b>` is `trash`. */
function readUpdatedStatus(value: JsonValue): string {
  return readKey(readText(value).replace(/<[^>]*>|%[\da-f]{2}/gi, '')) || readStatus(value);
}

/** `fields` wins over the top level, `schedule_for` over both, and an id in `fields` is ignored. */
function readUpdate(args: JsonObject, postId: number | null): PostOperation {
  const mergedFields: JsonObject = {
    ...pickFields(args, TOP_LEVEL_FIELDS),
    ...readObject(args.fields),
    ...(readFlag(args.schedule_for) && {
      post_status: 'future',
      post_date: args.schedule_for ?? null,
    }),
  };
  const { ID: _ignoredId, post_status: rawStatus, ...fields } = mergedFields;
  const status =
    rawStatus === undefined
      ? null
      : resolveSchedule(readUpdatedStatus(rawStatus), args.schedule_for);
  return { type: status === 'trash' ? 'trash' : 'update', postId, status, fields };
}

/** Returns null for a tool that is not known to write to exactly one post. */
export function readPostOperation(invocation: ToolInvocation): PostOperation | null {
  const { tool, args } = invocation;
  const postId = readPostId(invocation);

  if (tool === 'wp_create_post') {
    const fields = pickFields(args, CREATE_FIELDS);
    const status = resolveSchedule(readStatus(args.post_status));
    return { type: 'create', postId: null, status, fields };
  }
  if (tool === 'wp_update_post') return readUpdate(args, postId);
  if (tool === 'wp_delete_post') {
    return readFlag(args.force)
      ? { type: 'delete', postId, status: null, fields: {} }
      : { type: 'trash', postId, status: 'trash', fields: {} };
  }
  // With `term_id`, the SEO tool changes a category or tag and ignores the post id.
  const isPostSeoUpdate = tool === 'wp_update_seo' && !readFlag(args.term_id);
  if (isPostSeoUpdate || EDITING_TOOLS.includes(tool)) {
    return { type: 'update', postId, status: null, fields: {} };
  }
  return null;
}
