import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  managedNonce,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import { getRandomValues } from 'expo-crypto';
import type { Device, KeyValueStore } from './device.ts';

const KEY_PREFIX = 'holder.';
const RANDOM_KEY_BYTES = 32;

type DeviceStores = Pick<Device, 'secrets' | 'storage'>;

export interface HolderStores extends DeviceStores {
  /** Drops every later write, so that a late reply cannot outlive the sign-out. */
  close: () => void;
}

function createRandomBytes(byteCount = RANDOM_KEY_BYTES): Uint8Array<ArrayBuffer> {
  return getRandomValues(new Uint8Array(byteCount));
}

/** 256 random bits, in hexadecimal. */
export function createRandomKey(): string {
  return bytesToHex(createRandomBytes());
}

async function listHolderKeys(store: KeyValueStore): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

function scopeStore(store: KeyValueStore, isOpen: () => boolean): KeyValueStore {
  return {
    getItem: (key) => store.getItem(KEY_PREFIX + key),
    async setItem(key, value) {
      if (isOpen()) await store.setItem(KEY_PREFIX + key, value);
    },
    async removeItem(key) {
      if (isOpen()) await store.removeItem(KEY_PREFIX + key);
    },
    async getAllKeys() {
      return (await listHolderKeys(store)).map((key) => key.slice(KEY_PREFIX.length));
    },
  };
}

function encryptStore(store: KeyValueStore, encryptionKey: string): KeyValueStore {
  const cipher = managedNonce(xchacha20poly1305, createRandomBytes)(hexToBytes(encryptionKey));
  return {
    ...store,
    async getItem(key) {
      const ciphertext = await store.getItem(key);
      return ciphertext === null ? null : bytesToUtf8(cipher.decrypt(hexToBytes(ciphertext)));
    },
    setItem: (key, value) => store.setItem(key, bytesToHex(cipher.encrypt(utf8ToBytes(value)))),
  };
}

export function openHolderStores(device: DeviceStores, encryptionKey: string): HolderStores {
  let isClosed = false;
  const isOpen = (): boolean => !isClosed;
  return {
    secrets: scopeStore(device.secrets, isOpen),
    storage: encryptStore(scopeStore(device.storage, isOpen), encryptionKey),
    close() {
      isClosed = true;
    },
  };
}

export async function wipeHolderStores(device: DeviceStores): Promise<void> {
  for (const store of [device.secrets, device.storage]) {
    for (const key of await listHolderKeys(store)) await store.removeItem(key);
  }
}
