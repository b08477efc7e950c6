import { type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

/** Each vector points from the transparent side to the opaque one. */
const GRADIENT_VECTORS = {
  top: { x1: 0, y1: 1, x2: 0, y2: 0 },
  bottom: { x1: 0, y1: 0, x2: 0, y2: 1 },
  right: { x1: 0, y1: 0, x2: 1, y2: 0 },
};

interface EdgeFadeProps {
  edge: keyof typeof GRADIENT_VECTORS;
  color: ColorName;
  /** The absolute position and the size. */
  style: StyleProp<ViewStyle>;
}

/** Softens the edge at which scrolling content is clipped. */
export function EdgeFade({ edge, color, style }: EdgeFadeProps): ReactNode {
  const gradientId = useId();
  const stopColor = useTheme().colors[color];
  return (
    <View aria-hidden style={[styles.fade, style]}>
      <Svg height="100%" width="100%">
        <Defs>
          <LinearGradient id={gradientId} {...GRADIENT_VECTORS[edge]}>
            <Stop offset={0} stopColor={stopColor} stopOpacity={0} />
            <Stop offset={1} stopColor={stopColor} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect fill={`url(#${gradientId})`} height="100%" width="100%" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fade: { pointerEvents: 'none', position: 'absolute' } });
