import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { HOME, PIN } from '../../../testing/fixtures.ts';
import { pressButton, renderWallet, typePin, typeText } from '../../../testing/render-app.tsx';

const BUDGET = { monthlyLimitUv: 20_000, perTxLimitUv: 5000, mode: 'block' };

function renderBudget() {
  const handlers = {
    'GET /home': () => ({ ...HOME, budget: BUDGET }),
    'PUT /budget': () => BUDGET,
  };
  return renderWallet(handlers, { path: '/budget' });
}

test('emptying one limit removes it, and keeps the rest of the budget', async () => {
  const app = await renderBudget();
  await typeText('Limit per transaction', '');

  await pressButton('Save');
  await typePin();

  expect(app.listBodies('PUT /budget')).toEqual([{ ...BUDGET, perTxLimitUv: null, pin: PIN }]);
});

test.each([
  ['0', 'Enter more than 0, or leave it empty for no limit.'],
  ['10,5', 'Enter a whole number, with no decimals.'],
])('a limit of "%s" is refused instead of being removed', async (text, expectedMessage) => {
  await renderBudget();
  await typeText('Monthly limit', text);

  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
