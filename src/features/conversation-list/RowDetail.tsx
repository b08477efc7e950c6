import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';

/** A model, folder or scope below a conversation's title. */
export function RowDetail({ icon, label }: { icon?: LucideIcon; label: string }): ReactNode {
  return (
    <View style={styles.detail}>
      {icon && <Icon color="textSecondary" icon={icon} size={13} />}
      <Text color="textSecondary" numberOfLines={1} style={styles.label} variant="caption">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.xs },
  label: { flexShrink: 1 },
});
