import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { WelcomeView } from './WelcomeView';

export function WelcomeScreen(): ReactNode {
  const router = useRouter();
  return (
    <WelcomeView
      onConnectSite={() => router.push('/scan')}
      onUseDevice={() => router.replace('/models')}
    />
  );
}
