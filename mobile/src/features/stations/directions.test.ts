import { afterEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { openDirections } from './directions.ts';

const STATION = { name: 'Port (Est) & Gare', lat: 6.35, lng: -2.41 };

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['android', 'geo:0,0?q=6.35,-2.41(Port%20%28Est%29%20%26%20Gare)'],
  ['ios', 'https://maps.apple.com/?daddr=6.35,-2.41&dirflg=d'],
])('%s opens its maps app with %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const openUrl = jest.fn().mockResolvedValue(undefined);
  await openDirections(STATION, openUrl);
  expect(openUrl.mock.calls).toEqual([[expectedUrl]]);
});

test('without a maps app, directions open in the browser', async () => {
  const openUrl = jest
    .fn()
    .mockRejectedValueOnce(new Error('No activity'))
    .mockResolvedValue(undefined);
  await openDirections(STATION, openUrl);
  expect(openUrl).toHaveBeenLastCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=6.35,-2.41&travelmode=driving',
  );
});
