import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { FailureCard } from '@/components/ui/failure-card';
import type { Failure } from '@/domain/failure';

import type { MessageAction } from './message-action';

interface ReplyFailureProps {
  failure: Failure;
  /** The ready on-device model that could answer instead. */
  offlineModelName: string | null;
  onAction: (action: MessageAction) => void;
}

export function ReplyFailure(props: ReplyFailureProps): ReactNode {
  const { failure, offlineModelName, onAction } = props;
  const needsRescan = failure.kind === 'credentialRejected';
  const isSiteOutOfReach = failure.kind === 'offline' || failure.kind === 'unreachable';
  return (
    <FailureCard failure={failure}>
      {needsRescan && (
        <Button
          icon={ScanLine}
          isCompact
          label="Scan again"
          onPress={() => onAction('rescanSite')}
        />
      )}
      <Button
        icon={RefreshCw}
        isCompact
        label="Retry"
        onPress={() => onAction('regenerate')}
        variant={needsRescan ? 'elevated' : 'primary'}
      />
      {failure.kind === 'model' && (
        <Button
          isCompact
          label="Use another model"
          onPress={() => onAction('regenerateWithAnotherModel')}
          variant="elevated"
        />
      )}
      {isSiteOutOfReach && offlineModelName !== null && (
        <Button
          isCompact
          label={`Use ${offlineModelName}`}
          onPress={() => onAction('answerOnDevice')}
          style={styles.modelButton}
          variant="elevated"
        />
      )}
    </FailureCard>
  );
}

const styles = StyleSheet.create({ modelButton: { flexShrink: 1 } });
