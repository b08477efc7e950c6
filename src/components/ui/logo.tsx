import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg fill={colors.textPrimary} height={size} viewBox="4 4 56 56" width={size}>
        <Path d="M20 4h24a16 16 0 0 1 10.5 3.9L7.9 54.5A16 16 0 0 1 4 44V20A16 16 0 0 1 20 4Z" />
        <Path
          d="M58.2 12.7A16 16 0 0 1 60 20v36a4 4 0 0 1-4 4H20a16 16 0 0 1-7.3-1.8Z"
          opacity={0.45}
        />
      </Svg>
    </View>
  );
}
