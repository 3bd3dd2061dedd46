import { DEMO_SUPERVISOR } from '@fuel-card/dev/ready-terminal';
import { readStationBalance } from '@fuel-card/server/testing/fuel-fixtures';
import { requireSuccess } from '@fuel-card/server/testing/http-client';
import {
  createShopItem,
  listItems,
  placeOrder,
  setBudget,
} from '@fuel-card/server/testing/wallet-fixtures';
import { createHolder } from '../harness/api-fixtures.ts';
import { confirmDebit, showPaymentCode } from '../harness/phone-payment.ts';
import { createPhoneDriver, PHONE_VIEWPORT } from '../harness/phone.ts';
import { createStationTerminal, openTerminal, TERMINAL_VIEWPORT } from '../harness/terminal.ts';
import { expect, test } from '../harness/test.ts';

const MILLIMETRES_PER_POINT = 25.4 / 72;

// One day at one pump: each test starts from the books that the previous one left.
test.describe.configure({ mode: 'serial' });

let holder;
let phone;
let terminal;
let stationId;

test.beforeAll(async ({ browser, server, phoneUrl, terminalUrl }) => {
  holder = await createHolder(server, { balanceUv: 40_000 });
  await requireSuccess(setBudget(holder, { monthlyLimitUv: 50_000 }));
  const terminalApi = await createStationTerminal(server);
  stationId = terminalApi.stationId;
  terminal = await openTerminal(
    await browser.newPage({ viewport: TERMINAL_VIEWPORT }),
    terminalUrl,
    terminalApi,
  );
  phone = createPhoneDriver(await browser.newPage({ viewport: PHONE_VIEWPORT }), {
    server,
    phoneUrl,
  });
  await phone.signIn(holder);
});

test.afterAll(() => Promise.all([phone.page.close(), terminal.page.close()]));

async function approveCeiling(ceiling: string) {
  await phone.getField('Maximum amount').fill(ceiling);
  await phone.pressButton('Continue');
  await confirmDebit(phone);
  await expect(phone.getText('The attendant can pour')).toBeVisible();
}

async function finishSale() {
  await phone.pressButton('Done');
  await terminal.pressButton('New sale');
}

async function expectHome({ balance, points, spend }) {
  await expect(phone.balance).toHaveText(`${balance} UV`);
  await expect(phone.getByTestId('points-balance')).toHaveText(`${points} points`);
  await expect(phone.getText(new RegExp(`^${spend}(\\sUV)? of 50,000`))).toBeVisible();
}

test('a fill read by the camera holds 10,000, and the terminal shows that ceiling', async () => {
  await showPaymentCode(phone);
  await terminal.scanImage(await phone.page.screenshot());
  await terminal.requestFill();
  await approveCeiling('10000');
  await terminal.expectText('10,000 UV');
  await terminal.expectText('13.33 L');
});

test('pouring 8,400 charges that, and releases 1,600', async () => {
  await terminal.chargeFill('8400');
  await terminal.expectHeading('Paid');
  await expect(phone.receipt).toContainText('8,400');
  await expect(phone.getText('The unused 1,600 UV is available again.')).toBeVisible();
  await finishSale();
});

test('points, budget and shift all say 8,400', async () => {
  await expectHome({ balance: '31,600', points: 84, spend: '8,400' });
  await terminal.openTab('Shift');
  await terminal.expectText('8,400 UV');
  await terminal.openTab('Sale');
});

test('a sale that the holder declines is Declined', async () => {
  await terminal.scanCode(await showPaymentCode(phone));
  await terminal.requestPayment('30000');
  await phone.pressButton('Decline');
  await terminal.expectHeading('Declined');
  await terminal.pressButton('New sale');
});

test('the short code pays like the QR code', async () => {
  await showPaymentCode(phone);
  await terminal.page
    .getByLabel('short code')
    .fill(await phone.getByTestId('short-code').innerText());
  await terminal.pressButton('Continue');
  await terminal.requestPayment('2100', 'Petrol');
  await confirmDebit(phone);
  await terminal.expectHeading('Paid');
  await finishSale();
});

test('a reload in mid-sale returns to Waiting, then shows Paid', async () => {
  await terminal.scanCode(await showPaymentCode(phone));
  await terminal.requestPayment('10000');
  await terminal.expectHeading('Waiting');
  await terminal.page.reload();
  await terminal.expectHeading('Waiting');
  await confirmDebit(phone);
  await terminal.expectHeading('Paid');
});

test('10,000 corrected to 6,000 returns 4,000, and points and budget follow', async () => {
  await terminal.pressButton('Receipt');
  await terminal.pressButton('Correct');
  await terminal.page.getByLabel('Amount').fill('6000');
  await terminal.page.getByLabel('Reason').fill('The pump stopped short');
  await terminal.pressButton('Continue');
  await terminal.enterPin(DEMO_SUPERVISOR.pin);
  await terminal.expectText(/Taken off4,000/);
  await phone.pressButton('Done');
  await expectHome({ balance: '23,500', points: 165, spend: '16,500' });
});

test('Home shows what is held during a fill', async () => {
  await terminal.openTab('Sale');
  await terminal.scanCode(await showPaymentCode(phone));
  await terminal.requestFill();
  await approveCeiling('5000');
  await phone.pressButton('Back to Home');
  await expect(phone.getText('Includes 5,000 UV held · 18,500 UV available')).toBeVisible();
});

test('at a dry pump, voiding the fill releases the whole hold', async () => {
  await terminal.pressButton('Nothing poured');
  await terminal.pressButton('Void the fill');
  await terminal.expectHeading('Voided');
  expect((await holder.get('/home')).body.availableUv).toBe(23_500);
});

test("the dry fuel, switched off, is out of stock in the holder's station list", async () => {
  await terminal.openTab('Station');
  await terminal.page.getByRole('switch', { name: 'Diesel in stock' }).click();
  await terminal.expectText('Out of stock');
  const stations = await listItems(holder, '/stations');
  expect(stations.find(({ id }) => id === stationId).outOfStockFuels).toEqual(['diesel']);
});

test('an order is marked ready, then collected against its pickup code', async ({ server }) => {
  const { id } = await requireSuccess(
    placeOrder(holder, stationId, [await createShopItem(server)]),
  );
  const readOrder = () => requireSuccess(holder.get(`/orders/${id}`));
  await terminal.openTab('Orders');
  await terminal.pressButton('Mark ready');
  await terminal.expectText('Ready');
  await terminal.pressButton('Hand over');
  await terminal.page.getByLabel('pickup code').fill((await readOrder()).pickupCode);
  await terminal.pressButton('Check the code');
  await terminal.pressButton('Done');
  expect((await readOrder()).status).toBe('collected');
});

test("the closed shift's report equals the ledger", async ({ server }) => {
  await terminal.openTab('Shift');
  await terminal.pressButton('Close');
  await terminal.pressButton('Close the shift');
  await terminal.expectText(/Net total3 sales · 22\.2\sL16,500\sUV/);
  expect(await readStationBalance(server, stationId)).toBe(16_500);
});

test('the report prints on one page, 80 mm wide', async () => {
  const pdf = await terminal.page.pdf({ preferCSSPageSize: true });
  const pageBoxes = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+)/g)];
  expect(pageBoxes.map(([, width]) => Math.round(width * MILLIMETRES_PER_POINT))).toEqual([80]);
});
