import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { ROW_ACTIONS, type RowAction } from './row-actions';

const BUTTON_WIDTH = 68;
/** The largest scale at which a label fits `BUTTON_WIDTH`. The long-press menu scales fully. */
const MAX_FONT_SCALE = 1.35;

interface SwipeActionsProps {
  /** While false only the width is reserved, so a closed row has no hidden, focusable buttons. */
  isRevealed: boolean;
  onAction: (action: RowAction) => void;
}

export function SwipeActions({ isRevealed, onAction }: SwipeActionsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      {isRevealed &&
        ROW_ACTIONS.map(({ name, label, icon }) => {
          const isDestructive = name === 'delete';
          const color = isDestructive ? 'textOnAccent' : 'textPrimary';
          return (
            <Touchable
              key={name}
              onPress={() => onAction(name)}
              style={[styles.button, isDestructive && styles.destructive]}
            >
              <Icon color={color} icon={icon} size={18} />
              <Text color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} variant="small">
                {label}
              </Text>
            </Touchable>
          );
        })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  actions: {
    backgroundColor: colors.backgroundControl,
    flexDirection: 'row',
    width: BUTTON_WIDTH * ROW_ACTIONS.length,
  },
  button: { alignItems: 'center', flex: 1, gap: spacing.xs, justifyContent: 'center' },
  destructive: { backgroundColor: colors.danger },
}));
