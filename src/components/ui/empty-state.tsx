import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Avatar } from './avatar';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Avatar icon={icon} size={52} />
      <View style={styles.text}>
        <Text isCentered role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {description}
        </Text>
      </View>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  text: { gap: 6, maxWidth: 320 },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
