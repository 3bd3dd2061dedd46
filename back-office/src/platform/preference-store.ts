import { localStorageStore, type Store } from 'react-admin';

const DEVICE_PREFERENCES = ['locale', 'theme'];

const store = localStorageStore();

/** Signing out resets the store. This one forgets list filters, but keeps language and theme. */
export const preferenceStore: Store = {
  ...store,
  reset() {
    const entries = DEVICE_PREFERENCES.map((key) => [key, store.getItem<string>(key)] as const);
    store.reset();
    for (const [key, value] of entries) store.setItem(key, value);
  },
};
