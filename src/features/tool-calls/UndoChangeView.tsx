import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { FailureCard } from '@/components/ui/failure-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Failure } from '@/domain/failure';
import { createStylesHook, useTheme } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';

interface UndoChangeViewProps {
  label: string;
  isUndoing: boolean;
  /** Why the last attempt did not revert the change. */
  failure: Failure | null;
  onPress: () => void;
}

export function UndoChangeView({
  label,
  isUndoing,
  failure,
  onPress,
}: UndoChangeViewProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Touchable
        aria-busy={isUndoing}
        onPress={isUndoing ? undefined : onPress}
        style={styles.target}
      >
        <View style={styles.pill}>
          {isUndoing ? (
            <ActivityIndicator aria-hidden color={colors.textSecondary} size="small" />
          ) : (
            <Icon color="textSecondary" icon={Undo2} size={15} />
          )}
          <Text
            color="textSecondary"
            numberOfLines={2}
            style={styles.label}
            variant="captionStrong"
          >
            {label}
          </Text>
        </View>
      </Touchable>
      {failure && <FailureCard failure={failure} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: spacing.xs },
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  pill: {
    alignItems: 'center',
    borderColor: colors.separator,
    borderRadius: radii.bubble,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
}));
