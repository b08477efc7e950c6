import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { Scope } from '@/domain/scope';
import type { ToolCall } from '@/domain/tool-call';

export function ToolCallList({ calls }: { calls: ToolCall[]; scope: Scope }): ReactNode {
  if (calls.length === 0) return null;
  return (
    <Card>
      {calls.map((call) => (
        <ListRow key={call.id} title={call.tool} value={call.status} />
      ))}
    </Card>
  );
}
