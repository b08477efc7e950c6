import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { createTint } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

export interface ToolNoticeProps {
  icon: LucideIcon;
  title: string;
  detail: string;
}

export function ToolNotice({ icon, title, detail }: ToolNoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="status"
      style={[styles.notice, { backgroundColor: createTint(colors.warning) }]}
    >
      <View style={styles.icon}>
        <Icon color="warning" icon={icon} size={18} />
      </View>
      <View style={styles.text}>
        <Text color="warning" variant="rowStrong">
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: 10,
    marginTop: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  icon: { paddingTop: 1 },
  text: { flex: 1, gap: spacing.xxs },
});
