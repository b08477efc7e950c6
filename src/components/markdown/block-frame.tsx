import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { radii } from '@/theme/tokens';

/** The outline of a table or code block. */
export function BlockFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.frame}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    borderColor: colors.separator,
    borderRadius: radii.code,
    borderWidth: 1,
    overflow: 'hidden',
  },
}));
