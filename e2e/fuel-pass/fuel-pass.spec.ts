import { DAY_SECONDS } from '@fuel-card/domain/time';
import { createPhone, readHome, WRONG_PIN } from '@fuel-card/server/testing/fixtures';
import {
  claimPass,
  createPass,
  listSmsTexts,
  sendPass,
} from '@fuel-card/server/testing/pass-fixtures';
import { expectAccessible } from '../harness/accessibility.ts';
import { createHolder } from '../harness/api-fixtures.ts';
import { confirmDebit } from '../harness/phone-payment.ts';
import { decodeQrCode } from '../harness/phone-qr-code.ts';
import { readPhoneStorage, readQueryCache } from '../harness/phone-storage.ts';
import {
  createPhoneDriver,
  expect,
  SMALL_FRENCH_DARK_PHONE,
  test as phoneTest,
} from '../harness/phone.ts';
import { saveScreenshot } from '../harness/screenshots.ts';
import { createStationTerminal, openTerminal, TERMINAL_VIEWPORT } from '../harness/terminal.ts';

const test = phoneTest.extend({
  holder: async ({ server }, use) => use(await createHolder(server, { balanceUv: 8_000 })),
  terminalApi: async ({ server }, use) => use(await createStationTerminal(server)),
  async terminal({ browser, terminalUrl, terminalApi }, use) {
    const context = await browser.newContext({
      viewport: TERMINAL_VIEWPORT,
      serviceWorkers: 'block',
    });
    await use(await openTerminal(await context.newPage(), terminalUrl, terminalApi));
    await context.close();
  },
});

const openPasses = (phone) => phone.pressButton(/^(Fuel pass|Pass carburant)/);

/** From the form, to the end of the PIN. */
async function submitPassOf5000(phone) {
  await phone.pressButton(/^5.000$/);
  await phone.pressButton(/^Continuer?$/);
  await confirmDebit(phone);
}

async function makeOwnPass(phone) {
  await openPasses(phone);
  await phone.pressButton('Make a pass');
  await submitPassOf5000(phone);
}

async function restartOffline(phone) {
  await phone.waitForCachedText('"availableUv":3000');
  await phone.setOffline(true);
  await phone.openApp();
  await phone.typePin();
}

async function showPassFromOfflineHome(phone) {
  await phone.pressButton('Use my pass');
  await phone.pressButton('Show the code');
  await phone.typePin();
  return decodeQrCode(phone.page);
}

async function requestCeiling(terminal) {
  await terminal.page.getByRole('radio', { name: 'Diesel' }).check();
  await terminal.pressButton('Show the ceiling');
}

async function typePass(terminal, { phone, code }) {
  await terminal.pressButton('Enter a fuel pass');
  await terminal.page.getByLabel('phone number').fill(phone.slice(-10));
  await terminal.page.getByLabel('Pass code').fill(code);
  await requestCeiling(terminal);
}

async function pour3750(terminal) {
  await terminal.expectText(/pour up to\s*5,000/);
  await terminal.chargeFill('3750');
  await terminal.expectHeading('Paid');
}

const readKeychainPasses = async (page) =>
  JSON.parse((await readPhoneStorage(page))['secrets.holder.fuel-passes']);

test('a pass pays from a restarted, offline phone, and the rest is released', async ({
  phone,
  holder,
  terminal,
}) => {
  await phone.signIn(holder);
  await makeOwnPass(phone);
  await restartOffline(phone);
  await expect(phone.getButton('Pay')).toBeDisabled();

  const token = await showPassFromOfflineHome(phone);
  expect(await readQueryCache(phone.page)).not.toContain(token);
  await terminal.scanCode(token);
  await requestCeiling(terminal);
  await pour3750(terminal);

  const expectedHome = { balanceUv: 4_250, availableUv: 4_250, pointsBalance: 37 };
  expect(await readHome(holder)).toMatchObject(expectedHome);
  await phone.setOffline(false);
  await phone.pressButton('See the receipt');
  await expect(phone.receipt).toContainText('3,750');
  expect(await readKeychainPasses(phone.page)).toEqual([]);
});

test('a pass pays from its SMS, and its bearer gets a receipt', async ({
  server,
  phone,
  holder,
  terminal,
}) => {
  const recipientPhone = createPhone();
  await phone.signIn(holder);
  await openPasses(phone);
  await phone.pressButton('Make a pass');
  await phone.getText('For someone else').click();
  await phone.getField('Recipient’s number').fill(recipientPhone);
  await phone.auditScreen('pass-form-recipient');
  await submitPassOf5000(phone);
  await expect(phone.getText('SMS sent')).toBeVisible();

  const [text] = await listSmsTexts(server, recipientPhone);
  await typePass(terminal, { phone: recipientPhone, code: text.match(/Code ([\d ]+)/)[1] });
  await pour3750(terminal);

  expect(await readHome(holder)).toMatchObject({ balanceUv: 4_250, availableUv: 4_250 });
  expect((await listSmsTexts(server, recipientPhone))[0]).toContain('3,750 UV, 5 L');
});

test('a cancelled pass is released, and refused at the pump', async ({
  server,
  phone,
  holder,
  terminal,
}) => {
  const pass = await sendPass(server, holder);
  await phone.signIn(holder);
  await openPasses(phone);
  await phone.pressButton(/^5,000/);
  await phone.pressButton('Cancel the pass');
  await phone.pressButton('Yes, cancel the pass');
  await expect(phone.getText('Nothing was charged')).toBeVisible();
  expect((await readHome(holder)).availableUv).toBe(8_000);

  await typePass(terminal, pass.claim);

  await terminal.expectText('This pass was cancelled');
  await saveScreenshot(terminal.page, 'terminal-pass');
  await expectAccessible(terminal.page);
});

test('after 7 days a pass is released, and leaves the keychain', async ({
  page,
  phoneUrl,
  startIsolatedServer,
}) => {
  const server = await startIsolatedServer();
  const phone = createPhoneDriver(page, { server, phoneUrl });
  const holder = await createHolder(server, { balanceUv: 8_000 });
  await phone.signIn(holder);
  await makeOwnPass(phone);
  await expect(phone.getText('saved on this phone')).toBeVisible();
  await phone.setOffline(true);

  await server.advanceClock(7 * DAY_SECONDS);
  await phone.setOffline(false);

  await expect(phone.getText('Expired')).toBeVisible();
  expect(await readKeychainPasses(phone.page)).toEqual([]);
  expect((await readHome(holder)).availableUv).toBe(8_000);
});

test('a pass reaches the keychain after a lost reply and a killed app', async ({
  server,
  phone,
  page,
  holder,
  terminalApi,
}) => {
  await phone.signIn(holder);
  await page.route('**/resolve', (route) => route.abort());
  await page.route(`${server.url}/passes`, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    return route.abort();
  });
  await makeOwnPass(phone);
  await expect(phone.getText('Checking…')).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await phone.openApp();
  await phone.typePin();
  await phone.pressButton('Done');
  await expect(phone.getText('1 pass on this phone')).toBeVisible();
  await phone.setOffline(true);

  const claim = { code: await showPassFromOfflineHome(phone) };
  expect((await claimPass(terminalApi, { claim })).body.ceilingUv).toBe(5_000);
});

test.describe('on a small French phone', { tag: '@extended' }, () => {
  test.use(SMALL_FRENCH_DARK_PHONE);

  test('the screens of a pass are accessible', async ({ server, phone }) => {
    const holder = await createHolder(server, { balanceUv: 30_000, language: 'fr' });
    await phone.signIn(holder);
    await openPasses(phone);
    await phone.getText('Du carburant sans connexion').waitFor();
    await phone.auditScreen('passes-empty');
    await sendPass(server, holder, 20_000);
    await createPass(holder, 2_000);
    await phone.pressButton('Créer un pass');
    await phone.auditScreen('pass-form');
    await submitPassOf5000(phone);
    await phone.getText('enregistré sur ce téléphone').waitFor();
    await phone.auditScreen('pass');

    await restartOffline(phone);
    await phone.getButton('Utiliser mon pass').waitFor();
    await phone.auditScreen('home-offline-pass');
    await openPasses(phone);
    await phone.auditScreen('passes');
    await phone.pressButton(/^5.000/);
    await phone.pressButton('Afficher le code');
    await phone.typePin(WRONG_PIN);
    await phone.getText(/4 essais/).waitFor();
    await phone.typePin();
    await decodeQrCode(phone.page);
    await phone.auditScreen('pass-code');
  });
});
