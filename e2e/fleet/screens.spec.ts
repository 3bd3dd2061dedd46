import { randomUUID } from 'node:crypto';
import {
  addDriver,
  addVehicle,
  attachReading,
  requestException,
} from '@fuel-card/server/testing/fleet-fixtures';
import { payForFuel, submitSale } from '@fuel-card/server/testing/fuel-fixtures';
import { requireSuccess } from '@fuel-card/server/testing/http-client';
import { createHolder, createTerminal } from '../harness/api-fixtures.ts';
import { confirmDebit } from '../harness/phone-payment.ts';
import { decodeQrCode } from '../harness/phone-qr-code.ts';
import { openLink } from '../harness/phone-wallet.ts';
import { expect, SMALL_FRENCH_DARK_PHONE, test, type Phone } from '../harness/phone.ts';
import { COMPANY, enterReading, showCompanyCode } from './fleet-steps.ts';

test.use(SMALL_FRENCH_DARK_PHONE);

/** A company whose driver has filled its vehicle twice, and has 7,500 UV left today. */
async function createActiveFleet(server) {
  const owner = await createHolder(server, { ...COMPANY, language: 'fr' });
  const terminal = await createTerminal(server);
  const vehicle = await addVehicle(owner);
  const driver = await addDriver(server, owner, {
    name: 'Koffi Agbodjan',
    holder: await createHolder(server, { language: 'fr', balanceUv: 4_900 }),
    rules: { limitsUv: { day: 60_000, month: 400_000 }, stationIds: [terminal.stationId] },
  });
  await requireSuccess(payForFuel(attachReading(driver, vehicle, 10_000), terminal, 22_500));
  await requireSuccess(payForFuel(attachReading(driver, vehicle, 1_050), terminal, 30_000));
  return { owner, terminal, vehicle, driver };
}

async function auditScreen(phone: Phone, name: string, expectedText: string) {
  await phone.getText(expectedText).first().waitFor();
  await phone.auditScreen(`fleet-${name}`);
}

test('an owner corrects a mistyped odometer from its warning', async ({ server, phone }) => {
  const { owner, terminal, vehicle, driver } = await createActiveFleet(server);
  await requestException(attachReading(driver, vehicle, 10_600), terminal, 15_000);
  await phone.signIn(owner);
  await phone.pressButton(/^Ma flotte/);
  await auditScreen(phone, 'overview', 'demande une exception');
  await phone.pressButton('1 achat à vérifier');
  await phone.pressButton(/Le compteur recule/);
  await auditScreen(phone, 'refuel', 'Corriger le compteur');
  await phone.pressButton('Corriger le compteur');
  await enterReading(phone, '10.500');
  await auditScreen(phone, 'reading', 'Pas plein');
  await phone.pressButton('Enregistrer');
  await phone.getText('D’abord saisi').waitFor();

  await openLink(phone, `/vehicles/${vehicle.id}`);
  await expect(phone.getByTestId('consumption')).toContainText('8 L/100 km');
});

test('an owner sets a night shift', async ({ server, phone }) => {
  const { owner, driver } = await createActiveFleet(server);
  await phone.signIn(owner);
  await openLink(phone, `/fleet/drivers/${driver.id}`);
  await auditScreen(phone, 'driver', 'Aujourd’hui');
  await phone.pressButton('Modifier');
  await phone.page.getByRole('checkbox', { name: 'Dim' }).click();
  await phone.getField('Heure de début').fill('22h');
  await phone.getField('Heure de fin').fill('6,30');
  await auditScreen(phone, 'rules', 'Heure de fin');
  await phone.pressButton('Enregistrer les règles');
  await phone.typePin();

  await expect(phone.getByTestId('driver-rules')).toContainText(
    /Ven, Sam\s*Heures\s*22:00 – 06:30/,
  );
});

test("a driver's refused fill can be lowered to what the rules allow", async ({
  server,
  phone,
}) => {
  const { terminal, driver } = await createActiveFleet(server);
  await phone.signIn(driver);
  const token = await showCompanyCode(phone, '10600');
  await requireSuccess(terminal.post('/terminal/fills', { token, fuelType: 'diesel' }));
  await phone.getField('Montant maximum').fill('20000');
  await phone.pressButton('Continuer');
  await confirmDebit(phone);
  await auditScreen(phone, 'refusal', 'Plafond du jour dépassé');
  await phone.pressButton('Fermer');
  await phone.pressButton('7 500');
  await phone.pressButton('Continuer');
  await confirmDebit(phone);

  await expect(phone.getText('réservés sur la carte entreprise')).toBeVisible();
});

test('a driver can still pay with the personal card', async ({ server, phone }) => {
  const { terminal, driver } = await createActiveFleet(server);
  await phone.signIn(driver);
  await phone.pressButton('Payer');
  await auditScreen(phone, 'chooser', 'Carte personnelle');
  await phone.pressButton(/^Carte personnelle/);
  await phone.typePin();
  await requireSuccess(submitSale(terminal, await decodeQrCode(phone.page), 3_000));
  await confirmDebit(phone);

  await expect(phone.receipt).toContainText(/Nouveau solde\s*1\s900/);
});

test("the simulator offers an individual's measured consumption", async ({ server, phone }) => {
  const holder = await createHolder(server, { language: 'fr', balanceUv: 98_000 });
  const terminal = await createTerminal(server);
  const vehicleId = randomUUID();
  const vehicle = { label: 'Corolla', lPer100km: '6.4', fuelType: 'diesel' };
  await requireSuccess(holder.put(`/vehicles/${vehicleId}`, vehicle));
  const firstSale = await requireSuccess(payForFuel(holder, terminal, 30_000));
  const firstReading = { vehicleId, odometerKm: 10_000, isTankFull: true };
  await requireSuccess(holder.put(`/refuels/${firstSale.id}`, firstReading));
  const secondSale = await requireSuccess(payForFuel(holder, terminal, 30_000));

  await phone.signIn(holder);
  await phone.tapPush({ transactionId: secondSale.id });
  await phone.pressButton('Véhicule et compteur');
  await phone.pressButton('Ajouter le compteur');
  await enterReading(phone, '10500');
  await phone.pressButton('Enregistrer');
  await phone.getButton('Corriger le compteur').waitFor();
  await openLink(phone, '/simulator');
  await phone.page.getByRole('checkbox', { name: 'Corolla' }).click();
  await phone.pressButton('Utiliser ce chiffre');

  await expect(phone.getField(/^Consommation/)).toHaveValue('8');
});
