import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { OfflineNotice } from '@/components/ui/offline-notice';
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
      <View style={styles.margins}>
        <OfflineNotice description="Only on-device models can answer." />
      </View>
    );
  }
  return (
    <Touchable onPress={() => onScan()} style={[styles.margins, styles.rescanButton]}>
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
  margins: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  rescanButton: {
    alignItems: 'center',
    backgroundColor: createTint(colors.warning),
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
}));
