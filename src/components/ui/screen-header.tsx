import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { IconButton } from './icon-button';
import { Text } from './text';

export function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  return <IconButton icon={ChevronLeft} iconSize={24} label="Back" onPress={onPress} />;
}

interface ScreenHeaderProps {
  /** A string, or a custom centre such as the chat's title and model. */
  title: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bar of a pushed screen. */
export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.center}>
        {typeof title === 'string' ? (
          <Text numberOfLines={1} role="heading" variant="header">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

interface LargeTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The heading of a tab, as the first child of its `ScreenScrollView`. */
export function LargeTitle({ title, subtitle, trailing }: LargeTitleProps): ReactNode {
  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" style={styles.title} variant="title">
          {title}
        </Text>
        <View style={styles.titleAction}>{trailing}</View>
      </View>
      {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', minHeight: 56, paddingHorizontal: spacing.xs },
  side: { minWidth: sizes.touchTarget },
  center: { alignItems: 'center', flex: 1, paddingHorizontal: spacing.xs },
  titleRow: { alignItems: 'center', flexDirection: 'row', minHeight: sizes.touchTarget },
  title: { flex: 1 },
  titleAction: { marginEnd: -spacing.sm },
});
