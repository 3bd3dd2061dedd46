import { DEMO_SUPERVISOR } from '@fuel-card/dev/ready-terminal';
import { approveFill, issueToken } from '@fuel-card/server/testing/fuel-fixtures';
import { createShopItem, placeOrder } from '@fuel-card/server/testing/wallet-fixtures';
import { expectAccessible } from '../harness/accessibility.ts';
import { saveScreenshot } from '../harness/screenshots.ts';
import { expect, test } from '../harness/terminal-test.ts';

test.use({ locale: 'fr-FR', viewport: { width: 320, height: 568 } });

async function checkScreen(page, name) {
  await expect(page.getByText('Chargement…')).toBeHidden();
  const overflowWidth = await page
    .locator('main')
    .evaluate((main) => main.scrollWidth - main.clientWidth);
  expect(overflowWidth, `${name} scrolls sideways`).toBe(0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `terminal-${colorScheme}-${name}`);
  }
  await expectAccessible(page);
}

async function readRequest(holder, { id }) {
  return (await holder.get(`/payment-tokens/${id}?wait=25`)).body.request;
}

test(
  'every screen is accessible, and fits 320 points in French',
  { tag: '@extended' },
  async ({ page, server, terminal, terminalApi, holder }) => {
    const { pressButton, expectHeading, openTab } = terminal;
    const item = await createShopItem(server, { name: 'Huile moteur 15W-40, bidon de 5 L' });
    await placeOrder(holder, terminalApi.stationId, [{ ...item, qty: 2 }]);

    async function startDieselSale() {
      const paymentToken = await issueToken(holder);
      await page.getByLabel('code court').fill(paymentToken.shortCode);
      await pressButton('Continuer');
      await page.getByRole('radio', { name: 'Gasoil' }).check();
      return paymentToken;
    }

    await checkScreen(page, 'scan');
    const declinedToken = await startDieselSale();
    await page.getByLabel('Montant').fill('125000');
    await checkScreen(page, 'entry');
    await pressButton('Demander le paiement');
    await expectHeading('En attente');
    await checkScreen(page, 'waiting');
    await holder.post(`/payment-requests/${(await readRequest(holder, declinedToken)).id}/decline`);
    await expectHeading('Refusé');
    await checkScreen(page, 'declined');

    await pressButton('Nouvelle vente');
    const fillToken = await startDieselSale();
    await pressButton('Faire le plein');
    await approveFill(holder, await readRequest(holder, fillToken), 10_000);
    await expectHeading(/servez jusqu’à/);
    await page.getByLabel('Montant').fill('8400');
    await checkScreen(page, 'pour');
    await pressButton('Encaisser');
    await checkScreen(page, 'charge');
    await pressButton('Encaisser 8 400 UV');
    await expectHeading('Payé');
    await checkScreen(page, 'paid');

    await pressButton('Reçu');
    await pressButton('Corriger');
    await page.getByLabel('Montant').fill('6000');
    await page.getByLabel('Motif').fill('La pompe s’est arrêtée avant la fin');
    await checkScreen(page, 'correction');
    await pressButton('Continuer');
    await checkScreen(page, 'correction-pin');
    await terminal.enterPin(DEMO_SUPERVISOR.pin);
    await terminal.expectText('Montant déduit');
    await checkScreen(page, 'receipt');
    await openTab('Reçus');
    await expectHeading('Reçus');
    await checkScreen(page, 'receipts');

    await openTab('Commandes');
    await expectHeading('Commandes');
    await checkScreen(page, 'orders');
    await openTab('Quart');
    await expectHeading('Quart n° 1');
    await checkScreen(page, 'shift');
    await pressButton('Rapport');
    await expectHeading('Rapport de quart');
    await checkScreen(page, 'report');

    await openTab('Station');
    await pressButton('Changer de pompiste');
    await expectHeading('Qui est à la pompe ?');
    await checkScreen(page, 'sign-in');
    await pressButton(/^Mariam Sanni/);
    await checkScreen(page, 'pin');
    await terminal.enterPin(DEMO_SUPERVISOR.pin);
    await openTab('Station');
    await expectHeading('Station');
    await checkScreen(page, 'station');
    await pressButton('Gérer l’équipe');
    await expectHeading('Équipe');
    await checkScreen(page, 'team');

    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await expectHeading('Associer ce terminal');
    await checkScreen(page, 'pairing');
  },
);
