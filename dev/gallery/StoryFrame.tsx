import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import type { Story } from './story';

export function StoryFrame({ story }: { story: Story }): ReactNode {
  const styles = useStyles();
  const content = <story.render />;
  return (
    <View style={styles.window} testID="story">
      {story.frame === 'screen' && content}
      {story.frame === 'content' && (
        <Screen>
          <ScreenScrollView>{content}</ScreenScrollView>
        </Screen>
      )}
      {story.frame === 'sheet' && (
        <View style={styles.backdrop}>
          <View style={styles.sheet}>
            <View style={styles.handle} />
            {content}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  window: { backgroundColor: colors.backgroundPrimary, flex: 1 },
  backdrop: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: 56,
  },
  sheet: {
    backgroundColor: colors.backgroundElevated,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
    maxWidth: 640,
    width: '100%',
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.iconDisabled,
    borderRadius: radii.pill,
    height: 5,
    marginTop: spacing.sm,
    width: 36,
  },
}));
