import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderWallet, typeText } from '../../../testing/render-app.tsx';
import { STATION_LIST } from '../../../testing/station-fixtures.ts';

const PICKUP = { id: 'pickup', label: 'Pickup', lPer100km: '9.5', fuelType: 'diesel' };

function openSimulator() {
  let vehicles = [PICKUP];
  const handlers = {
    'GET /stations': () => STATION_LIST,
    'GET /vehicles': () => ({ items: vehicles }),
    'PUT /vehicles/pickup': () => PICKUP,
    'DELETE /vehicles/pickup': () => {
      vehicles = [];
      return {};
    },
  };
  return renderWallet(handlers, { path: '/simulator' });
}

async function savePickupTank(tankText) {
  await fireEvent.press(await screen.findByText('Pickup'));
  await pressButton('Edit this vehicle');
  await typeText('Tank size (optional)', tankText);
  await pressButton('Save');
}

test("a typed price replaces the station's", async () => {
  await openSimulator();
  await typeText('Distance', '410');
  await typeText('Consumption', '6.4');
  await typeText('Price per litre', '1 000');
  expect(screen.getByTestId('trip-result')).toHaveTextContent(/^26,240\sUV/);
});

test('a saved vehicle sets the consumption and the fuel', async () => {
  await openSimulator();
  await fireEvent.press(await screen.findByText('Pickup'));
  expect(screen.getByLabelText('Consumption')).toHaveDisplayValue('9.5');
  expect(screen.getByRole('radio', { name: 'Diesel' })).toBeChecked();
});

test('editing a saved vehicle gives it a tank size, and keeps its other fields', async () => {
  const app = await openSimulator();
  await savePickupTank('80');
  expect(app.listBodies('PUT /vehicles/pickup')).toEqual([
    { label: 'Pickup', lPer100km: '9.5', fuelType: 'diesel', tankLitres: '80' },
  ]);
});

test('a tank size of 0 is refused', async () => {
  await openSimulator();
  await savePickupTank('0');
  expect(await screen.findByText('Enter more than 0.')).toBeOnTheScreen();
});

test('a removed vehicle leaves the list', async () => {
  await openSimulator();
  await fireEvent.press(await screen.findByText('Pickup'));
  await pressButton('Remove this vehicle');
  await pressButton('Remove');
  await waitFor(() => expect(screen.queryAllByText('Pickup')).toHaveLength(0));
});

test('a failed save shows an error and keeps the typed name', async () => {
  await openSimulator();
  await typeText('Consumption', '6.4');
  await pressButton('Save this vehicle');
  await typeText('Vehicle name', 'Taxi');
  await pressButton('Save');
  expect(await screen.findByText(/No answer/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Vehicle name')).toHaveDisplayValue('Taxi');
});
