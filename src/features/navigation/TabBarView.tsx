import Blocks from 'lucide-react-native/icons/blocks';
import Cpu from 'lucide-react-native/icons/cpu';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

const TABS = [
  { path: '/', label: 'Chats', icon: MessageSquare },
  { path: '/models', label: 'Models', icon: Cpu },
  { path: '/extensions', label: 'Extensions', icon: Blocks },
  { path: '/settings', label: 'Settings', icon: Settings2 },
] as const;

/** iOS has no trait for the `tab` role, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export type TabPath = (typeof TABS)[number]['path'];

interface TabBarViewProps {
  activePath: TabPath;
  hasExtensions: boolean;
  isGrouped: boolean;
  onSelect: (path: TabPath) => void;
}

export function TabBarView(props: TabBarViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabs = TABS.filter((tab) => props.hasExtensions || tab.path !== '/extensions');
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        props.isGrouped && styles.grouped,
        { paddingBottom: insets.bottom, paddingLeft: insets.left },
      ]}
    >
      {tabs.map(({ path, label, icon }) => {
        const isSelected = path === props.activePath;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            accessibilityLargeContentTitle={label}
            accessibilityShowsLargeContentViewer
            aria-selected={isSelected}
            key={path}
            onPress={() => props.onSelect(path)}
            role={TAB_ROLE}
            style={styles.tab}
          >
            <Icon color={color} icon={icon} size={22} />
            <Text color={color} maxFontSizeMultiplier={1.2} numberOfLines={1} variant="small">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    backgroundColor: colors.backgroundPrimary,
    borderTopColor: colors.separator,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
  grouped: { backgroundColor: colors.backgroundGrouped },
  tab: { alignItems: 'center', flex: 1, gap: 3, paddingVertical: spacing.sm },
}));
