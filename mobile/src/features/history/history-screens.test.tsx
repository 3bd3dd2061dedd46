import '@shopify/flash-list/jestSetup';
import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { refuseWith } from '../../../testing/api-stub.ts';
import { FUEL_TRANSACTION, HOME } from '../../../testing/fixtures.ts';
import { pressButton, renderWallet } from '../../../testing/render-app.tsx';

const PROFILE = {
  ...HOME.profile,
  createdAt: '2026-11-30T23:30:00Z',
  timeZone: 'Africa/Porto-Novo',
};

function renderHistory(handlers = {}) {
  const defaultHandlers = {
    'GET /home': () => ({ ...HOME, profile: PROFILE }),
    'GET /transactions': () => ({ items: [] }),
  };
  return renderWallet({ ...defaultHandlers, ...handlers }, { path: '/history' });
}

function renderReceipt(handleRequest) {
  return renderWallet({ 'GET /transactions/one': handleRequest }, { path: '/transactions/one' });
}

test('the type and month filters combine', async () => {
  await renderHistory({
    'GET /transactions': ({ query }) => ({
      items: query === 'category=fuel&month=2026-12' ? [FUEL_TRANSACTION] : [],
    }),
  });

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Fuel' }));
  await pressButton('Month');
  await fireEvent.press(screen.getByRole('radio', { name: 'December 2026' }));

  expect(await screen.findByText('−3,000 UV')).toBeOnTheScreen();
});

test("the months go back to the account's first, in the holder's time zone", async () => {
  await renderHistory();

  await pressButton('Month');

  expect(screen.getAllByRole('radio', { name: /202\d/ })).toHaveLength(2);
});

test("each month's consumption is also given as text", async () => {
  const items = [{ month: '2027-01', litres: '4.5', amountUv: 3375, saleCount: 2 }];
  await renderHistory({ 'GET /consumption': () => ({ items }) });

  await fireEvent.press(await screen.findByRole('radio', { name: 'Consumption' }));

  expect(await screen.findByTestId('month-consumption')).toHaveTextContent(
    'January 20272 visits4.5 L3,375 UV',
  );
});

test('a shared receipt has its number, and not the balance', async () => {
  const { device } = await renderReceipt(() => FUEL_TRANSACTION);

  await pressButton('Share the receipt');

  const [text] = device.shareText.mock.lastCall;
  expect(text).toContain('Receipt no.: AAAA-BBBB-CCCC');
  expect(text).not.toContain('1,900');
});

test("a transfer's receipt leaves out the internal id of its other side", async () => {
  await renderReceipt(() => ({
    ...FUEL_TRANSACTION,
    type: 'transfer_out',
    externalRef: 'other-side',
  }));

  expect(await screen.findByTestId('receipt')).not.toHaveTextContent(/other-side/);
});

test("another holder's transaction is not found", async () => {
  await renderReceipt(refuseWith({ code: 'not_found' }));

  expect(await screen.findByText('Transaction not found')).toBeOnTheScreen();
});
