import type { ToolRequest } from '../tool-call';
import { readText } from './json-values';
import { type PostOperation, readPostId, readPostOperation } from './post-operation';
import { isDraftStatus, readKey } from './post-status';
import { formatInlineText, splitIdentifier } from './visible-text';

export type ToolCategory =
  | 'read'
  | 'list'
  | 'seo'
  | 'traffic'
  | 'draft'
  | 'edit'
  | 'publish'
  | 'delete'
  | 'settings'
  | 'other';

/** A call in plain words, such as "Publish “Winter menu”", in the three forms that it needs. */
export interface ToolAction {
  category: ToolCategory;
  imperative: string;
  progressive: string;
  past: string;
}

/** What is known about the post that a call names. */
export interface PostContext {
  title?: string | null;
  status?: string | null;
}

type DescribedCall = Omit<ToolRequest, 'callId'>;

const VERBS = {
  analyse: ['Analyse', 'Analysing', 'Analysed'],
  change: ['Change', 'Changing', 'Changed'],
  count: ['Count', 'Counting', 'Counted'],
  create: ['Create', 'Creating', 'Created'],
  delete: ['Delete', 'Deleting', 'Deleted'],
  fetch: ['Fetch', 'Fetching', 'Fetched'],
  list: ['List', 'Listing', 'Listed'],
  move: ['Move', 'Moving', 'Moved'],
  publish: ['Publish', 'Publishing', 'Published'],
  read: ['Read', 'Reading', 'Read'],
  run: ['Run', 'Running', 'Ran'],
  save: ['Save', 'Saving', 'Saved'],
  schedule: ['Schedule', 'Scheduling', 'Scheduled'],
  search: ['Search for', 'Searching for', 'Searched for'],
  unpublish: ['Unpublish', 'Unpublishing', 'Unpublished'],
  update: ['Update', 'Updating', 'Updated'],
} as const;

type Verb = keyof typeof VERBS;

/** The verbs that start a tool's name. A mutating tool is never described with a reading verb. */
const READING_VERBS = new Map<string, [Verb, ToolCategory]>([
  ['get', ['read', 'read']],
  ['list', ['list', 'list']],
  ['count', ['count', 'list']],
]);
const MUTATING_VERBS = new Map<string, [Verb, ToolCategory]>([
  ['create', ['create', 'edit']],
  ['update', ['update', 'edit']],
  ['edit', ['update', 'edit']],
  ['save', ['save', 'edit']],
  ['delete', ['delete', 'delete']],
]);

const SETTING_NAMES = new Map([
  ['blogname', 'the site title'],
  ['blogdescription', 'the tagline'],
  ['admin_email', 'the admin email address'],
  ['blog_public', 'search engine visibility'],
]);

function createAction(category: ToolCategory, verb: Verb, object: string): ToolAction {
  const [imperative, progressive, past] = VERBS[verb];
  return {
    category,
    imperative: `${imperative} ${object}`,
    progressive: `${progressive} ${object}`,
    past: `${past} ${object}`,
  };
}

function quoteText(text: string): string {
  return `“${formatInlineText(text)}”`;
}

function formatPostName(title: string | null | undefined, postId: number | null): string {
  if (title?.trim()) return quoteText(title);
  return postId === null ? 'a post' : `post ${postId}`;
}

function describePostOperation(operation: PostOperation, post: PostContext): ToolAction {
  const { type, postId, status, fields } = operation;
  const name = formatPostName(type === 'create' ? readText(fields.post_title) : post.title, postId);
  const newStatus = type !== 'create' && status === post.status ? null : status;

  if (type === 'delete') return createAction('delete', 'delete', `${name} permanently`);
  if (type === 'trash') return createAction('delete', 'move', `${name} to the trash`);
  if (newStatus === 'publish') return createAction('publish', 'publish', name);
  if (newStatus === 'future') return createAction('publish', 'schedule', name);

  const becomesDraft = newStatus !== null && isDraftStatus(newStatus);
  if (type === 'create' && becomesDraft) return createAction('draft', 'save', `${name} as a draft`);
  if (type === 'create') return createAction('edit', 'create', name);
  const isUnpublished = post.status === 'publish' && (becomesDraft || newStatus === 'private');
  return createAction('edit', isUnpublished ? 'unpublish' : 'update', name);
}

/** Recognises tools from any plugin by the words in their names. */
export function getReportCategory(tool: string): 'seo' | 'traffic' | null {
  const words = splitIdentifier(tool);
  if (tool === 'wp_get_rendered' || words.includes('seo')) return 'seo';
  const isTraffic = words.some((word) => /^(traffic|analytics|visits|visitors|views)$/.test(word));
  return isTraffic ? 'traffic' : null;
}

function describeKnownRead(call: DescribedCall, post: PostContext): ToolAction | null {
  if (call.tool === 'wp_get_post' || call.tool === 'wp_get_post_snapshot') {
    return createAction('read', 'read', formatPostName(post.title, readPostId(call)));
  }
  if (call.tool === 'wp_get_posts') {
    const searchText = readText(call.args.search);
    if (searchText) return createAction('list', 'search', quoteText(searchText));
    const listsDrafts = readKey(call.args.post_status) === 'draft';
    return createAction('list', 'list', listsDrafts ? 'drafts' : 'posts');
  }
  const category = getReportCategory(call.tool);
  if (category === 'seo') return createAction(category, 'analyse', 'SEO');
  return category && createAction(category, 'fetch', 'traffic');
}

function describeByName({ tool, mutating }: DescribedCall): ToolAction {
  const [firstWord = '', ...objectWords] = splitIdentifier(tool.replace(/^(wp|mwai|mcp)_/, ''));
  const [verb, category] = (mutating ? MUTATING_VERBS : READING_VERBS).get(firstWord) ?? [];
  if (!verb || !category || objectWords.length === 0) {
    return createAction('other', 'run', quoteText(tool));
  }
  return createAction(category, verb, formatInlineText(objectWords.join(' ')));
}

export function describeAction(call: DescribedCall, post: PostContext = {}): ToolAction {
  const operation = readPostOperation(call);
  if (operation) return describePostOperation(operation, post);
  if (call.tool === 'wp_update_option') {
    const key = readText(call.args.key);
    const settingName = SETTING_NAMES.get(key) ?? `the setting ${quoteText(key)}`;
    return createAction('settings', 'change', settingName);
  }
  return (call.mutating ? null : describeKnownRead(call, post)) ?? describeByName(call);
}
