import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/features/launch/AppProviders';
import type { AppServices } from '@/runtime/app-services';

import { addPhotoFixtures } from './photo-fixtures';

const routes = require.context('./routes', false, /\.tsx$/);

/** Every view in every state, at /gallery. */
export function Gallery({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={{ ...services, files: addPhotoFixtures(services.files) }}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
