import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton, renderWallet } from '../../../testing/render-app.tsx';
import { STATION_LIST } from '../../../testing/station-fixtures.ts';
import { API_URL, createTestDevice } from '../../../testing/test-device.ts';

/** The holder grants the permission as soon as the system asks. */
async function openStations(permission, path = '/stations') {
  const device = createTestDevice();
  const { getPermission, requestPermission } = device.location;
  getPermission.mockResolvedValue(permission);
  requestPermission.mockImplementation(async () => void getPermission.mockResolvedValue('granted'));
  await renderWallet({ 'GET /stations': () => STATION_LIST }, { device, path });
  return device;
}

test('the first visit asks for the permission', async () => {
  await openStations('undetermined');
  expect(await screen.findByText('1.1 km')).toBeOnTheScreen();
});

test('after a denial, the banner asks again', async () => {
  await openStations('denied');
  await pressButton('Allow location');
  expect(await screen.findByText('1.1 km')).toBeOnTheScreen();
});

test('when the system no longer asks, the banner opens its settings', async () => {
  const { location } = await openStations('blocked');
  await pressButton('Open settings');
  expect(location.openSettings).toHaveBeenCalledTimes(1);
});

test("the map loads Stadia's style with the app's key", async () => {
  const { MapView } = await openStations('denied');
  await screen.findByText('© OpenStreetMap');
  expect(MapView.mock.lastCall[0].styleUrl).toBe(
    `${API_URL}/styles/alidade_smooth.json?api_key=test-key`,
  );
});

test('the details show unreadable hours as staff wrote them', async () => {
  await openStations('denied', '/stations/ganhi');
  expect(await screen.findByText('selon arrivage')).toBeOnTheScreen();
});

test('a link to a station that has left the network says so', async () => {
  await openStations('denied', '/stations/removed');
  expect(await screen.findByText('Station not found')).toBeOnTheScreen();
});
