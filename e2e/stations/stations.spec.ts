import { createHolder } from '../harness/api-fixtures.ts';
import { findDrawnFeature, getMapZoom, tapFeature } from '../harness/map.ts';
import { expect, SMALL_FRENCH_DARK_PHONE, test } from '../harness/phone.ts';

const NEAR_PARAKOU_CENTRE = { latitude: 9.33123, longitude: 2.63123 };
const SUNDAY_AT_23_00 = new Date('2027-01-10T23:00+01:00');

test.use({
  permissions: ['geolocation'],
  geolocation: NEAR_PARAKOU_CENTRE,
  // Opening hours follow the network's time zone, not the phone's.
  timezoneId: 'Africa/Abidjan',
});

/** In the order on screen, which a recycling list does not keep in the document. */
function listRowTexts(phone) {
  return phone
    .getByTestId('station-row')
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.innerText.replace(/\s+/g, ' ')),
    );
}

function getRow(phone, stationName) {
  return phone.getByTestId('station-row').filter({ hasText: stationName });
}

test.describe('the list', () => {
  test.beforeEach(async ({ phone, page, server }) => {
    // These tests do not need the map, which is slow to draw without a GPU.
    await page.route('**/styles/*', () => undefined);
    await phone.signIn(await createHolder(server));
  });

  test.afterAll(({ server }) => server.database('stations').where({ city: 'Ségbana' }).delete());

  test('is sorted by distance, without sending the position to the server', async ({
    phone,
    page,
  }) => {
    const sentTexts = [];
    page.on('request', (request) => sentTexts.push(request.url(), request.postData()));

    await phone.pressButton('Stations');

    await expect
      .poll(async () => (await listRowTexts(phone)).slice(0, 2))
      .toEqual([
        expect.stringMatching(/^Parakou Centre 660 m .* Petrol 700 UV\/L Diesel 750 UV\/L$/),
        expect.stringMatching(/^Parakou Gare 2.7 km/),
      ]);
    expect(sentTexts.join()).not.toContain('9.33');
  });

  test('is narrowed by an unaccented search, by fuel in stock and by open now', async ({
    phone,
    page,
    server,
  }) => {
    const fuels = JSON.stringify([{ fuelType: 'petrol', priceUv: 700 }]);
    const stations = [
      { name: 'Open late', openingHours: 'dim 18h-2h' },
      { name: 'Unknown hours', openingHours: 'selon arrivage' },
      { name: 'Closed', openingHours: '6h-22h30' },
      { name: 'Sold out', openingHours: '24/7', outOfStockFuels: '["petrol"]' },
      { name: 'No petrol', openingHours: '24/7', fuels: '[]' },
    ];
    await server
      .database('stations')
      .insert(
        stations.map((fields) => ({ city: 'Ségbana', lat: 10.93, lng: 3.69, fuels, ...fields })),
      );
    await page.clock.setSystemTime(SUNDAY_AT_23_00);
    await phone.pressButton('Stations');
    await page.getByRole('searchbox').fill('SEGBANA');

    await page.getByRole('checkbox', { name: 'Open now' }).click();
    await page.getByRole('checkbox', { name: 'Petrol' }).click();

    await expect
      .poll(() => listRowTexts(phone))
      .toEqual([
        expect.stringMatching(/^Open late .* Open until 02:00/),
        expect.stringMatching(/^Unknown hours .* Hours unknown/),
      ]);
  });

  test.describe('after a restart', () => {
    test.beforeEach(async ({ phone, page }) => {
      await phone.pressButton('Stations');
      await page.waitForFunction(() => Object.keys(localStorage).join().includes('stations'));
    });

    test('is shown offline, with its time', async ({ phone }) => {
      await phone.setOffline(true);
      await phone.openApp();
      await phone.typePin();

      await phone.pressButton('Stations');

      await expect(getRow(phone, 'Parakou Centre')).toBeVisible();
      await expect(phone.getText('Last updated')).toBeVisible();
    });

    test('is not downloaded again if it is unchanged', async ({ phone, page }) => {
      await phone.openApp();
      await phone.typePin();
      const response = page.waitForResponse(/\/stations(?:\?|$)/);

      await phone.pressButton('Stations');

      expect(await (await response).json()).toEqual({ isUnchanged: true });
      await expect(getRow(phone, 'Parakou Centre')).toBeVisible();
    });
  });
});

test.describe('the map', { tag: '@extended' }, () => {
  test.beforeEach(async ({ phone, server }) => {
    await phone.signIn(await createHolder(server));
  });

  test('zooms in on a tapped cluster', async ({ phone, page }) => {
    await phone.pressButton('Stations');
    await findDrawnFeature(page, 'holder-position-dot');
    // Every town has a station of that name, so the map frames the whole country.
    await page.getByRole('searchbox').fill('centre');
    await expect.poll(() => getMapZoom(page)).toBeLessThan(6);
    const cluster = await findDrawnFeature(page, 'stations-discs', (feature) => feature.cluster);
    const initialZoom = await getMapZoom(page);
    await phone.auditScreen('stations');

    await tapFeature(page, cluster);

    await expect.poll(() => getMapZoom(page)).toBeGreaterThan(initialZoom);
  });

  test("leads from a marker to the station's details and directions", async ({ phone, page }) => {
    await page.evaluate(() => (window.open = (url) => void (window.openedUrl = url)));
    await phone.pressButton('Stations');
    await page.getByRole('searchbox').fill('kandi');
    await expect.poll(() => getMapZoom(page)).toBeGreaterThan(12);

    await tapFeature(page, await findDrawnFeature(page, 'stations-discs'));
    await expect(page.getByRole('heading', { name: 'Kandi Centre' })).toBeVisible();
    await phone.auditScreen('station');
    await phone.pressButton('Directions');

    expect(await page.evaluate(() => window.openedUrl)).toBe(
      'geo:0,0?q=11.134,2.939(Kandi%20Centre)',
    );
  });

  for (const [resource, urlPattern] of [
    ['style', '**/styles/*'],
    ['tile data', '**/basemap.json'],
  ]) {
    test(`hides when its ${resource} fails, and the list stays`, async ({ phone, page }) => {
      await page.route(urlPattern, (route) => route.abort());

      await phone.pressButton('Stations');

      await expect(phone.getText('The map could not be loaded.')).toBeVisible();
      await expect(phone.getByTestId('map')).toHaveCount(0);
      await expect(getRow(phone, 'Parakou Centre')).toBeVisible();
    });
  }
});

test.describe('on a small phone, in French and in dark', { tag: '@extended' }, () => {
  test.use(SMALL_FRENCH_DARK_PHONE);

  test('a row opens the station, with its week', async ({ phone, page, server }) => {
    await phone.signIn(await createHolder(server, { language: 'fr' }));
    await phone.pressButton('Stations');
    await findDrawnFeature(page, 'stations-discs');
    await phone.auditScreen('stations-small');

    await getRow(phone, 'Parakou Centre').click();

    await expect(phone.getText('dimanche')).not.toHaveCount(0);
    await phone.auditScreen('station-small');
  });
});
