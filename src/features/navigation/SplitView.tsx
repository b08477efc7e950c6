import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InsetCardContext } from '@/components/ui/screen';
import { createStylesHook } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';

interface SplitViewProps {
  /** False on a phone, where `children` fill the window. */
  hasInsetCard: boolean;
  /** A hidden sidebar stays mounted, so it keeps its folder and scroll position. */
  isSidebarHidden: boolean;
  sidebar: ReactNode;
  children: ReactNode;
}

/** `children` keep their position in the tree in both layouts, so rotating keeps their state. */
export function SplitView(props: SplitViewProps): ReactNode {
  const { hasInsetCard, isSidebarHidden, sidebar, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const cardMargins = {
    marginTop: Math.max(insets.top, spacing.sm),
    marginBottom: Math.max(insets.bottom, spacing.sm),
    marginStart: isSidebarHidden ? Math.max(insets.left, spacing.sm) : 0,
    marginEnd: Math.max(insets.right, spacing.sm),
  };
  return (
    <View style={styles.window}>
      {!!sidebar && (
        <View
          aria-hidden={isSidebarHidden}
          style={[styles.sidebar, isSidebarHidden && styles.hiddenSidebar]}
        >
          {sidebar}
        </View>
      )}
      <View style={[styles.content, hasInsetCard && [styles.card, cardMargins]]}>
        <InsetCardContext value={hasInsetCard}>{children}</InsetCardContext>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  window: { backgroundColor: colors.backgroundGrouped, flex: 1, flexDirection: 'row' },
  sidebar: { width: sizes.sidebarWidth },
  // `display: 'none'` would remove the native views, and the scroll position with them.
  hiddenSidebar: { marginStart: -sizes.sidebarWidth },
  content: { flex: 1 },
  card: {
    borderColor: colors.separator,
    borderRadius: radii.bubble,
    borderWidth: 1,
    overflow: 'hidden',
  },
}));
