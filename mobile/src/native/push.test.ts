import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from './push.ts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  AndroidNotificationVisibility: { PRIVATE: 'private' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[test]' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
});

test('a granted permission yields the Expo token', async () => {
  expect(await createPushService().requestToken('Transactions')).toBe('ExponentPushToken[test]');
});

test('a final denial yields no token, and no prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await createPushService().requestToken('Transactions')).toBeUndefined();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('only Android gets the private transactions channel', async () => {
  const channel = { name: 'Transactions', importance: 'high', lockscreenVisibility: 'private' };

  await createPushService().requestToken('Transactions');

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['transactions', channel]], ios: [] }),
  );
});

test('the tap that launched the app is reported, then cleared', () => {
  const data = { noticeId: 'notice', transactionId: 'transaction' };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  createPushService().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
