import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { Icon } from '../ui/icon';
import { BlockFrame } from './block-frame';
import { HorizontalScroller } from './horizontal-scroller';

interface TableFrameProps {
  /** The sum of the columns' minimum widths. */
  width: number;
  children: ReactNode;
}

/** A table cut between two columns would look complete, so a chevron marks the hidden ones. */
export function TableFrame({ width, children }: TableFrameProps): ReactNode {
  const styles = useStyles();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasHiddenColumns = width - viewportWidth > spacing.md;

  return (
    <BlockFrame>
      <HorizontalScroller
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.x > 0)}
        scrollEventThrottle={16}
      >
        <View role="table" style={[styles.table, { width }]}>
          {children}
        </View>
      </HorizontalScroller>
      {hasHiddenColumns && !isScrolled && <ScrollHint />}
    </BlockFrame>
  );
}

function ScrollHint(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.scrollHint} testID="table-scroll-hint">
      <Icon color="textSecondary" icon={ChevronRight} size={16} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: { flexGrow: 1 },
  scrollHint: {
    backgroundColor: colors.backgroundSubtle,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 1,
  },
}));
