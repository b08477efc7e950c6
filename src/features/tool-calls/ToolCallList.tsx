import { memo, type ReactNode } from 'react';

import { showSheet } from '@/components/sheet/sheet-queue';
import { Card } from '@/components/ui/card';
import type { Scope } from '@/domain/scope';
import type { ToolCall } from '@/domain/tool-call';
import { findSubjectTitles } from '@/domain/tools/post-results';

import { reopenApproval } from './dismissed-approval';
import { ToolCallRow } from './ToolCallRow';
import { ToolDetailsSheet } from './ToolDetailsSheet';

interface ToolCallListProps {
  calls: ToolCall[];
  scope: Scope;
}

/** One row for each call of a reply. */
export const ToolCallList = memo(function ToolCallList(props: ToolCallListProps): ReactNode {
  const { calls, scope } = props;
  if (calls.length === 0) return null;

  const subjectTitles = findSubjectTitles(calls);
  const reviewableCall = calls.find((call) => call.status === 'awaiting');
  return (
    <Card>
      {calls.map((call) => {
        const subjectTitle = subjectTitles.get(call.id) ?? null;
        const showDetails = (): void =>
          void showSheet(() => (
            <ToolDetailsSheet initialCall={call} scope={scope} subjectTitle={subjectTitle} />
          ));
        return (
          <ToolCallRow
            call={call}
            isReviewable={call === reviewableCall}
            key={call.id}
            onPress={call === reviewableCall ? reopenApproval : showDetails}
            subjectTitle={subjectTitle}
          />
        );
      })}
    </Card>
  );
});
