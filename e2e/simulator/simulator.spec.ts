import { createHolder } from '../harness/api-fixtures.ts';
import { findDrawnFeature, tapMap } from '../harness/map.ts';
import { expect, SMALL_FRENCH_DARK_PHONE, test } from '../harness/phone.ts';

const COTONOU = { lat: 6.365, lng: 2.418 };
const PARAKOU = { lat: 9.337, lng: 2.63 };

async function typeDieselTrip(phone) {
  await phone.getField('Distance').fill('410');
  await phone.getField('Consumption').fill('6.4');
  await phone.page.getByRole('radio', { name: 'Diesel' }).click();
}

async function choosePlace(phone, endpoint, townName) {
  await phone.pressButton(new RegExp(`^${endpoint} `));
  await phone.page.getByRole('searchbox').fill(townName.toLowerCase());
  await phone.pressButton(`${townName} Bénin`);
}

test.describe('with a balance of 20,000', () => {
  let holder;

  test.beforeEach(async ({ phone, server }) => {
    holder = await createHolder(server, { balanceUv: 20_000, city: 'kandi' });
    await phone.signIn(holder);
    await phone.pressButton('Simulator');
  });

  test("410 km at 6.4 L/100 km costs 19,680 UV at the price in the holder's city", async ({
    phone,
  }) => {
    await typeDieselTrip(phone);

    await expect(phone.getText('Price at Kandi Centre')).toBeVisible();
    await expect(phone.getByTestId('trip-result')).toHaveText('19,680 UV26.24 Lfor 410 km');
    await expect(phone.getText('Your balance covers it, with 320 UV left.')).toBeVisible();
    await phone.auditScreen('simulator');
  });

  test('a return trip that is not covered opens Top up with the shortfall plus the fee', async ({
    phone,
    page,
  }) => {
    await typeDieselTrip(phone);
    await page.getByRole('switch', { name: 'Return trip' }).click();
    await expect(phone.getText('Your balance is 19,360 UV short.')).toBeVisible();

    await phone.pressButton('Top up the difference');
    await page.getByRole('radio', { name: /Kora Money/ }).click();

    await expect(phone.getText('19,756 UV').first()).toBeVisible();
  });

  test('offline after a restart, the vehicle list and the cached price give a cost', async ({
    phone,
    page,
  }) => {
    await page.waitForFunction(() => Object.keys(localStorage).join().includes('stations'));
    await phone.setOffline(true);
    await phone.openApp();
    await phone.typePin();
    await phone.pressButton('Simulator');

    await phone.getField('Distance').fill('100');
    await phone.pressButton('Find my vehicle');
    await phone.pressButton('Motorbike');
    await phone.pressButton(/^Motorbike 4-11 kW/);
    await phone.pressButton(/^Motorbike 4-11 kW 2016/);

    await expect(phone.getByTestId('trip-result')).toContainText('1,680 UV');
  });

  test('a vehicle that is found despite typos is saved on the server', async ({ phone, page }) => {
    await phone.pressButton('Find my vehicle');
    await page.getByRole('searchbox').fill('toyta corola 2015');
    await phone.pressButton(/^Toyota Corolla 2015/);
    await expect(phone.getText('Laboratory rating (Natural Resources Canada)')).toBeVisible();

    await phone.pressButton('Save this vehicle');
    await phone.getField('Tank size (optional)').fill('50,5');
    await phone.pressButton('Save');

    await expect(page.getByRole('checkbox', { name: 'Toyota Corolla 2015' })).toBeChecked();
    const lPer100km = await phone.getField('Consumption').inputValue();
    expect((await holder.get('/vehicles')).body.items).toMatchObject([
      { lPer100km, fuelType: 'petrol', tankLitres: '50.5' },
    ]);
  });

  test(
    'two places tapped on the map give a drawn route and its road distance',
    { tag: '@extended' },
    async ({ phone, page }) => {
      await phone.pressButton('Choose on the map');
      const response = page.waitForResponse('**/route/v1');

      await tapMap(page, PARAKOU);
      await expect(phone.getText('Near Parakou')).toBeVisible();
      await tapMap(page, COTONOU);
      await findDrawnFeature(page, 'trip-route');
      await phone.auditScreen('route');
      await phone.pressButton('Use this distance');

      const { trip } = await (await response).json();
      expect(Number(await phone.getField('Distance').inputValue())).toBeCloseTo(
        trip.summary.length,
        0,
      );
    },
  );

  test(
    'when routing fails, the holder is asked for the distance and gets no estimate',
    { tag: '@extended' },
    async ({ phone, page }) => {
      await page.route(/\/(?:route\/v1|styles\/)/, (route) => route.abort());
      await phone.pressButton('Choose on the map');

      await choosePlace(phone, 'From', 'Cotonou');
      await choosePlace(phone, 'To', 'Parakou');

      await expect(phone.getText('The road distance could not be calculated.')).toBeVisible();
      await phone.auditScreen('route-failed');
      await phone.pressButton('Type the distance');
      await expect(phone.getField('Distance')).toBeEmpty();
    },
  );
});

test.describe(
  'on a small phone with a position, in French and in dark',
  { tag: '@extended' },
  () => {
    test.use({
      ...SMALL_FRENCH_DARK_PHONE,
      permissions: ['geolocation'],
      geolocation: { latitude: 9.346, longitude: 2.612 },
    });

    test('a trip between named places is priced at the nearest station that sells the fuel', async ({
      phone,
      page,
      server,
    }) => {
      await phone.signIn(await createHolder(server, { language: 'fr' }));
      await phone.pressButton('Simulateur');

      await phone.pressButton('Choisir sur le plan');
      await choosePlace(phone, 'Départ', 'Parakou');
      await choosePlace(phone, 'Arrivée', 'Cotonou');
      await findDrawnFeature(page, 'trip-route');
      await phone.auditScreen('route-small');
      await phone.pressButton('Utiliser cette distance');
      await phone.getField('Consommation').fill('6,4');

      await expect(phone.getText('Parakou – Cotonou, par la route')).toBeVisible();
      // Parakou Gare is nearer, but sells only diesel.
      await expect(phone.getText('Prix à Parakou Centre, à 2,2 km')).toBeVisible();
      await phone.auditScreen('simulator-small');
    });
  },
);
