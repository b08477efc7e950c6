import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { Failure } from '@/domain/failure';
import { decodeJson } from '@/domain/json';
import type { ToolCall } from '@/domain/tool-call';
import { describeAction } from '@/domain/tools/tool-action';
import { describeCallState } from '@/domain/tools/tool-call-state';

import { createJsonRows } from './JsonRows';
import { PHASE_APPEARANCES } from './phase-appearance';
import { ToolNotice } from './ToolNotice';
import { ToolSheetLayout } from './ToolSheetLayout';

/** The search for the outcome of an approved call that the site never answered. */
export interface OutcomeCheck {
  isChecking: boolean;
  isInconclusive: boolean;
  failure: Failure | null;
  onCheck: () => void;
  onOpenSite: () => void;
}

interface ToolDetailsViewProps {
  call: ToolCall;
  subjectTitle: string | null;
  outcomeCheck: OutcomeCheck | null;
}

const NO_RECORD_NOTICE = {
  title: 'The site has no record of it yet',
  detail:
    'It may still be running, or it may never have arrived. Quoin won’t resend it, so look at your site before you ask again.',
};

function OutcomeCheckButtons(check: OutcomeCheck): ReactNode {
  return (
    <>
      <Button isBusy={check.isChecking} label="Check the site" onPress={check.onCheck} />
      {check.isInconclusive && (
        <Button label="Open WordPress" onPress={check.onOpenSite} variant="secondary" />
      )}
    </>
  );
}

export function ToolDetailsView({
  call,
  subjectTitle,
  outcomeCheck,
}: ToolDetailsViewProps): ReactNode {
  const state = describeCallState(call, describeAction(call, { title: subjectTitle }));
  const { color, icon } = PHASE_APPEARANCES[state.phase];
  const hasResult = call.status === 'done' || call.result !== null;

  const notice = outcomeCheck?.isInconclusive ? NO_RECORD_NOTICE : outcomeCheck?.failure;
  const noticeRows = notice
    ? [
        <ToolNotice
          detail={notice.detail}
          icon={CircleQuestionMark}
          key="notice"
          title={notice.title}
        />,
      ]
    : [];
  // Some sites never report a read's arguments, and `{}` would claim that it had none.
  const hasArguments = call.mutating || Object.keys(call.args).length > 0;
  const value = hasArguments ? call.args : 'No arguments were reported.';
  const argumentRows = createJsonRows({ name: 'arguments', title: call.tool, value });
  const resultRows = hasResult
    ? createJsonRows({
        name: 'result',
        title: call.isPartial ? 'Partial result' : 'Result',
        value: decodeJson(call.result),
      })
    : [];

  return (
    <ToolSheetLayout
      badge={{
        label: state.statusLabel,
        color: color === 'textSecondary' ? 'textPrimary' : color,
        icon,
      }}
      footer={outcomeCheck && <OutcomeCheckButtons {...outcomeCheck} />}
      rows={[...noticeRows, ...argumentRows, ...resultRows]}
      scrollResetKey={noticeRows.length}
      subtitle={state.note}
      title={state.title}
    />
  );
}
