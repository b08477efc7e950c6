import type { JsonObject } from '../json';
import type { Post } from '../post';
import type { ToolInvocation } from '../tool-call';
import { extractBlockText, extractMarkupText, removeStructuralMarkup } from './block-text';
import { readFlag, readObject, readObjects, readText } from './json-values';
import { type PostOperation, readPostOperation } from './post-operation';
import { formatStatus, readKey } from './post-status';
import { formatIdentifier, formatInlineText } from './visible-text';

export interface FieldChange {
  label: string;
  /** Null for a new post, and for a field whose current value the site does not report. */
  before: string | null;
  after: string;
  /** Prose is shown as a word diff. */
  isProse: boolean;
}

export interface PostComparison {
  changes: FieldChange[];
  /** What the comparison cannot show, in the user's words. */
  note: string | null;
}

const POST_FIELDS = new Map<string, [label: string, key: 'title' | 'slug' | 'excerpt' | 'content']>(
  [
    ['post_title', ['Title', 'title']],
    ['post_name', ['Slug', 'slug']],
    ['post_excerpt', ['Excerpt', 'excerpt']],
    ['post_content', ['Content', 'content']],
  ],
);

const NO_PREVIEW_NOTE =
  'Your site works out the result when it runs this, so only the arguments show all of it.';

function compareField(name: string, after: string, post: Post | null): FieldChange {
  const [label, key] = POST_FIELDS.get(name) ?? [formatIdentifier(name.replace(/^post_/, ''))];
  const isProse = key === 'content' || key === 'excerpt';
  return { label, before: post && key ? post[key] : null, after, isProse };
}

function listNewValues(values: JsonObject, labelPrefix: string): FieldChange[] {
  return Object.entries(values).map(([name, value]) => ({
    label: `${labelPrefix} ${formatInlineText(name)}`,
    before: null,
    after: readText(value),
    isProse: false,
  }));
}

function compareFields(
  operation: PostOperation,
  args: JsonObject,
  post: Post | null,
): FieldChange[] {
  const status = operation.type === 'delete' ? 'Deleted permanently' : operation.status;
  const before = post && formatStatus(post.status);
  return [
    ...(status ? [{ label: 'Status', before, after: formatStatus(status), isProse: false }] : []),
    ...Object.entries(operation.fields).map(([name, value]) =>
      compareField(name, readText(value), post),
    ),
    ...listNewValues(readObject(args.meta_input), 'Field'),
  ];
}

function compareReplacement(args: JsonObject, post: Post): PostComparison {
  const { search, replace } = args;
  const name = readKey(args.field);
  const { before, ...change } = compareField(name, '', post);
  // PHP's regular expressions differ from JavaScript's, so a preview of one could be wrong.
  const isLiteral = !readFlag(args.regex) && typeof search === 'string' && search !== '';
  if (!isLiteral || typeof replace !== 'string' || before === null) {
    return { changes: [], note: NO_PREVIEW_NOTE };
  }
  return {
    changes: [{ ...change, before, after: before.split(search).join(replace) }],
    note: null,
  };
}

function compareBlockText(args: JsonObject, post: Post): PostComparison {
  const before = extractMarkupText(post.content);
  const after = [
    args.mode === 'append' ? before : '',
    extractBlockText(args.blocks),
    args.mode === 'prepend' ? before : '',
  ]
    .join('\n')
    .trim();
  return {
    changes: [{ label: 'Content', before, after, isProse: true }],
    note: 'Only the text is compared. Links, images and layout are in the arguments.',
  };
}

function compareBlockEdits(args: JsonObject): PostComparison {
  const changes = readObjects(args.operations)
    .filter((edit) => edit.op === 'update' && typeof edit.search === 'string')
    .map((edit) => ({
      label: `Block ${formatInlineText(readText(edit.path))}`,
      before: readText(edit.search),
      after: readText(edit.replace),
      isProse: true,
    }));
  return { changes, note: NO_PREVIEW_NOTE };
}

function listChanges(invocation: ToolInvocation, post: Post | null): PostComparison {
  const { tool, args } = invocation;
  const operation = readPostOperation(invocation);
  if (!operation) return { changes: [], note: null };

  switch (tool) {
    case 'wp_create_post':
    case 'wp_update_post':
      return { changes: compareFields(operation, args, post), note: null };
    case 'wp_delete_post':
      return { changes: compareFields(operation, {}, post), note: null };
    case 'wp_update_seo':
      return { changes: listNewValues(readObject(args.fields), 'SEO'), note: null };
    case 'wp_edit_blocks':
      return compareBlockEdits(args);
  }
  if (post && tool === 'wp_alter_post') return compareReplacement(args, post);
  if (post && tool === 'wp_write_blocks') return compareBlockText(args, post);
  return { changes: [], note: post && NO_PREVIEW_NOTE };
}

/** Keeps the markup when it is all that differs. */
function simplifyProse(change: FieldChange): FieldChange {
  if (!change.isProse) return change;
  const before = change.before && removeStructuralMarkup(change.before);
  const after = removeStructuralMarkup(change.after);
  return before === after ? change : { ...change, before, after };
}

/** The fields that a call changes, short ones first. `post` is null when it is new or unread. */
export function comparePost(invocation: ToolInvocation, post: Post | null): PostComparison {
  const { changes, note } = listChanges(invocation, post);
  const effectiveChanges = changes
    .filter(({ before, after }) => before !== after)
    .map(simplifyProse)
    .sort((first, second) => Number(first.isProse) - Number(second.isProse));
  const hasNoEffect = changes.length > 0 && effectiveChanges.length === 0;
  return {
    changes: effectiveChanges,
    note: note ?? (hasNoEffect ? 'This leaves the post as it is now.' : null),
  };
}
