import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  managedNonce,
  randomBytes,
} from '@noble/ciphers/utils.js';
import type { Page } from '@playwright/test';

const SESSION_KEY = 'secrets.session';

/** The browser's stand-ins for the keychain (`secrets.*`) and for storage (`storage.*`). */
export function readPhoneStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

/** Puts the session of `token` in the keychain at each start, until the result is disposed. */
export function injectSession(page: Page, token: string) {
  const session = JSON.stringify({ token, encryptionKey: bytesToHex(randomBytes(32)) });
  return page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [SESSION_KEY, session],
  );
}

/** The persisted query cache, decrypted with the key in the keychain. */
export async function readQueryCache(page: Page) {
  const entries = await readPhoneStorage(page);
  const ciphertext = entries['storage.holder.REACT_QUERY_OFFLINE_CACHE'];
  if (!ciphertext) return '';
  const { encryptionKey } = JSON.parse(entries[SESSION_KEY]);
  const cipher = managedNonce(xchacha20poly1305)(hexToBytes(encryptionKey));
  return bytesToUtf8(cipher.decrypt(hexToBytes(ciphertext)));
}
