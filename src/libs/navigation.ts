import { router } from 'expo-router';

/** Closes the current screen. A screen opened by a deep link has no history and goes Home. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
