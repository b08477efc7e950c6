import type { JsonObject } from '../json';
import type { ToolInvocation } from '../tool-call';
import { readFlag, readObject, readObjects, readText } from './json-values';
import { type PostOperation, readPostOperation } from './post-operation';
import { isDraftStatus, isPublicStatus, readKey } from './post-status';
import { splitIdentifier } from './visible-text';

/** `destructive`: the tool can overwrite data, and what it overwrites is not known. */
export type ToolRisk = 'draft' | 'site' | 'public' | 'settings' | 'destructive' | 'delete';

export const RISK_LABELS: Record<ToolRisk, string> = {
  draft: 'Saves a draft',
  site: 'Changes the site',
  public: 'Visible to the public',
  settings: 'Changes settings',
  destructive: 'May delete or overwrite',
  delete: 'Deletes',
};

interface RiskContext {
  /** The tool's annotation in the site's catalog. */
  isDestructive: boolean;
  /** The status of the affected post; null when it has not been read. */
  currentStatus: string | null;
}

const DELETE_WORD = /^(delete|remove|trash|erase|purge|destroy|uninstall)$/;
const SETTINGS_WORD = /^(option|setting|user|role|plugin|theme|core|redirect|maintenance)s?$/;
const OVERWRITE_WORD = /^(undo|restore|revert|reset)$/;
const PUBLIC_WORD = /^(publish|future|share|menu|widget|template|style|comment)s?$/;

/** Arguments whose value selects what a tool does. */
const ACTION_KEYS = ['action', 'op', 'task', 'status', 'post_status', 'comment_approved'];
/** Arguments that add an action when they are set. */
const ACTION_FLAGS = ['remove', 'share'];

function assessPostRisk(operation: PostOperation, currentStatus: string | null): ToolRisk {
  if (operation.type === 'delete' || operation.status === 'trash') return 'delete';

  const statusBefore = operation.type === 'create' ? 'draft' : currentStatus;
  const statuses = [statusBefore, operation.status ?? statusBefore];
  if (statuses.some((status) => status !== null && isPublicStatus(status))) return 'public';

  // Other post types, such as templates and attachments, can take effect whatever their status.
  const isArticle = ['post', 'page'].includes(readKey(operation.fields.post_type ?? 'post'));
  const staysDraft = statuses.every((status) => status !== null && isDraftStatus(status));
  return isArticle && staysDraft ? 'draft' : 'site';
}

function listActionWords(args: JsonObject): string[] {
  return [args, readObject(args.fields), ...readObjects(args.operations)].flatMap((values) => [
    ...ACTION_KEYS.flatMap((key) => splitIdentifier(readText(values[key])).map(readKey)),
    ...ACTION_FLAGS.filter((flag) => readFlag(values[flag])),
  ]);
}

/** The words of the name and of the arguments that select an action can only raise the risk. */
function assessOtherRisk({ tool, args }: ToolInvocation, isDestructive: boolean): ToolRisk {
  const words = [...splitIdentifier(tool), ...listActionWords(args)];

  if (words.some((word) => DELETE_WORD.test(word))) return 'delete';
  if (words.some((word) => SETTINGS_WORD.test(word))) return 'settings';
  if (isDestructive || words.some((word) => OVERWRITE_WORD.test(word))) return 'destructive';
  return words.some((word) => PUBLIC_WORD.test(word)) ? 'public' : 'site';
}

/** Only a known tool on a post that is known to stay a draft gets the lowest risk, `draft`. */
export function assessRisk(invocation: ToolInvocation, context: RiskContext): ToolRisk {
  const operation = readPostOperation(invocation);
  return operation
    ? assessPostRisk(operation, context.currentStatus)
    : assessOtherRisk(invocation, context.isDestructive);
}
