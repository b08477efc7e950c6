import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { BYTES_PER_MB, type LocalModel } from '@/domain/local-model';
import type { DownloadProgress } from '@/inference/tracked-download';
import { spacing } from '@/theme/tokens';

import { describeProgress, describeTimeLeft } from './model-text';

interface DownloadStatusProps {
  model: LocalModel;
  progress: DownloadProgress | undefined;
}

function describeActivity({ model, progress }: DownloadStatusProps): string {
  if (model.state === 'paused') return 'Paused';
  if (!progress) return 'Connecting…';
  return progress.secondsLeft === null ? 'Downloading…' : describeTimeLeft(progress.secondsLeft);
}

export function DownloadStatus({ model, progress }: DownloadStatusProps): ReactNode {
  const fraction = progress ? progress.receivedByteCount / progress.totalByteCount : model.progress;
  const sizeMb = progress ? progress.totalByteCount / BYTES_PER_MB : model.sizeMb;
  return (
    <View style={styles.status}>
      <ProgressBar fraction={fraction} label={`${model.name} download`} />
      <View style={styles.captions}>
        <Text color="textSecondary" style={styles.figures} variant="caption">
          {describeProgress(fraction, sizeMb)}
        </Text>
        <Text color="textSecondary" style={styles.figures} variant="caption">
          {describeActivity({ model, progress })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 6 },
  captions: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  figures: { fontVariant: ['tabular-nums'] },
});
