import Globe from 'lucide-react-native/icons/globe';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useMemo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FailureCard } from '@/components/ui/failure-card';
import type { ToolCall } from '@/domain/tool-call';
import { describeAction } from '@/domain/tools/tool-action';
import { assessRisk, RISK_LABELS, type ToolRisk } from '@/domain/tools/tool-risk';
import { createJsonRows } from '@/features/tool-calls/JsonRows';
import { TOOL_ICONS } from '@/features/tool-calls/tool-icons';
import { ToolNotice } from '@/features/tool-calls/ToolNotice';
import { type SheetBadge, ToolSheetLayout } from '@/features/tool-calls/ToolSheetLayout';

import { listApprovalNotices } from './approval-notices';
import type { ApprovalDecision } from './use-approval-decision';
import { useComparisonRows } from './use-comparison-rows';

export interface ApprovalViewProps extends ApprovalDecision {
  call: ToolCall;
  siteAddress: string;
  /** The tool's annotation in the site's catalog. */
  isDestructive: boolean;
}

const RISK_APPEARANCES: Record<ToolRisk, Omit<SheetBadge, 'label'>> = {
  draft: { color: 'success', icon: TOOL_ICONS.draft },
  site: { color: 'warning', icon: Globe },
  public: { color: 'warning', icon: TriangleAlert },
  settings: { color: 'warning', icon: TOOL_ICONS.settings },
  destructive: { color: 'danger', icon: TriangleAlert },
  delete: { color: 'danger', icon: TOOL_ICONS.delete },
};

export function ApprovalView(props: ApprovalViewProps): ReactNode {
  const { call, snapshot, revision, isDestructive, failure } = props;
  const risk = assessRisk(call, { isDestructive, currentStatus: snapshot?.post?.status ?? null });
  const title = `${describeAction(call, snapshot?.post ?? {}).imperative}?`;
  const notices = listApprovalNotices(call, snapshot, revision > 0);
  const comparisonRows = useComparisonRows(call, snapshot);
  // React Compiler leaves this call uncached, and every button state would format 200 KB again.
  const argumentRows = useMemo(
    () => createJsonRows({ name: 'arguments', title: call.tool, value: call.args }),
    [call],
  );

  const announcement =
    snapshot &&
    [
      `Approval needed. ${title} ${RISK_LABELS[risk]}`,
      ...notices.map((notice) => notice.title),
    ].join('. ');
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  const footer = (
    <>
      {failure && <FailureCard failure={failure} />}
      <View style={styles.buttons}>
        <Button
          isDisabled={!props.canReject}
          label="Reject"
          onPress={props.onReject}
          style={styles.button}
          variant="secondary"
        />
        <Button
          isBusy={props.isApproving}
          isDisabled={!props.canApprove}
          label="Approve"
          onPress={props.onApprove}
          style={styles.button}
          variant={risk === 'delete' ? 'destructive' : 'primary'}
        />
      </View>
    </>
  );

  return (
    <ToolSheetLayout
      badge={{ label: RISK_LABELS[risk], ...RISK_APPEARANCES[risk] }}
      footer={footer}
      rows={[
        ...notices.map((notice) => <ToolNotice key={notice.title} {...notice} />),
        ...comparisonRows,
        ...argumentRows,
      ]}
      scrollResetKey={revision}
      subtitle={`On ${props.siteAddress}.${call.isRepeat ? '' : ' Nothing has changed yet.'}`}
      title={title}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
