import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { createStylesHook, useTheme } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { formatByteCount, type StorageUsage } from './storage-usage';

const CATEGORIES = [
  { key: 'models', label: 'Models', color: 'accent' },
  { key: 'chats', label: 'Chats', color: 'textSecondary' },
  { key: 'cache', label: 'Cache', color: 'iconDisabled' },
] as const;

/** Draws an empty bar. */
const EMPTY_USAGE: StorageUsage = { models: 0, chats: 0, cache: 0, free: 1 };

/** `usage` is undefined while it is measured; the layout then keeps its height. */
export function StorageSummary({ usage }: { usage: StorageUsage | undefined }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const byteCounts = usage ?? EMPTY_USAGE;
  const usedByteCount = byteCounts.models + byteCounts.chats + byteCounts.cache;

  return (
    <View accessible style={styles.summary}>
      <View style={styles.totals}>
        <Text variant="label">
          {usage ? `${formatByteCount(usedByteCount)} used` : 'Measuring…'}
        </Text>
        {usage && (
          <Text color="textSecondary" variant="caption">
            {formatByteCount(usage.free)} free
          </Text>
        )}
      </View>
      <View style={styles.bar}>
        {CATEGORIES.filter(({ key }) => byteCounts[key] > 0).map(({ key, color }) => (
          <View
            key={key}
            style={[styles.segment, { backgroundColor: colors[color], flexGrow: byteCounts[key] }]}
          />
        ))}
        <View style={[styles.freeSegment, { flexGrow: byteCounts.free }]} />
      </View>
      <View style={styles.legend}>
        {CATEGORIES.map(({ key, label, color }) => (
          <View key={key} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text color="textSecondary" variant="caption">
              {usage ? `${label} ${formatByteCount(usage[key])}` : label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { gap: spacing.md, padding: spacing.lg },
  totals: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  bar: {
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.xxs,
    height: 8,
    overflow: 'hidden',
  },
  segment: { flexBasis: spacing.xs },
  freeSegment: { backgroundColor: colors.backgroundControl },
  legend: { columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  legendItem: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  dot: { borderRadius: radii.pill, height: 7, width: 7 },
}));
