import type { AppSettings } from '@fuel-card/mobile/platform/device.ts';
import { STADIA_URLS, type StadiaSettings } from '@fuel-card/mobile/platform/map.ts';

/** Reads a query parameter, and keeps it for the tab, since the router rewrites the URL. */
export function readSetting(name: string): string | undefined {
  const storageKey = `setting.${name}`;
  const value = new URLSearchParams(location.search).get(name);
  if (value !== null) sessionStorage.setItem(storageKey, value);
  return sessionStorage.getItem(storageKey) ?? undefined;
}

/** With a key, the real Stadia replaces the stand-in. */
function readStadiaSettings(standInUrl: string): StadiaSettings {
  const apiKey = readSetting('stadiaApiKey');
  return apiKey ? { apiKey, ...STADIA_URLS } : { apiKey, apiUrl: standInUrl, tilesUrl: standInUrl };
}

export function readSettings(): AppSettings {
  const apiUrl = readSetting('apiUrl') ?? location.origin;
  return {
    apiUrl,
    stadia: readStadiaSettings(`${apiUrl}/dev/stadia`),
    postHogKey: readSetting('postHogKey'),
    postHogHost: readSetting('postHogHost'),
  };
}
