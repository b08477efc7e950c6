import { useRouter } from 'expo-router';

/** A screen that a link opened has no history, so it returns to Chats. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
