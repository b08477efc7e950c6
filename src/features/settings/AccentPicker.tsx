import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type Accent, ACCENTS } from '@/domain/preferences';
import { ACCENT_COLORS } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';

const SWATCH_SIZE = 30;

const LABELS: Record<Accent, string> = {
  a1: 'Blue',
  a2: 'Brass',
  a3: 'Teal',
  a4: 'Rose',
  a5: 'Violet',
};

interface AccentPickerProps {
  selectedAccent: Accent;
  onSelect: (accent: Accent) => void;
}

export function AccentPicker({ selectedAccent, onSelect }: AccentPickerProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <View style={styles.row}>
      <Text variant="label">Accent</Text>
      <View aria-label="Accent" role="radiogroup" style={styles.options}>
        {ACCENTS.map((accent) => (
          <Touchable
            aria-checked={accent === selectedAccent}
            aria-label={LABELS[accent]}
            key={accent}
            onPress={() => onSelect(accent)}
            role="radio"
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: ACCENT_COLORS[scheme][accent] }]}>
              {accent === selectedAccent && <Icon color="textOnAccent" icon={Check} size={18} />}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingEnd: spacing.sm,
    paddingStart: spacing.lg,
    paddingVertical: spacing.xs,
  },
  options: { flexDirection: 'row' },
  target: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  swatch: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: SWATCH_SIZE,
    justifyContent: 'center',
    width: SWATCH_SIZE,
  },
});
