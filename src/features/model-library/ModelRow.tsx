import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { FailureCard } from '@/components/ui/failure-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  FAMILY_LABELS,
  formatShortfall,
  getStorageShortfallMb,
  isBelowMinimumRam,
  type LocalModel,
} from '@/domain/local-model';
import type { DownloadProgress } from '@/inference/tracked-download';
import { spacing } from '@/theme/tokens';

import { DownloadStatus } from './DownloadStatus';
import type { ModelActions } from './model-actions';
import { describeCapabilities, describeRequirements } from './model-text';
import { ModelControls } from './ModelControls';
import type { DeviceStatus } from './next-step';

const AVATAR_SIZE = 36;

interface ModelRowProps {
  model: LocalModel;
  progress: DownloadProgress | undefined;
  device: DeviceStatus;
  actions: ModelActions;
}

function Warning({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.warning}>
      <Icon color="warning" icon={TriangleAlert} size={15} />
      <Text color="warning" style={styles.flexible} variant="caption">
        {text}
      </Text>
    </View>
  );
}

function ModelSummary({ model }: { model: LocalModel }): ReactNode {
  return (
    <>
      <Avatar name={FAMILY_LABELS[model.family]} size={AVATAR_SIZE} />
      <View style={styles.flexible}>
        <View style={styles.title}>
          <Text style={styles.name} variant="label">
            {model.name}
          </Text>
          {model.state === 'ready' && <Badge color="success" label="Ready" />}
        </View>
        <Text color="textSecondary" variant="caption">
          {describeRequirements(model)}
        </Text>
        <Text color="textSecondary" variant="caption">
          {describeCapabilities(model)}
        </Text>
      </View>
    </>
  );
}

export function ModelRow({ model, progress, device, actions }: ModelRowProps): ReactNode {
  const { state, failure } = model;
  const needsStorage = state !== 'ready' && state !== 'downloading';
  const shortfallMb = needsStorage ? getStorageShortfallMb(model, device.freeMb) : 0;
  const canDownload = device.isOnline && shortfallMb === 0;
  const hasProgress = state === 'downloading' || state === 'paused';
  const isRamLow = isBelowMinimumRam(model, device.reportedRamMb);

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        {state === 'ready' ? (
          <Touchable
            accessibilityHint="Starts a new chat"
            onPress={() => actions.onStartChat(model)}
            style={styles.summary}
          >
            <ModelSummary model={model} />
          </Touchable>
        ) : (
          <View accessible style={styles.summary}>
            <ModelSummary model={model} />
          </View>
        )}
        <ModelControls actions={actions} canDownload={canDownload} model={model} />
      </View>

      {(hasProgress || shortfallMb > 0 || isRamLow) && (
        <View style={styles.details}>
          {hasProgress && <DownloadStatus model={model} progress={progress} />}
          {shortfallMb > 0 && (
            <Warning text={`Free up ${formatShortfall(shortfallMb)} to download it`} />
          )}
          {isRamLow && <Warning text="Too little memory on this device" />}
        </View>
      )}

      {failure && (
        <View style={styles.failure}>
          <FailureCard failure={failure}>
            <Button
              icon={RotateCw}
              isCompact
              isDisabled={!canDownload}
              label="Retry"
              onPress={() => actions.onDownload(model)}
              variant="elevated"
            />
            {(failure.kind === 'refused' || failure.kind === 'unreachable') && (
              <Button
                isCompact
                label="Change address"
                onPress={actions.onEditAddress}
                variant="elevated"
              />
            )}
          </FailureCard>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingEnd: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.md,
  },
  main: { alignItems: 'center', flexDirection: 'row' },
  summary: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: spacing.md },
  flexible: { flex: 1 },
  title: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  details: { gap: 6, paddingEnd: spacing.xs, paddingStart: AVATAR_SIZE + spacing.md },
  warning: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  failure: { paddingEnd: spacing.xs },
});
