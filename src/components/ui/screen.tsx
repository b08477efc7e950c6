import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { type RefreshControlProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

/** True inside the tablet's inset card, which is already clear of the system bars. */
export const InsetCardContext = createContext(false);

const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** The safe area insets that the current screen has to apply itself. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return use(InsetCardContext) ? NO_INSETS : insets;
}

interface ScreenProps {
  /** The background for a screen made of cards. */
  isGrouped?: boolean;
  children: ReactNode;
}

/** Applies the top and side insets. The bottom inset belongs to whatever touches that edge. */
export function Screen({ isGrouped = false, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const isInInsetCard = use(InsetCardContext);
  return (
    <View
      style={{
        backgroundColor:
          isGrouped && !isInInsetCard ? colors.backgroundGrouped : colors.backgroundPrimary,
        flex: 1,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingTop: insets.top,
      }}
    >
      {children}
    </View>
  );
}

interface ScreenScrollViewProps {
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** Scrolling content at a readable width, which keeps the focused field above the keyboard. */
export function ScreenScrollView({ refreshControl, children }: ScreenScrollViewProps): ReactNode {
  const paddingTop = use(InsetCardContext) ? spacing.xl : spacing.sm;
  const paddingBottom = useScreenInsets().bottom + spacing.xl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxl}
      contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: 20,
    maxWidth: sizes.contentMaxWidth,
    paddingHorizontal: spacing.lg,
    width: '100%',
  },
});
