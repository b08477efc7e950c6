import { type ReactNode, useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { createTint } from '@/theme/colors';
import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

const HIGHLIGHT_DURATION_MS = 2000;

/** A tint behind the message that a search result opened, which then fades. */
export function MessageHighlight(): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reduce Motion skips the fade, but must not skip the delay.
    opacity.set(withDelay(HIGHLIGHT_DURATION_MS, withTiming(0), ReduceMotion.Never));
  }, [opacity]);

  return <Animated.View style={[styles.tint, fadeStyle]} testID="message-highlight" />;
}

const useStyles = createStylesHook((colors) => ({
  tint: {
    backgroundColor: createTint(colors.accent),
    borderRadius: radii.bubble,
    bottom: 0,
    left: spacing.xs,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.xs,
    top: 0,
  },
}));
