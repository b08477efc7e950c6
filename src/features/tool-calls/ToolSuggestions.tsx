import type { ReactNode } from 'react';

import type { Scope } from '@/domain/scope';
import { suggestTasks } from '@/domain/tools/task-suggestions';
import { useCatalog } from '@/runtime/site-hooks';

import { ToolSuggestionsView } from './ToolSuggestionsView';

interface ToolSuggestionsProps {
  scope: Scope;
  onSelect: (prompt: string) => void;
}

export function ToolSuggestions({ scope, onSelect }: ToolSuggestionsProps): ReactNode {
  const tools = useCatalog(scope).data?.tools ?? [];
  return <ToolSuggestionsView onSelect={onSelect} suggestions={suggestTasks(tools)} />;
}
