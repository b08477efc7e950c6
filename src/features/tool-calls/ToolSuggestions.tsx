import type { ReactNode } from 'react';

import type { Scope } from '@/domain/scope';

export function ToolSuggestions(_props: {
  scope: Scope;
  onSelect: (prompt: string) => void;
}): ReactNode {
  return null;
}
