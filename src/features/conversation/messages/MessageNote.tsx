import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { typography } from '@/theme/tokens';

/** A quiet line about a message, such as "Stopped". */
export function MessageNote({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  const firstLineHeight = typography.caption.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={styles.note}>
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon color="textSecondary" icon={icon} size={14} />
      </View>
      <Text color="textSecondary" style={styles.text} variant="caption">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 6 },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
