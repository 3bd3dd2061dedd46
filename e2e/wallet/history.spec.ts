import { readFile } from 'node:fs/promises';
import { payForFuel } from '@fuel-card/server/testing/fuel-fixtures';
import { requireSuccess } from '@fuel-card/server/testing/http-client';
import { createHolder, createTerminal } from '../harness/api-fixtures.ts';
import { readQueryCache } from '../harness/phone-storage.ts';
import { insertFailedSales } from '../harness/phone-wallet.ts';
import { expect, test } from '../harness/phone.ts';

let holder;
let sale;

test.beforeEach(async ({ phone, server }) => {
  holder = await createHolder(server, { balanceUv: 4900 });
  sale = await requireSuccess(payForFuel(holder, await createTerminal(server), 3000));
  await phone.signIn(holder);
});

test('a long history scrolls to its end, and only its first page is stored', async ({
  phone,
  page,
  server,
}) => {
  await insertFailedSales(server, holder, 120);
  await phone.pressButton('See all');
  await phone.waitForCachedText('"amountUv":-120,');

  await expect(async () => {
    await phone.getByTestId('paged-list').evaluate((list) => (list.scrollTop += 1500));
    expect(await phone.getButton(/Top-up.*4,900/).count()).toBe(1);
  }).toPass({ intervals: [50] });

  expect(await readQueryCache(page)).not.toContain('"amountUv":-90,');
});

test('offline after a restart, History shows its time and opens a receipt', async ({ phone }) => {
  await phone.waitForCachedText(sale.id);
  await phone.setOffline(true);
  await phone.openApp('/history');
  await phone.typePin();

  await expect(phone.getText(/Last updated .*\d\d:\d\d/)).toBeVisible();
  await phone.pressButton(/Fuel.*3,000/);

  await expect(phone.receipt).toContainText(sale.receiptNumber);
});

test("the month's statement is shared as a file", async ({ phone, page }) => {
  await phone.pressButton('See all');
  await phone.pressButton('Statement');
  await page.getByRole('radio', { name: 'CSV' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.pressButton('Share the statement'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(sale.receiptNumber);
});

test('a tapped push opens its transaction, only after the PIN', async ({ phone }) => {
  await phone.openApp();
  await expect(phone.getText('Enter your PIN')).toBeVisible();

  await phone.tapPush({ transactionId: sale.id });
  await expect(phone.receipt).toBeHidden();
  await phone.typePin();

  await expect(phone.receipt).toContainText(sale.receiptNumber);
});

test('opening the inbox clears the unread count', async ({ phone }) => {
  await phone.pressButton(/Inbox, \d unread/);
  await expect(phone.getButton(/3,000.*New/)).toBeVisible();

  await phone.pressButton('Back');

  await expect(phone.getButton('Inbox')).toBeVisible();
});
