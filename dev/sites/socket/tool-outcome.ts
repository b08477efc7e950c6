import type { ToolOutcome } from '@/domain/tool-call';

import type { ToolRun } from '../content/site-tools';

export function toOutcome({ isError, result, change }: ToolRun): Omit<ToolOutcome, 'isPartial'> {
  return {
    status: isError ? 'failed' : 'done',
    result,
    undoRef: change?.revert ? String(change.id) : null,
  };
}
