import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

interface FrameRowProps {
  isFirst?: boolean;
  isLast?: boolean;
  hasSeparator?: boolean;
  isCode?: boolean;
  children: ReactNode;
}

/** One slice of a card whose rows are separate items of a virtualized list. */
export function FrameRow(props: FrameRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        props.isCode && styles.code,
        (props.isFirst || props.hasSeparator) && styles.separator,
        props.isFirst && styles.first,
        props.isLast && styles.last,
      ]}
    >
      {props.children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { borderColor: colors.separator, borderLeftWidth: 1, borderRightWidth: 1 },
  code: { backgroundColor: colors.backgroundGrouped },
  separator: { borderTopWidth: 1 },
  first: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    marginTop: spacing.md,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
  },
}));
