import { beforeAll, describe, expect, test } from '@jest/globals';
import { requireSuccess } from '../../../testing/http-client.ts';
import { createStaff, listStaffLog } from '../../../testing/staff-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const STATION = {
  name: 'Akpakpa',
  city: 'Cotonou',
  lat: 6.37,
  lng: 2.45,
  openingHours: '',
  petrolPriceUv: 700,
  dieselPriceUv: 750,
  active: true,
};

const server = useTestServer();
let admin;

beforeAll(async () => {
  admin = await createStaff(server);
});

function createStation(fields = {}) {
  return requireSuccess(admin.post('/staff/stations', { ...STATION, ...fields }));
}

function readStation({ id }) {
  return requireSuccess(admin.get(`/staff/stations/${id}`));
}

describe('a station', () => {
  test('typed hours are stored in the standard syntax', async () => {
    const station = await createStation({ openingHours: 'lun-sam 6h-22h' });
    expect(station.openingHours).toBe('Mo-Sa 06:00-22:00');
  });

  test('hours that cannot be read are refused', async () => {
    const { body } = await admin.post('/staff/stations', { ...STATION, openingHours: 'le matin' });
    expect(body.fields).toEqual({ openingHours: 'unknown_hours' });
  });

  test('a code belongs to one station, in any letter case', async () => {
    await createStation({ code: 'COT-1' });
    const { body } = await admin.post('/staff/stations', { ...STATION, code: 'cot-1' });
    expect(body.fields).toEqual({ code: 'already_used' });
  });

  test('clearing one price removes that fuel and keeps the other', async () => {
    const { id } = await createStation();
    await requireSuccess(admin.patch(`/staff/stations/${id}`, { petrolPriceUv: null }));
    const { fuels } = await server.database('stations').where({ id }).first();
    expect(fuels).toEqual([{ fuelType: 'diesel', priceUv: 750 }]);
  });

  test('an edit logs only the values that changed', async () => {
    const { id } = await createStation();
    await admin.patch(`/staff/stations/${id}`, { city: 'Cotonou', dieselPriceUv: 760 });
    const [entry] = await listStaffLog(server, admin);
    expect(entry.details).toEqual({ dieselPriceUv: { from: 750, to: 760 } });
  });

  test.each(['finance', 'support'])('%s cannot edit it', async (role) => {
    const { id } = await createStation();
    const staff = await createStaff(server, role);
    expect((await staff.patch(`/staff/stations/${id}`, { dieselPriceUv: 1 })).status).toBe(403);
  });
});

describe('the list', () => {
  async function listNames(query) {
    const { items } = await requireSuccess(admin.get(`/staff/stations?${query}`));
    return items.map(({ name }) => name);
  }

  test('a search ignores case, accents and word order', async () => {
    await createStation({ name: 'Étoile Rouge', city: 'Sèmè' });
    expect(await listNames('q=SEME etoile')).toEqual(['Étoile Rouge']);
  });

  test('a search treats % as text', async () => {
    await createStation({ name: '100% Service' });
    expect(await listNames('q=%25')).toEqual(['100% Service']);
  });

  test('a page holds its share of the sorted matches, and their total', async () => {
    for (const name of ['B', 'C', 'A']) await createStation({ name, city: 'Djougou' });
    const { body } = await admin.get('/staff/stations?q=djougou&order=DESC&perPage=2&page=2');
    expect(body).toMatchObject({ items: [{ name: 'A' }], total: 3, hasNextPage: false });
  });

  test('only the listed fields can sort it', async () => {
    expect((await admin.get('/staff/stations?sort=fuels')).body.fields).toEqual({
      sort: 'invalid',
    });
  });
});

describe('a price change', () => {
  function changeDieselPrice(priceUv, options = {}) {
    return requireSuccess(
      admin.post('/staff/price-changes', { fuelType: 'diesel', priceUv, ...options }),
    );
  }

  test('it changes one fuel at the selected stations only', async () => {
    const [selected, other] = [await createStation(), await createStation()];
    await changeDieselPrice(800, { stationIds: [selected.id] });
    expect(await readStation(selected)).toEqual({ ...selected, dieselPriceUv: 800 });
    expect(await readStation(other)).toEqual(other);
  });

  test('with no selection it reaches every station that sells the fuel', async () => {
    const [seller, nonSeller] = [
      await createStation(),
      await createStation({ dieselPriceUv: null }),
    ];
    await changeDieselPrice(810);
    expect((await readStation(seller)).dieselPriceUv).toBe(810);
    expect((await readStation(nonSeller)).dieselPriceUv).toBeNull();
  });

  test('on request it adds the fuel where it is missing', async () => {
    const station = await createStation({ dieselPriceUv: null });
    await changeDieselPrice(820, { stationIds: [station.id], addsMissingFuel: true });
    expect((await readStation(station)).dieselPriceUv).toBe(820);
  });

  test("it logs each station's previous price", async () => {
    const { id } = await createStation();
    await changeDieselPrice(830, { stationIds: [id] });
    const [entry] = await listStaffLog(server, admin);
    expect(entry).toMatchObject({
      subjectId: id,
      details: { dieselPriceUv: { from: 750, to: 830 } },
    });
  });
});
