import type { SiteTool } from '../tool-call';
import { getReportCategory, type ToolCategory } from './tool-action';
import { selectAvailableTools } from './tool-availability';

export interface TaskSuggestion {
  category: ToolCategory;
  label: string;
  /** Ends with a space when the user has to complete it. */
  prompt: string;
}

interface Task extends TaskSuggestion {
  canUseTool: (tool: SiteTool) => boolean;
}

const MAX_SUGGESTION_COUNT = 3;

const TASKS: Task[] = [
  {
    category: 'draft',
    label: 'Draft a post',
    prompt: 'Draft a post about ',
    canUseTool: ({ name }) => name === 'wp_create_post',
  },
  {
    category: 'seo',
    label: 'Check the SEO of my latest post',
    prompt: 'Check the SEO of my latest post',
    canUseTool: ({ name, mutating }) => !mutating && getReportCategory(name) === 'seo',
  },
  {
    category: 'traffic',
    label: 'Show this week’s traffic',
    prompt: 'Show this week’s traffic',
    canUseTool: ({ name, mutating }) => !mutating && getReportCategory(name) === 'traffic',
  },
  {
    category: 'list',
    label: 'List my drafts',
    prompt: 'List my drafts',
    canUseTool: ({ name }) => name === 'wp_get_posts',
  },
];

/** Suggests only tasks for which the site has a tool that can run. */
export function suggestTasks(tools: SiteTool[]): TaskSuggestion[] {
  const availableTools = selectAvailableTools(tools);
  return TASKS.filter((task) => availableTools.some(task.canUseTool)).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}
