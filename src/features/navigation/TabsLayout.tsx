import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabletLayout } from '@/components/ui/use-is-tablet-layout';
import { DEVICE_SCOPE } from '@/domain/scope';
import { useActiveScope } from '@/runtime/site-hooks';

import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  const isTabletLayout = useIsTabletLayout();
  const scope = useActiveScope();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenLayout={({ children }) => (
        // The tab bar applies the bottom inset.
        <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>
      )}
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) =>
        !isTabletLayout && <TabBar pathname={`/${state.routes[state.index]?.name}`} />
      }
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={scope !== DEVICE_SCOPE}>
        <Tabs.Screen name="extensions" />
      </Tabs.Protected>
    </Tabs>
  );
}
