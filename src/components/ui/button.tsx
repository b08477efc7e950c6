import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { radii, sizes, spacing, SPRING } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'textPrimary', foreground: 'backgroundPrimary' },
  secondary: { background: 'backgroundControl', foreground: 'textPrimary' },
  /** For a button on a tinted card. */
  elevated: { background: 'backgroundElevated', foreground: 'textPrimary' },
  destructive: { background: 'danger', foreground: 'textOnAccent' },
  plain: { background: null, foreground: 'textPrimary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[style, scaleStyle]}>
      <Touchable
        aria-busy={isBusy}
        aria-label={label}
        isDisabled={isDisabled || isBusy}
        onPress={() => onPress()}
        onPressIn={() => scale.set(withSpring(0.97, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        style={[
          styles.button,
          isCompact && styles.compact,
          background && { backgroundColor: colors[background] },
          variant === 'elevated' && {
            borderColor: colors.iconDisabled,
            borderWidth: StyleSheet.hairlineWidth,
          },
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} size="small" />}
        {icon && !isBusy && <Icon color={foreground} icon={icon} size={isCompact ? 16 : 20} />}
        <Text
          color={foreground}
          isCentered
          style={styles.label}
          variant={isCompact ? 'rowStrong' : 'label'}
        >
          {label}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
