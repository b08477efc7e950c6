import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

const CORNERS =
  'M2 52V32A30 30 0 0 1 32 2h20M188 2h20a30 30 0 0 1 30 30v20M238 188v20a30 30 0 0 1-30 30h-20M52 238H32A30 30 0 0 1 2 208v-20';

export function Viewfinder(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.area}>
      <View style={styles.frame}>
        <Svg height="100%" viewBox="0 0 240 240" width="100%">
          <Path
            d={CORNERS}
            fill="none"
            stroke={colors.textPrimary}
            strokeLinecap="round"
            strokeWidth={4}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  frame: { height: '80%', maxHeight: 240, width: 240 },
});
