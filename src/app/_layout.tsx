import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { CrashView } from '@/features/launch/ErrorViews';

export { RootLayout as default } from '@/features/navigation/RootLayout';

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return <CrashView errorMessage={String(error)} onRetry={() => void retry()} />;
}
