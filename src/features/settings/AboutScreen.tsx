import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { openLink } from '@/components/markdown/open-link';
import { useGoBack } from '@/features/navigation/use-go-back';

import { AboutView } from './AboutView';

export function AboutScreen(): ReactNode {
  const goBack = useGoBack();
  return (
    <AboutView onBack={goBack} onOpenLink={openLink} version={Constants.expoConfig?.version} />
  );
}
