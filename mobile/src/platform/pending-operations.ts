import type { PendingOperationStore } from '@fuel-card/client/operation-client';
import type { KeyValueStore } from './device.ts';

const KEY_PREFIX = 'pending-operation.';

/** One entry per operation, so that concurrent writes cannot overwrite each other. */
export function createPendingOperationStore(storage: KeyValueStore): PendingOperationStore {
  return {
    add: ({ key, route }) => storage.setItem(KEY_PREFIX + key, route),
    remove: (key) => storage.removeItem(KEY_PREFIX + key),
    async list() {
      const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      return Promise.all(
        storageKeys.map(async (storageKey) => ({
          key: storageKey.slice(KEY_PREFIX.length),
          route: (await storage.getItem(storageKey)) ?? '',
        })),
      );
    },
  };
}
