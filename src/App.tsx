import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/features/launch/AppProviders';
import type { AppServices } from '@/runtime/app-services';

const routes = require.context('./app', true, /\.tsx$/);

// The splash screen stays until the stored theme is on screen.
void preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
