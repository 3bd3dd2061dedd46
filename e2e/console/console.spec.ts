import { PIN, readHome, requestTopUp } from '@fuel-card/server/testing/fixtures';
import { requireSuccess } from '@fuel-card/server/testing/http-client';
import type { FrameLocator, Page } from '@playwright/test';
import { expectAccessible } from '../harness/accessibility.ts';
import { createHolder, getOperator } from '../harness/api-fixtures.ts';
import { saveScreenshot } from '../harness/screenshots.ts';
import { expect, test } from '../harness/test.ts';

function pressButton(scope: Page | FrameLocator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

function getPanel(page: Page, name: string) {
  return page.getByRole('region', { name });
}

async function typePin(phone: FrameLocator) {
  for (const digit of PIN) await pressButton(phone, digit);
}

async function openTopUp(server) {
  const holder = await createHolder(server);
  await requireSuccess(requestTopUp(holder, await getOperator(holder), 5_000));
  return holder;
}

test(
  "a newcomer makes a first sale by following the console's steps",
  { tag: '@extended' },
  async ({ page, server, consoleUrl }) => {
    await page.goto(consoleUrl);
    const holder = await createHolder(server, { balanceUv: 10_000 });
    // Clears the sign-up's SMS and its resend delay.
    await server.database('standIns.sms').delete();
    await server.database('smsCodes').delete();
    await expect(getPanel(page, 'SMS')).toContainText('It arrives here');
    const phone = page.frameLocator('[title="Phone"]');
    const terminal = page.frameLocator('[title="Terminal"]');

    await test.step('Sign in', async () => {
      await phone.getByRole('textbox', { name: 'Mobile number' }).fill(holder.phone);
      await pressButton(phone, 'Get my code');
      const code = await getPanel(page, 'SMS').getByRole('button').innerText();
      await phone.getByRole('textbox', { name: /SMS/ }).fill(code);
      await typePin(phone);
    });
    await test.step('Tap Pay', async () => {
      await pressButton(phone, 'Pay');
      await typePin(phone);
      await expect(phone.getByTestId('qr-code')).toBeVisible();
    });
    await test.step('Scan', () => pressButton(page, 'Scan the code'));
    await test.step('Sell', async () => {
      await terminal.getByRole('radio', { name: 'Diesel' }).check();
      await terminal.getByRole('textbox', { name: 'Amount' }).fill('3000');
      await saveScreenshot(page, 'console-scanned');
      await pressButton(terminal, 'Request payment');
      await pressButton(phone, 'Confirm');
      await typePin(phone);
    });

    await expect(terminal.getByRole('heading', { name: 'Paid' })).toBeVisible();
    await expect(phone.getByTestId('receipt')).toContainText('Cotonou Centre');
    await expect(getPanel(page, 'Pushes')).toContainText('3,000');
    await saveScreenshot(page, 'console-paid');
  },
);

test(
  'scanning with no QR code on the phone says what to do',
  { tag: '@extended' },
  async ({ page, consoleUrl }) => {
    await page.goto(consoleUrl);
    await page.frameLocator('[title="Phone"]').getByRole('textbox').waitFor();

    await pressButton(page, 'Scan the code');

    await expect(page.getByRole('alert')).toContainText('Tap Pay on the phone first');
  },
);

test.describe('the panels', { tag: '@extended' }, () => {
  test.beforeEach(async ({ page, consoleUrl, phoneUrl, terminalUrl }) => {
    // These tests do not need the two framed apps, which are slow to start.
    await page.route(
      ({ href }) => href.startsWith(`${phoneUrl}/`) || href.startsWith(terminalUrl),
      (route) => route.fulfill({ contentType: 'text/html', body: '' }),
    );
    await page.goto(consoleUrl);
  });

  test('Approve in the Mobile Money inbox credits the card', async ({ page, server }) => {
    await server.database('standIns.collections').delete();
    await expect(getPanel(page, 'Mobile Money')).toContainText('Top up on the phone');
    const holder = await openTopUp(server);

    await pressButton(page, 'Approve');

    await expect.poll(async () => (await readHome(holder)).balanceUv).toBe(4_900);
  });

  test('advancing the clock times out a pending top-up', async ({ page, server }) => {
    const holder = await openTopUp(server);

    await pressButton(page, '+30 min');

    await expect.poll(async () => (await readHome(holder)).recent[0].status).toBe('failed');
  });

  test('the console meets WCAG AA', async ({ page }) => {
    await expect(getPanel(page, 'Demo holders')).toContainText('Awa Dossou');
    await expectAccessible(page, ['iframe']);
  });
});
