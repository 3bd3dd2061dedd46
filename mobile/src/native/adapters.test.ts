import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { toast } from 'burnt';
import * as Keychain from 'react-native-keychain';
import { createConnectivitySubscriber } from './connectivity.ts';
import { keychainStore } from './keychain.ts';
import { showToast } from './toast.ts';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

describe('keychain', () => {
  test('a secret is stored for this device only, under its own service', async () => {
    Keychain.setGenericPassword.mockResolvedValue({ service: 'session' });

    await keychainStore.setItem('session', 'secret');

    expect(Keychain.setGenericPassword).toHaveBeenCalledWith('session', 'secret', {
      service: 'session',
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('a write that the keychain declines is an error', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);

    await expect(keychainStore.setItem('session', 'secret')).rejects.toThrow('did not store');
  });

  test('a missing secret reads as null', async () => {
    Keychain.getGenericPassword.mockResolvedValue(false);

    expect(await keychainStore.getItem('session')).toBeNull();
  });
});

describe('connectivity', () => {
  test('NetInfo is pointed away from its default third-party address', () => {
    createConnectivitySubscriber('https://api.test');

    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://api.test/health' }),
    );
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('isConnected %s is reported as %s', (isConnected, expected) => {
    const listener = jest.fn();
    createConnectivitySubscriber('https://api.test')(listener);
    const [reportState] = NetInfo.addEventListener.mock.lastCall;

    reportState({ isConnected });

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

test("a toast's text is in its title, which both platforms show", () => {
  showToast('New code sent');

  expect(toast).toHaveBeenCalledWith({ title: 'New code sent', preset: 'done' });
});
