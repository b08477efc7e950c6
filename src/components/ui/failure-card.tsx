import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Failure } from '@/domain/failure';
import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';

export function FailureMessage({ failure }: { failure: Failure }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" role="alert" style={styles.message}>
      <View style={styles.heading}>
        <Icon color="danger" icon={failure.kind === 'offline' ? WifiOff : CircleAlert} size={18} />
        <Text color="danger" style={styles.title} variant="label">
          {failure.title}
        </Text>
      </View>
      <Text color="textSecondary">{failure.detail}</Text>
    </View>
  );
}

interface FailureCardProps {
  failure: Failure;
  /** Compact buttons for the next step. */
  children?: ReactNode;
}

export function FailureCard({ failure, children }: FailureCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <FailureMessage failure={failure} />
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.backgroundDanger,
    borderRadius: radii.card,
    gap: spacing.md,
    padding: 14,
  },
  message: { gap: spacing.xs },
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
