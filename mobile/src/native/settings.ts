import type { AppSettings } from '../platform/device.ts';

/** Expo inlines each `process.env.EXPO_PUBLIC_` expression when it bundles the app. */
export function readSettings(): AppSettings {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    postHogKey: process.env.EXPO_PUBLIC_POSTHOG_KEY,
    postHogHost: process.env.EXPO_PUBLIC_POSTHOG_HOST,
  };
}
