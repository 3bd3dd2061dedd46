import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore } from '../platform/device.ts';

/** Each key is its own keychain service. */
export const keychainStore: KeyValueStore = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // iOS: never restored to another phone. Android: no biometric prompt on each read.
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the key "${key}"`);
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
  getAllKeys: () => getAllGenericPasswordServices(),
};
