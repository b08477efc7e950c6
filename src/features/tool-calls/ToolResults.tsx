import type { ReactNode } from 'react';

import type { Scope } from '@/domain/scope';
import type { ToolCall } from '@/domain/tool-call';

export function ToolResults(_props: { calls: ToolCall[]; scope: Scope }): ReactNode {
  return null;
}
