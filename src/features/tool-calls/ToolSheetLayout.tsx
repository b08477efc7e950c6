import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';

export type SheetBadge = ComponentProps<typeof Badge>;

interface ToolSheetLayoutProps {
  badge: SheetBadge;
  title: string;
  subtitle: string | null;
  /** Each has a `key`. Only those near the viewport are mounted, so their number is not limited. */
  rows: ReactElement[];
  /** Stays below the scrolling rows, so that its buttons are always in reach. */
  footer?: ReactNode;
  /** A new value returns the rows to their start. */
  scrollResetKey?: number;
}

const SIDE_PADDING = 20;

export function ToolSheetLayout(props: ToolSheetLayoutProps): ReactNode {
  const { badge, title, subtitle, rows, footer, scrollResetKey } = props;
  const heading = (
    <View style={styles.heading}>
      <View style={styles.badge}>
        <Badge {...badge} />
      </View>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {subtitle !== null && (
        <Text color="textSecondary" variant="caption">
          {subtitle}
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.sheet}>
      <FlatList
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        data={rows}
        initialNumToRender={12}
        key={scrollResetKey}
        ListHeaderComponent={heading}
        nestedScrollEnabled
        renderItem={({ item }) => item}
        style={styles.list}
        testID="tool-sheet-body"
        windowSize={9}
      />
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, gap: spacing.md, paddingBottom: spacing.lg, paddingTop: spacing.md },
  list: { flexGrow: 0 },
  content: { paddingHorizontal: SIDE_PADDING },
  heading: { gap: spacing.xs },
  badge: { flexDirection: 'row', paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: SIDE_PADDING, paddingTop: spacing.xs },
});
