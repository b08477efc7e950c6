import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createTint } from '@/theme/colors';
import { createStylesHook } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style' | 'role'> {
  /** Without one, pass `aria-label`. */
  label?: string;
  icon?: LucideIcon;
  role?: 'button' | 'switch' | 'radio';
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  role = 'button',
  isSelected = false,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={label}
      role={role}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon color={color} icon={icon} size={15} />}
        {label !== undefined && (
          <Text color={color} numberOfLines={1} style={styles.label} variant="captionStrong">
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pill: {
    alignItems: 'center',
    borderColor: colors.separator,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 32,
    paddingHorizontal: spacing.md,
  },
  selected: { backgroundColor: createTint(colors.accent), borderColor: 'transparent' },
  label: { flexShrink: 1, maxWidth: 200 },
}));
