import { afterEach, expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import { nativeLocation } from './location.ts';

jest.mock('expo-location', () => ({
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 6.36, longitude: 2.42 } };

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain,
    granted: status === 'granted',
  });
  expect(await nativeLocation.getPermission()).toBe(expected);
});

test('a recent fix is used without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(FIX);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  expect(await nativeLocation.getPosition()).toEqual({ lat: 6.36, lng: 2.42 });
});

test('without a recent fix, a new one is requested', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);
  expect(await nativeLocation.getPosition()).toEqual({ lat: 6.36, lng: 2.42 });
});

test('a fix that never arrives times out', async () => {
  jest.useFakeTimers();
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const rejection = expect(nativeLocation.getPosition()).rejects.toThrow('No position within');
  await jest.runAllTimersAsync();
  await rejection;
});
