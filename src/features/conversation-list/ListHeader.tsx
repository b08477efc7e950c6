import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';

interface ListHeaderProps {
  siteSwitcher: ReactNode;
  onNewChat: () => void;
  onSearch: () => void;
}

export function ListHeader({ siteSwitcher, onNewChat, onSearch }: ListHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <View style={styles.switcher}>{siteSwitcher}</View>
        <IconButton
          color="textOnAccent"
          fill="accent"
          fillSize={40}
          icon={SquarePen}
          iconSize={18}
          label="New chat"
          onPress={onNewChat}
        />
      </View>
      <Touchable onPress={() => onSearch()} style={styles.search}>
        <Icon color="textSecondary" icon={Search} size={18} />
        <Text color="textSecondary" numberOfLines={1} style={styles.searchLabel} variant="message">
          Search all chats
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: spacing.xs, paddingBottom: 6, paddingHorizontal: spacing.lg },
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    marginEnd: -spacing.xxs,
    minHeight: 56,
  },
  switcher: { flex: 1, flexDirection: 'row' },
  search: {
    alignItems: 'center',
    backgroundColor: colors.backgroundControl,
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  searchLabel: { flexShrink: 1 },
}));
