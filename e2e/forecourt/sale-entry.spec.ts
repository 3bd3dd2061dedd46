import { issueToken } from '@fuel-card/server/testing/fuel-fixtures';
import { expect, test } from '../harness/terminal-test.ts';

test('a token pasted on another tab starts a sale', async ({ page, context, terminal, holder }) => {
  const { token } = await issueToken(holder);
  await terminal.openTab('Shift');
  await context.grantPermissions(['clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), token);
  await page.keyboard.press('ControlOrMeta+V');
  await terminal.expectHeading('New sale');
});

test('litres typed with a comma give the amount', async ({ page, terminal }) => {
  await terminal.scanCode('0000 0000');
  await page.getByRole('radio', { name: 'Petrol' }).check();
  await page.getByLabel('Litres').fill('2,5');
  await expect(page.getByLabel('Amount')).toHaveValue(/^1\s750$/);
});

test('the typed figures survive an expired code', async ({ page, server, terminal, holder }) => {
  await terminal.scanCode((await issueToken(holder)).token);
  await server.advanceClock(300);
  await terminal.requestPayment('3000');
  await terminal.expectText('This code has expired');
  await terminal.scanCode((await issueToken(holder)).token);
  await expect(page.getByLabel('Litres')).toHaveValue('4');
});

test('without a camera, the terminal points to the short code', async ({ terminal }) => {
  await terminal.pressButton('Turn the camera on');
  await terminal.expectText('The camera is unavailable');
});
