import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import {
  type DatedSeries,
  describeSeries,
  findPeak,
  formatAmount,
  formatPointDate,
} from '@/domain/tools/dated-series';
import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

const PLOT_HEIGHT = 88;
/** Keeps the day of a zero value visible. */
const MIN_BAR_HEIGHT = 2;
/** What fits a 360 pt screen at the default text size with a label for every bar. */
const MAX_LABELLED_BAR_COUNT = 8;
const MAX_LABELLED_VALUE = 99_999;

export function SeriesChart({ series }: { series: DatedSeries }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { points, total, omittedCount } = series;
  const peak = findPeak(series);
  const dates = points.map((point) => formatPointDate(series, point));
  const labelsEveryBar =
    points.length * fontScale <= MAX_LABELLED_BAR_COUNT && peak.value <= MAX_LABELLED_VALUE;
  const barLabelFormat = series.interval === 'month' ? 'MMM' : 'EEE';

  const bars = points.map((point, index) => (
    <View key={index} style={styles.column}>
      {labelsEveryBar && (
        <Text color={point === peak ? 'textPrimary' : 'textSecondary'} isCentered variant="small">
          {formatAmount(point.value)}
        </Text>
      )}
      <View
        style={[
          styles.bar,
          point === peak && styles.peakBar,
          { height: Math.max(MIN_BAR_HEIGHT, (point.value / (peak.value || 1)) * PLOT_HEIGHT) },
        ]}
      />
      {labelsEveryBar && (
        <Text color="textSecondary" isCentered variant="small">
          {format(point.date, barLabelFormat)}
        </Text>
      )}
    </View>
  ));

  return (
    <Card>
      <View accessible aria-label={describeSeries(series)} role="img" style={styles.chart}>
        <View>
          <Text color="textSecondary" variant="caption">
            {`${series.name} · ${dates[0]} – ${dates[dates.length - 1]}`}
          </Text>
          {total !== null && <Text variant="heading">{formatAmount(total)}</Text>}
        </View>
        <View style={[styles.plot, { gap: labelsEveryBar ? spacing.xs : spacing.xxs }]}>
          {bars}
        </View>
        {!labelsEveryBar && (
          <Text color="textSecondary" variant="caption">
            {`Highest: ${formatAmount(peak.value)}, ${formatPointDate(series, peak)}`}
            {omittedCount > 0 && `. The result has ${omittedCount} earlier values.`}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { gap: spacing.md, padding: 14 },
  plot: { alignItems: 'flex-end', flexDirection: 'row' },
  column: { alignItems: 'center', flex: 1, gap: spacing.xs },
  bar: {
    backgroundColor: colors.accent,
    borderRadius: spacing.xs,
    maxWidth: spacing.xxl,
    opacity: 0.7,
    width: '100%',
  },
  peakBar: { opacity: 1 },
}));
