import { router } from 'expo-router';

/** Returns to the previous screen, or to Home when the current one was opened directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
