import { decodeJson, type JsonObject, type JsonValue } from '../json';
import type { ToolCall } from '../tool-call';
import { readObject, readObjects, readText } from './json-values';
import { readPostId, readPostOperation } from './post-operation';

/** A post as a reply's calls last saw it or left it. */
export interface PostReference {
  id: number;
  title: string | null;
  status: string | null;
}

const MAX_LISTED_POST_COUNT = 5;

function readPostRecord(record: JsonObject): PostReference[] {
  const { ID: id, post_title: title, post_status: status } = record;
  if (typeof id !== 'number' || typeof title !== 'string') return [];
  return [{ id, title, status: typeof status === 'string' ? status : null }];
}

/** A result that was cut short is not valid JSON, but its first post's leading fields are whole. */
function readPartialRecord(text: string): JsonObject {
  const match =
    /^\s*(?:\[\s*)?(\{\s*"ID":\s*\d+,\s*"post_title":\s*"(?:[^"\\]|\\.)*"(?:,\s*"post_status":\s*"\w+")?)/.exec(
      text.slice(0, 1000),
    );
  return readObject(match && `${match[1]}}`);
}

function readResultPosts(result: JsonValue): PostReference[] {
  const value = decodeJson(result);
  if (typeof value === 'string') return readPostRecord(readPartialRecord(value));
  const record = readObject(value);
  return [record, readObject(record.post), ...readObjects(record.posts ?? value)].flatMap(
    readPostRecord,
  );
}

function readCreatedPostId(result: JsonValue): number | null {
  const match = /^Post created ID (\d+)/.exec(readText(result));
  return match ? Number(match[1]) : readPostId({ tool: '', args: readObject(result) });
}

function readChangedPost(call: ToolCall, posts: Map<number, PostReference>): PostReference | null {
  const operation = readPostOperation(call);
  if (!operation || call.isUndone) return null;
  const id = operation.type === 'create' ? readCreatedPostId(call.result) : operation.postId;
  if (id === null) return null;

  const knownPost = posts.get(id);
  // A search and replace in the title leaves a title that only the site knows.
  const isTitleUnknown = call.tool === 'wp_alter_post' && call.args.field === 'post_title';
  const keptTitle = isTitleUnknown ? null : (call.subjectTitle ?? knownPost?.title ?? null);
  const status = operation.type === 'delete' ? 'trash' : operation.status;
  return {
    id,
    title: readText(operation.fields.post_title) || keptTitle,
    status: status ?? knownPost?.status ?? null,
  };
}

interface PostTrace {
  posts: Map<number, PostReference>;
  changedIds: Set<number>;
  readIds: Set<number>;
}

function tracePosts(calls: ToolCall[]): PostTrace {
  const posts = new Map<number, PostReference>();
  const changedIds = new Set<number>();
  const readIds = new Set<number>();

  for (const call of calls.filter(({ status }) => status === 'done')) {
    const changedPost = readChangedPost(call, posts);
    if (changedPost) changedIds.add(changedPost.id);
    for (const post of call.mutating ? [changedPost] : readResultPosts(call.result)) {
      if (!post) continue;
      posts.set(post.id, post);
      if (call.tool === 'wp_get_post' || post.id === readPostId(call)) readIds.add(post.id);
    }
  }
  return { posts, changedIds, readIds };
}

/**
 * The posts that a reply is about: those that it changed, or else those that it read, or else the
 * first few that it listed. A deleted post has no page to open, so it is left out.
 */
export function selectResultPosts(calls: ToolCall[]): PostReference[] {
  const { posts, changedIds, readIds } = tracePosts(calls);
  const selectedIds = [changedIds, readIds].find((ids) => ids.size > 0);
  return [...posts.values()]
    .filter((post) => post.status !== 'trash' && (selectedIds?.has(post.id) ?? true))
    .slice(0, selectedIds ? undefined : MAX_LISTED_POST_COUNT);
}

/** The title of the post that each call names, by call id, from the decision or from a read. */
export function findSubjectTitles(calls: ToolCall[]): Map<string, string | null> {
  const titlesByPostId = new Map<number | null, string | null>();
  return new Map(
    calls.map((call) => {
      const resultPosts = call.status === 'done' ? readResultPosts(call.result) : [];
      resultPosts.forEach((post) => titlesByPostId.set(post.id, post.title));
      // Some sites report a read without its arguments.
      const postId = readPostId(call) ?? resultPosts[0]?.id ?? null;
      return [call.id, call.subjectTitle ?? titlesByPostId.get(postId) ?? null];
    }),
  );
}
