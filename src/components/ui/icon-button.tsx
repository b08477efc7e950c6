import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { radii, sizes } from '@/theme/tokens';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  /** Draws a circle of this colour behind the icon. */
  fill?: ColorName;
  fillSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  iconSize = 20,
  fill,
  fillSize = 36,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          fill && { backgroundColor: colors[fill], height: fillSize, width: fillSize },
        ]}
      >
        <Icon color={color} icon={icon} size={iconSize} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  circle: { alignItems: 'center', borderRadius: radii.pill, justifyContent: 'center' },
});
