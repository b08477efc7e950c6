import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { THEME_MODES, type ThemeMode } from '@/domain/preferences';
import { createStylesHook } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';

const OPTIONS: Record<ThemeMode, { label: string; icon: LucideIcon }> = {
  system: { label: 'System', icon: SunMoon },
  light: { label: 'Light', icon: Sun },
  dark: { label: 'Dark', icon: Moon },
};

interface ThemePickerProps {
  selectedMode: ThemeMode;
  onSelect: (mode: ThemeMode) => void;
}

export function ThemePicker({ selectedMode, onSelect }: ThemePickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-label="Theme" role="radiogroup" style={styles.track}>
      {THEME_MODES.map((mode) => {
        const { label, icon } = OPTIONS[mode];
        const isSelected = mode === selectedMode;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            aria-checked={isSelected}
            key={mode}
            onPress={() => onSelect(mode)}
            role="radio"
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Icon color={color} icon={icon} size={16} />
              <Text color={color} variant="rowStrong">
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    backgroundColor: colors.backgroundControl,
    borderRadius: radii.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: spacing.md,
  },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, minWidth: '33%', padding: spacing.xxs },
  segment: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: radii.code,
    borderWidth: 1,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  selected: { backgroundColor: colors.backgroundPrimary, borderColor: colors.separator },
}));
