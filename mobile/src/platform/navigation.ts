import { router } from 'expo-router';

export function goHome(): void {
  router.dismissTo('/');
}

/** A screen that a link opened may have nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
