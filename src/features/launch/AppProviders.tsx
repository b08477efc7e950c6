import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import type { AppServices } from '@/runtime/app-services';
import type { Runtime } from '@/runtime/create-runtime';
import { RuntimeContext } from '@/runtime/runtime-context';
import { FONT_FILES } from '@/theme/font-files';

import { AppearanceProvider } from './AppearanceProvider';
import { DatabaseErrorView } from './ErrorViews';
import { useKeepAwake } from './use-keep-awake';
import { useLaunch } from './use-launch';

function RuntimeProvider(props: { runtime: Runtime; children: ReactNode }): ReactNode {
  const { runtime, children } = props;
  const preferences = useStore(runtime.preferences.appearance);
  useKeepAwake(runtime.generation.liveReplies);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <AppearanceProvider preferences={preferences}>{children}</AppearanceProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const { launch, retryLaunch } = useLaunch(services);
  if (!launch || (!areFontsLoaded && !fontError)) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          {'runtime' in launch ? (
            <RuntimeProvider runtime={launch.runtime}>{children}</RuntimeProvider>
          ) : (
            <AppearanceProvider preferences={DEFAULT_PREFERENCES}>
              <DatabaseErrorView errorMessage={launch.errorMessage} onRetry={retryLaunch} />
            </AppearanceProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
