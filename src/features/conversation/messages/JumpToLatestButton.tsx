import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';

export function JumpToLatestButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label="Jump to latest" onPress={onPress} style={styles.target}>
      <View style={styles.circle}>
        <Icon icon={ArrowDown} size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { height: sizes.touchTarget, padding: spacing.xs, width: sizes.touchTarget },
  circle: {
    alignItems: 'center',
    backgroundColor: colors.backgroundElevated,
    borderColor: colors.separator,
    borderRadius: radii.pill,
    borderWidth: 1,
    boxShadow: [{ offsetX: 0, offsetY: 2, blurRadius: 8, color: colors.separator }],
    flex: 1,
    justifyContent: 'center',
  },
}));
