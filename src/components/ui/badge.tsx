import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createTint } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';

type BadgeColor = 'accent' | 'success' | 'warning' | 'danger' | 'textPrimary';

interface BadgeProps {
  label: string;
  color: BadgeColor;
  icon?: LucideIcon;
}

export function Badge({ label, color, icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: createTint(colors[color]) }]}>
      {icon && <Icon color={color} icon={icon} size={14} />}
      <Text color={color} style={styles.label} variant="small">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.label,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
