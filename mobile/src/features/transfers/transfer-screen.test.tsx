import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { refuseWith } from '../../../testing/api-stub.ts';
import { FUEL_TRANSACTION, PIN } from '../../../testing/fixtures.ts';
import { pressButton, renderWallet, typePin, typeText } from '../../../testing/render-app.tsx';

const RECIPIENT = { phone: '+2290197000002', maskedName: 'Ko••• Ag•••' };

function renderTransfer(handlers = {}) {
  const defaultHandlers = {
    'GET /recipients/recent': () => ({ items: [RECIPIENT] }),
    'POST /recipients/lookup': () => RECIPIENT,
    'POST /transfers': () => ({ ...FUEL_TRANSACTION, type: 'transfer_out' }),
  };
  return renderWallet({ ...defaultHandlers, ...handlers }, { path: '/transfer' });
}

async function sendToRecentRecipient(amountText) {
  await pressButton(/^Ko•••/);
  await typeText('Amount to send', amountText);
  await pressButton('Continue');
  await pressButton('Confirm');
  await typePin();
}

test('a recent recipient needs no typing, and a blank note is left out', async () => {
  const app = await renderTransfer();
  await typeText('Note (optional)', '  ');

  await sendToRecentRecipient('1.500');

  await screen.findByTestId('receipt');
  expect(app.listBodies('POST /transfers')).toEqual([
    { phone: RECIPIENT.phone, amountUv: 1500, pin: PIN },
  ]);
});

test('an amount under the minimum is refused beside its field', async () => {
  await renderTransfer();
  await typeText('Amount to send', '99');

  await pressButton('Continue');

  expect(await screen.findByText('Send at least 100 UV.')).toBeOnTheScreen();
});

test.each([
  ['No card belongs to this number.', { code: 'unknown_recipient' }],
  [
    'This is your own number. Enter the recipient’s.',
    { code: 'invalid_request', fields: { phone: 'own_number' } },
  ],
])('a refused look-up says "%s"', async (expectedMessage, refusal) => {
  await renderTransfer({ 'POST /recipients/lookup': refuseWith(refusal) });

  await typeText('Recipient’s number', '01 97 00 00 03');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a refusal by the daily ceiling says how much can still be sent', async () => {
  const refusal = {
    code: 'limit_reached',
    reason: 'daily_transfer_ceiling',
    figures: { limitUv: 5000, remainingUv: 300 },
  };
  await renderTransfer({ 'POST /transfers': refuseWith(refusal) });

  await sendToRecentRecipient('500');

  expect(await screen.findByText(/still send 300 UV today/)).toBeOnTheScreen();
});
