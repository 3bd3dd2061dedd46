import type { AppSettings } from '@fuel-card/mobile/platform/device.ts';

/** Reads a query parameter, and keeps it for the tab, since the router rewrites the URL. */
export function readSetting(name: string): string | undefined {
  const storageKey = `setting.${name}`;
  const value = new URLSearchParams(location.search).get(name);
  if (value !== null) sessionStorage.setItem(storageKey, value);
  return sessionStorage.getItem(storageKey) ?? undefined;
}

export function readSettings(): AppSettings {
  return {
    apiUrl: readSetting('apiUrl') ?? location.origin,
    postHogKey: readSetting('postHogKey'),
    postHogHost: readSetting('postHogHost'),
  };
}
