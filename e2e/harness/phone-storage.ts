import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, hexToBytes, managedNonce } from '@noble/ciphers/utils.js';
import type { Page } from '@playwright/test';

/** The browser's stand-ins for the keychain (`secrets.*`) and for storage (`storage.*`). */
export function readPhoneStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

/** The persisted query cache, decrypted with the key in the keychain. */
export async function readQueryCache(page: Page) {
  const entries = await readPhoneStorage(page);
  const ciphertext = entries['storage.holder.REACT_QUERY_OFFLINE_CACHE'];
  if (!ciphertext) return '';
  const { encryptionKey } = JSON.parse(entries['secrets.session']);
  const cipher = managedNonce(xchacha20poly1305)(hexToBytes(encryptionKey));
  return bytesToUtf8(cipher.decrypt(hexToBytes(ciphertext)));
}
