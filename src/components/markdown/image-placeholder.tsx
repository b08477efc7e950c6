import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface ImagePlaceholderProps {
  title: string;
  /** Never truncated, because the end of a host name says who owns it. */
  detail: string;
  isBroken?: boolean;
  action?: { icon: LucideIcon; onPress: () => void };
}

export function ImagePlaceholder({
  title,
  detail,
  isBroken = false,
  action,
}: ImagePlaceholderProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.iconTile}>
        <Icon color="textSecondary" icon={isBroken ? ImageOff : ImageIcon} />
      </View>
      <View style={styles.text}>
        <Text numberOfLines={2} variant="rowStrong">
          {title}
        </Text>
        <Text color="textSecondary" variant="caption">
          {detail}
        </Text>
      </View>
    </>
  );

  if (!action) return <View style={styles.card}>{content}</View>;
  return (
    <Touchable onPress={action.onPress} style={styles.card}>
      {content}
      <Icon color="textSecondary" icon={action.icon} size={18} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    alignItems: 'center',
    backgroundColor: colors.backgroundElevated,
    borderColor: colors.separator,
    borderRadius: radii.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  iconTile: {
    backgroundColor: colors.backgroundControl,
    borderRadius: radii.code,
    padding: spacing.sm,
  },
  text: { flex: 1 },
}));
