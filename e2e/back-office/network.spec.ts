import { createOperator, createStation } from '@fuel-card/server/testing/fixtures';
import { createStaff } from '@fuel-card/server/testing/staff-fixtures';
import { createShopItem } from '@fuel-card/server/testing/wallet-fixtures';
import { expectAccessible } from '../harness/accessibility.ts';
import {
  expectPageTitle,
  fillForm,
  openBackOffice,
  openMenuEntry,
} from '../harness/back-office.ts';
import { saveScreenshot } from '../harness/screenshots.ts';
import { expect, test } from '../harness/test.ts';

// These tests add stations and items, so they do not share the demo network's database.
test.use({ isDatabaseEmpty: true });

let admin;

test.beforeAll(async ({ server }) => {
  admin = await createStaff(server);
});

async function saveRecord(page, listTitle) {
  await page.getByRole('button', { name: 'Save' }).click();
  await expectPageTitle(page, listTitle);
}

test('the hours editor saves a closed day and a night past midnight', async ({
  page,
  server,
  backOfficeUrl,
}) => {
  const { id } = await createStation(server, { openingHours: 'Mo-Su 07:00-20:00' });
  await openBackOffice(page, backOfficeUrl, admin, `/stations/${id}`);
  await page.getByRole('checkbox', { name: 'Monday' }).uncheck();
  await page.getByLabel('Saturday, closes').fill('02:00');
  await expectAccessible(page);
  await saveScreenshot(page, 'back-office-station', { fullPage: true });
  await saveRecord(page, 'Stations');
  const { body } = await admin.get(`/staff/stations/${id}`);
  expect(body.openingHours).toBe('Tu-Fr 07:00-20:00, Sa 07:00-02:00, Su 07:00-20:00');
});

test('a price change reaches the ticked stations only', async ({ page, server, backOfficeUrl }) => {
  for (const name of ['Zongo', 'Albarika']) await createStation(server, { name, city: 'Parakou' });
  await openBackOffice(page, backOfficeUrl, admin, '/stations');
  await page.getByRole('row', { name: 'Zongo' }).getByRole('checkbox').check();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Change a price (1)' }).click();
  await page.getByRole('radio', { name: 'Diesel' }).check();
  await fillForm(page, { 'New price per litre': '1 025' });
  await saveScreenshot(page, 'back-office-price-change');
  await page.getByRole('button', { name: 'Apply to the selection' }).click();
  await expect(page.getByRole('row', { name: 'Zongo' })).toContainText('1,025 UV');
  await expect(page.getByRole('row', { name: 'Albarika' })).toContainText('750 UV');
});

test('imported names such as =1+1 and <b> stay text', async ({ page, backOfficeUrl }) => {
  const csv =
    'Enseigne;Ville;Lat;Lng;Horaires\n=1+1;Ouidah;6,36;2,08;24h/24\n<b>Bold</b>;Ouidah;6,37;2,09;6h-22h';
  await openBackOffice(page, backOfficeUrl, admin, '/stations/import');
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'stations.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await page.getByRole('combobox', { name: 'Name' }).selectOption('Enseigne');
  await page.getByRole('button', { name: 'Check' }).click();
  await expect(page.getByRole('cell', { name: '<b>Bold</b>' })).toBeVisible();
  await saveScreenshot(page, 'back-office-import', { fullPage: true });
  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  await expect(page.getByRole('link', { name: '=1+1' })).toBeVisible();
  await expect(page.getByRole('link', { name: '<b>Bold</b>' })).toBeVisible();
});

test("the server's refusal shows beside its field", async ({ page, backOfficeUrl }) => {
  await openBackOffice(page, backOfficeUrl, admin, '/rules');
  const section = page.getByRole('region', { name: 'Loyalty points' });
  await fillForm(section, { 'Points per UV spent': '0,5', 'Value of a point': '2' });
  await section.getByRole('button', { name: 'Save' }).click();
  await expect(section.getByLabel('Value of a point')).toHaveAccessibleDescription(
    /must be worth less than the spend/,
  );
  await expectAccessible(page);
});

test('a save that fails offline keeps what was typed', async ({
  page,
  context,
  server,
  backOfficeUrl,
}) => {
  const { id } = await createOperator(server, { name: 'Lagune Pay', active: false });
  await openBackOffice(page, backOfficeUrl, admin, `/operators/${id}`);
  await fillForm(page, { Fee: '1,25' });
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('The server is not answering');
  await context.setOffline(false);
  await saveRecord(page, 'Operators');
  await expect(page.getByRole('row', { name: 'Lagune Pay' })).toContainText('1.25%');
});

test('an uploaded picture is scaled down and served', async ({ page, server, backOfficeUrl }) => {
  const { id } = await createShopItem(server, { name: 'Brake fluid' });
  await openBackOffice(page, backOfficeUrl, admin, `/shop-items/${id}`);
  const buffer = await page.screenshot();
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Remove' })).toBeVisible();
  await saveRecord(page, 'Items');
  const picture = page.getByRole('row', { name: 'Brake fluid' }).locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 600);
});

test("a row's Adjust stock button opens its dialog", async ({ page, server, backOfficeUrl }) => {
  await createShopItem(server, { name: 'Tow rope', stock: 10 });
  await openBackOffice(page, backOfficeUrl, admin, '/shop-items');
  const row = page.getByRole('row', { name: 'Tow rope' });
  await row.getByRole('button', { name: 'Adjust stock' }).click();
  await fillForm(page, { Quantity: '4' });
  await page.keyboard.press('Enter');
  await expect(row.getByRole('cell', { name: '14', exact: true })).toBeVisible();
});

test('a stock adjustment shows in the log with both figures', async ({
  page,
  server,
  backOfficeUrl,
}) => {
  const { id } = await createShopItem(server, { name: 'Coolant', stock: 10 });
  await openBackOffice(page, backOfficeUrl, admin, `/shop-items/${id}`);
  await page.getByRole('button', { name: 'Adjust stock' }).click();
  await page.getByRole('radio', { name: 'Remove' }).check();
  await fillForm(page, { Quantity: '4' });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('region', { name: 'Stock' })).toContainText('In stock: 6');
  await openMenuEntry(page, 'Log');
  await expect(page.getByRole('row', { name: 'Stock adjusted Coolant' })).toContainText('10 → 6');
});
