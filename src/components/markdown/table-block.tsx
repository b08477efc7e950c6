import { memo, type ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { spacing, typography } from '@/theme/tokens';

import { type GroupedItemProps, GroupedList } from './grouped-list';
import type { Span, TableBlock, TableColumn, TableRow } from './parser/nodes';
import { renderSpans } from './spans';
import { TableFrame } from './table-frame';
import { isRightToLeftText } from './text-direction';

export function TableBlockView({ block }: { block: TableBlock }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const width = block.columns.reduce((sum, column) => sum + column.minWidth, 0) * fontScale;
  return (
    <TableFrame width={width}>
      <GroupedList ItemComponent={Row} items={block.rows} shared={block.columns} />
    </TableFrame>
  );
}

const Row = memo(function Row({
  item: cells,
  index: rowIndex,
  shared: columns,
}: GroupedItemProps<TableRow, TableColumn[]>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isHeader = rowIndex === 0;
  return (
    <View role="row" style={isHeader ? styles.headerRow : styles.bodyRow}>
      {columns.map((column, index) => (
        <Cell
          key={index}
          column={column}
          fontScale={fontScale}
          isHeader={isHeader}
          spans={cells[index] ?? []}
        />
      ))}
    </View>
  );
});

interface CellProps {
  spans: Span[];
  column: TableColumn;
  fontScale: number;
  isHeader: boolean;
}

const Cell = memo(function Cell({ spans, column, fontScale, isHeader }: CellProps) {
  const styles = useStyles();
  const { alignment, minWidth, preferredWidth } = column;
  return (
    <Text
      role={isHeader ? 'columnheader' : 'cell'}
      selectable
      style={[
        isHeader ? styles.headerCell : styles.bodyCell,
        {
          // Spare width goes to the columns that wrap, or to all equally when none does.
          flexGrow: preferredWidth - minWidth + 1,
          textAlign: alignment ?? (isRightToLeftText(spans) ? 'right' : 'left'),
          width: minWidth * fontScale,
        },
      ]}
    >
      {renderSpans(spans)}
    </Text>
  );
});

const CELL_PADDING = { paddingHorizontal: spacing.md, paddingVertical: spacing.sm };

const useStyles = createStylesHook((colors) => ({
  headerRow: { backgroundColor: colors.backgroundSubtle, flexDirection: 'row' },
  bodyRow: { borderTopColor: colors.separator, borderTopWidth: 1, flexDirection: 'row' },
  headerCell: { ...typography.captionStrong, ...CELL_PADDING, color: colors.textSecondary },
  bodyCell: { ...typography.row, ...CELL_PADDING, color: colors.textPrimary },
}));
