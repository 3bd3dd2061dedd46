import type { AppSettings } from '../platform/device.ts';
import { STADIA_URLS } from '../platform/map.ts';

/** Expo inlines each `process.env.EXPO_PUBLIC_` expression when it bundles the app. */
export function readSettings(): AppSettings {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    postHogKey: process.env.EXPO_PUBLIC_POSTHOG_KEY,
    postHogHost: process.env.EXPO_PUBLIC_POSTHOG_HOST,
    stadia: {
      apiKey: process.env.EXPO_PUBLIC_STADIA_API_KEY,
      apiUrl: process.env.EXPO_PUBLIC_STADIA_API_URL || STADIA_URLS.apiUrl,
      tilesUrl: process.env.EXPO_PUBLIC_STADIA_TILES_URL || STADIA_URLS.tilesUrl,
    },
  };
}
