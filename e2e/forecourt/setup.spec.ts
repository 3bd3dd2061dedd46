import { findChromium } from '@fuel-card/dev/prerequisites/chromium';
import { DEMO_SUPERVISOR } from '@fuel-card/dev/ready-terminal';
import { createPairingCode } from '@fuel-card/server/access/pairing-codes';
import { WRONG_PIN } from '@fuel-card/server/testing/fixtures';
import { expect, test } from '../harness/terminal-test.ts';
import { createTerminalDriver } from '../harness/terminal.ts';

test('a new terminal goes from its pairing code to a new attendant who can sell', async ({
  page,
  server,
  terminalUrl,
  terminalApi: { stationId },
}) => {
  const { code } = await createPairingCode({ stationId, terminalName: 'Pump 2' }, server);
  const terminal = createTerminalDriver(page);
  await page.goto(terminalUrl);
  await page.getByLabel('Pairing code').fill(code);
  await terminal.pressButton('Pair');

  await terminal.pressButton(/^Mariam Sanni/);
  await terminal.enterPin(DEMO_SUPERVISOR.pin);
  await terminal.openTab('Station');
  await terminal.pressButton('Manage the team');
  await terminal.pressButton('Add an attendant');
  await page.getByLabel('Full name').fill('<b>Rissi</b>');
  await terminal.pressButton('Add');
  const temporaryPin = await page.getByRole('dialog').getByRole('status').innerText();
  await terminal.pressButton('Done');
  await terminal.pressButton('Back');
  await terminal.pressButton('Sign out');

  const chosenPin = temporaryPin === '8024' ? '8025' : '8024';
  await terminal.pressButton(/^<b>Rissi/);
  await terminal.enterPin(temporaryPin);
  await terminal.expectText('Choose your new PIN');
  await terminal.enterPin(chosenPin);
  await terminal.enterPin(chosenPin);
  await terminal.pressButton('Open a shift');
  await terminal.expectHeading('Scan the QR code');
  await expect(page.getByRole('banner')).toContainText('Pump 2 · <b>Rissi</b>');
});

test('a wrong PIN shows how many tries are left', async ({ terminal }) => {
  await terminal.openTab('Station');
  await terminal.pressButton('Sign out');
  await terminal.pressButton(/^Koffi Agbo/);
  await terminal.enterPin(WRONG_PIN);
  await terminal.expectText('Wrong PIN. 4 tries left.');
});

test('a revoked terminal returns to pairing', async ({
  server,
  terminal,
  terminalApi: { stationId },
}) => {
  await server.database('terminals').where({ stationId }).update({ revokedAt: new Date() });
  await terminal.page.reload();
  await terminal.expectHeading('Pair this terminal');
});

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the terminal opens offline, and recovers by itself', async ({
    page,
    context,
    terminal,
  }) => {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await terminal.expectHeading('Connection needed');
    await context.setOffline(false);
    await terminal.expectHeading('Scan the QR code');
  });

  test('Chromium finds the terminal installable', async ({ playwright, terminalUrl }) => {
    // The headless shell reports no installability error for any page.
    const browser = await playwright.chromium.launch({ executablePath: findChromium(process.env) });
    const page = await browser.newPage();
    await page.goto(terminalUrl);
    const session = await page.context().newCDPSession(page);
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
    await browser.close();
    // Playwright's contexts are incognito, where nothing can be installed.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  });
});
