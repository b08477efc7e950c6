import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createTint } from '@/theme/colors';
import { createStylesHook } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';

const BANNER_TEXTS = {
  modelUnavailable: 'Model unavailable — pick another',
  needsRescan: 'Scan a new code to reconnect your site',
};

interface ConversationBannerProps {
  kind: keyof typeof BANNER_TEXTS;
  onPress: () => void;
}

export function ConversationBanner({ kind, onPress }: ConversationBannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.frame}>
      <Touchable onPress={onPress} style={styles.banner}>
        <Icon color="warning" icon={TriangleAlert} size={18} />
        <Text color="warning" style={styles.text} variant="rowStrong">
          {BANNER_TEXTS[kind]}
        </Text>
        <Icon color="warning" icon={ChevronRight} size={16} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignSelf: 'center',
    maxWidth: sizes.contentMaxWidth,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    width: '100%',
  },
  banner: {
    alignItems: 'center',
    backgroundColor: createTint(colors.warning),
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
