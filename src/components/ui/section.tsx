import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from './text';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text color="textSecondary" role="heading" variant="captionStrong">
          {title}
        </Text>
      )}
      {children}
      {footer !== undefined && (
        <Text color="textSecondary" variant="caption">
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
