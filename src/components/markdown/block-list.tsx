import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { CodeBlockView } from './code-block';
import { type GroupedItemProps, GroupedList } from './grouped-list';
import { ImageBlockView } from './image-block';
import { ListMarker } from './list-marker';
import type { Block, ListBlock, ListItem, QuoteBlock } from './parser/nodes';
import { TableBlockView } from './table-block';
import { TextBlockView } from './text-block';
import { isRightToLeftContainer } from './text-direction';

export function BlockList({ blocks }: { blocks: Block[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.blocks}>
      <GroupedList
        groupStyle={styles.blocks}
        ItemComponent={BlockView}
        items={blocks}
        shared={undefined}
      />
    </View>
  );
}

const BlockView = memo(function BlockView({ item: block, index }: GroupedItemProps<Block>) {
  switch (block.kind) {
    case 'text':
      return <TextBlockView block={block} isFirst={index === 0} />;
    case 'list':
      return <ListBlockView block={block} />;
    case 'quote':
      return <QuoteBlockView block={block} />;
    case 'code':
      return <CodeBlockView block={block} />;
    case 'table':
      return <TableBlockView block={block} />;
    case 'image':
      // The key keeps a tap that allowed one address from allowing the next one at this position.
      return <ImageBlockView key={block.url} block={block} />;
    case 'rule':
      return <Rule />;
  }
});

function ListBlockView({ block }: { block: ListBlock }): ReactNode {
  const styles = useStyles();
  return (
    <View role="list" style={styles.items}>
      <GroupedList
        groupStyle={styles.items}
        ItemComponent={ListItemView}
        items={block.items}
        shared={block.startNumber}
      />
    </View>
  );
}

const ListItemView = memo(function ListItemView({
  item,
  index,
  shared: startNumber,
}: GroupedItemProps<ListItem, number | null>) {
  const styles = useStyles();
  const isRightToLeft = isRightToLeftContainer(item.blocks);
  return (
    <View role="listitem" style={isRightToLeft ? styles.reversedRow : styles.row}>
      <ListMarker
        depth={item.depth}
        isChecked={item.isChecked}
        isRightToLeft={isRightToLeft}
        itemNumber={startNumber === null ? null : startNumber + index}
      />
      <View style={styles.itemContent}>
        {item.blocks.map((block, blockIndex) => (
          <BlockView key={blockIndex} index={blockIndex} item={block} shared={undefined} />
        ))}
      </View>
    </View>
  );
});

function QuoteBlockView({ block }: { block: QuoteBlock }): ReactNode {
  const styles = useStyles();
  return (
    <View style={isRightToLeftContainer(block.blocks) ? styles.reversedRow : styles.row}>
      <View style={styles.quoteBar} />
      <View style={styles.quoteContent}>
        <BlockList blocks={block.blocks} />
      </View>
    </View>
  );
}

function Rule(): ReactNode {
  const styles = useStyles();
  return <View role="separator" style={styles.rule} />;
}

const useStyles = createStylesHook((colors) => ({
  blocks: { gap: spacing.md },
  items: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  reversedRow: { flexDirection: 'row-reverse', gap: spacing.sm },
  itemContent: { flex: 1, gap: spacing.xs },
  quoteBar: {
    backgroundColor: colors.iconDisabled,
    borderRadius: radii.pill,
    marginHorizontal: spacing.xxs,
    width: spacing.xxs,
  },
  quoteContent: { flex: 1 },
  rule: { backgroundColor: colors.separator, height: 1, marginVertical: spacing.sm },
}));
