import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { Icon } from './icon';
import { Text } from './text';

interface AvatarProps {
  /** The name whose initial is shown when there is no `icon`. */
  name?: string;
  icon?: LucideIcon;
  size?: number;
  isProminent?: boolean;
}

export function Avatar({ name = '', icon, size = 36, isProminent }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isProminent ? 'backgroundPrimary' : 'textPrimary';
  const backgroundColor = isProminent ? colors.textPrimary : colors.backgroundControl;
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { backgroundColor, borderRadius: size / 3.6, height: size, width: size },
      ]}
    >
      {icon ? (
        <Icon color={foreground} icon={icon} size={size / 2} />
      ) : (
        <Text allowFontScaling={false} color={foreground} variant="rowStrong">
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
