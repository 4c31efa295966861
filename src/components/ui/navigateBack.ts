import { router } from 'expo-router';

/** A screen opened from a deep link has no history, so it falls back to the root route. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
