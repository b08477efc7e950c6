import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';

interface SheetLayoutProps {
  title?: string;
  subtitle?: string;
  /** Stays above the scrolling body, such as a search field. */
  header?: ReactNode;
  /** Stays below the scrolling body, so that its buttons are always in reach. */
  footer?: ReactNode;
  /** Set for a body of `ListRow`s, which bring their own side padding. */
  isList?: boolean;
  children?: ReactNode;
}

export function SheetLayout(props: SheetLayoutProps): ReactNode {
  const { title, subtitle, header, footer, isList = false, children } = props;
  return (
    <View style={styles.sheet}>
      {title !== undefined && (
        <View style={styles.heading}>
          <Text numberOfLines={3} role="heading" variant="heading">
            {title}
          </Text>
          {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
        </View>
      )}
      {!!header && <View style={styles.padded}>{header}</View>}
      {!!children && (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={isList ? styles.list : styles.padded}
          keyboardShouldPersistTaps="handled"
          nestedScrollEnabled
          style={styles.body}
        >
          {children}
        </ScrollView>
      )}
      {!!footer && <View style={[styles.padded, styles.footer]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, gap: spacing.md, paddingBottom: spacing.lg, paddingTop: spacing.md },
  heading: { gap: spacing.xs, paddingHorizontal: 20 },
  padded: { gap: spacing.md, paddingHorizontal: 20 },
  list: { paddingHorizontal: spacing.xs },
  body: { flexGrow: 0 },
  footer: { gap: spacing.sm, paddingTop: spacing.xs },
});
