import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { SINGLE_IMAGE_SIZES } from './MessageImages';

const PULSE = {
  animationName: { to: { opacity: 0.4 } },
  animationDirection: 'alternate',
  animationDuration: 900,
  animationIterationCount: 'infinite',
} as const;

/** Holds the space of an image while the site creates it. */
export function GeneratingImage(): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible aria-label="Creating image" role="progressbar" style={styles.frame}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, !isMotionReduced && PULSE]} />
      <Icon color="textSecondary" icon={ImageIcon} size={28} />
      <Text color="textSecondary" variant="captionStrong">
        Creating image…
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    aspectRatio: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    width: SINGLE_IMAGE_SIZES.assistant,
  },
  fill: { backgroundColor: colors.backgroundControl, borderRadius: radii.card },
}));
