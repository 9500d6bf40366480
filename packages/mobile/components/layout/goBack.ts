import { router } from 'expo-router';

/** Leaves the current screen. One that a deep link opened has no predecessor, so the Map follows. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
