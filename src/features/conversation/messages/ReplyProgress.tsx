import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { createStylesHook } from '@/theme/theme';
import { radii, spacing, typography } from '@/theme/tokens';

const PULSE_DURATION_MS = 700;

interface ReplyProgressProps {
  status: string | null;
  /** From 0 to 1 while photos upload. */
  uploadProgress: number | null;
}

/** Shown while a reply has nothing else to show, or reports a status. */
export function ReplyProgress({ status, uploadProgress }: ReplyProgressProps): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(0.7);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <View style={styles.progress}>
      <View
        accessible
        aria-label={status ?? 'Waiting for the reply'}
        role="status"
        style={styles.row}
      >
        <Animated.View style={[styles.dot, pulseStyle]} />
        {status !== null && (
          <Text color="textSecondary" style={styles.status}>
            {status}
          </Text>
        )}
      </View>
      {uploadProgress !== null && (
        <View style={styles.upload}>
          <ProgressBar fraction={uploadProgress} label="Upload progress" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  progress: { gap: spacing.sm },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: typography.message.lineHeight,
  },
  dot: { backgroundColor: colors.accent, borderRadius: radii.pill, height: 13, width: 13 },
  status: { flexShrink: 1 },
  upload: { maxWidth: 220 },
}));
