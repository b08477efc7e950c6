import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundView } from '@/features/launch/ErrorViews';

export default function NotFoundRoute(): ReactNode {
  const router = useRouter();
  return <NotFoundView onOpenChats={() => router.replace('/')} />;
}
