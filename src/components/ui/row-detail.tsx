import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';

interface RowDetailProps {
  icon?: LucideIcon;
  label: string;
  /** Set on the first of two details, so that a long second one is truncated before it. */
  hasPriority?: boolean;
}

/** A model, folder or scope below a conversation's title. */
export function RowDetail({ icon, label, hasPriority = false }: RowDetailProps): ReactNode {
  return (
    <View style={[styles.detail, hasPriority && styles.priority]}>
      {icon && <Icon color="textSecondary" icon={icon} size={13} />}
      <Text color="textSecondary" numberOfLines={1} style={styles.label} variant="caption">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.xs },
  priority: { flexShrink: 0, maxWidth: '60%' },
  label: { flexShrink: 1 },
});
