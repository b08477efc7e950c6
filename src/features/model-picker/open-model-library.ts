import { router } from 'expo-router';

export function openModelLibrary(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/models');
}
