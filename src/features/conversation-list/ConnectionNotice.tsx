import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createTint } from '@/theme/colors';
import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

export type ConnectionProblem = 'offline' | 'needsRescan';

interface ConnectionNoticeProps {
  problem: ConnectionProblem;
  onScan: () => void;
}

export function ConnectionNotice({ problem, onScan }: ConnectionNoticeProps): ReactNode {
  const styles = useStyles();
  if (problem === 'offline') {
    return (
      <View accessible role="status" style={[styles.notice, styles.offline]}>
        <Icon color="textSecondary" icon={WifiOff} />
        <View style={styles.text}>
          <Text variant="rowStrong">You’re offline</Text>
          <Text color="textSecondary" variant="caption">
            You can still read chats and use on-device models.
          </Text>
        </View>
      </View>
    );
  }
  return (
    <Touchable onPress={() => onScan()} style={[styles.notice, styles.rescan]}>
      <Icon color="warning" icon={ScanLine} />
      <View style={styles.text}>
        <Text color="warning" variant="rowStrong">
          Scan a new code to reconnect
        </Text>
        <Text variant="caption">The site no longer accepts this sign-in. Your chats are safe.</Text>
      </View>
      <Icon color="warning" icon={ChevronRight} size={16} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    padding: spacing.md,
  },
  offline: { borderColor: colors.separator, borderWidth: 1 },
  rescan: { backgroundColor: createTint(colors.warning) },
  text: { flex: 1, gap: spacing.xxs },
}));
