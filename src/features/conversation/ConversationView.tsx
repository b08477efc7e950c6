import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, useScreenInsets } from '@/components/ui/screen';
import { useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

import { EdgeFade } from './EdgeFade';

const FADE_HEIGHT = spacing.md;

interface ConversationViewProps {
  header: ReactNode;
  banner?: ReactNode;
  composer?: ReactNode;
  /** The message list, or the state that replaces it. */
  children: ReactNode;
}

export function ConversationView(props: ConversationViewProps): ReactNode {
  const { colors } = useTheme();
  const windowInsets = useSafeAreaInsets();
  const screenInsets = useScreenInsets();
  return (
    <Screen>
      {props.header}
      {props.banner}
      <View style={styles.body}>
        {props.children}
        <EdgeFade color="backgroundPrimary" edge="top" style={styles.topFade} />
      </View>
      {/* The keyboard covers the bottom inset, so the composer rises by that much less. */}
      <KeyboardStickyView
        offset={{ opened: windowInsets.bottom }}
        style={[
          styles.composer,
          {
            backgroundColor: colors.backgroundPrimary,
            paddingBottom: screenInsets.bottom + spacing.sm,
          },
        ]}
      >
        <EdgeFade color="backgroundPrimary" edge="bottom" style={styles.bottomFade} />
        {props.composer}
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  topFade: { height: FADE_HEIGHT, left: 0, right: 0, top: 0 },
  bottomFade: { height: FADE_HEIGHT, left: 0, right: 0, top: -FADE_HEIGHT },
  composer: {
    alignSelf: 'center',
    maxHeight: '45%',
    maxWidth: sizes.contentMaxWidth,
    paddingHorizontal: spacing.md,
    width: '100%',
  },
});
