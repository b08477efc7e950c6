import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';

export function StopButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label="Stop" onPress={() => onPress()} style={styles.target}>
      <View style={styles.circle}>
        <View style={styles.square} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { height: sizes.touchTarget, padding: spacing.xs, width: sizes.touchTarget },
  circle: {
    alignItems: 'center',
    backgroundColor: colors.textPrimary,
    borderRadius: radii.pill,
    flex: 1,
    justifyContent: 'center',
  },
  square: { backgroundColor: colors.backgroundPrimary, borderRadius: 3, height: 12, width: 12 },
}));
