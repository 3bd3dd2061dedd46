import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { createHolder, createStation } from '../../../testing/fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const server = useTestServer();
let holder;
let station;

beforeAll(async () => {
  holder = await createHolder(server);
});

beforeEach(async () => {
  await server.database('stations').update({ active: false });
  station = await createStation(server, { openingHours: 'lun 6h-22h' });
});

function readList(knownVersion?) {
  const query = knownVersion ? `?knownVersion=${knownVersion}` : '';
  return requireSuccess(holder.get(`/stations${query}`));
}

function updateStation(changes) {
  return server.database('stations').where({ id: station.id }).update(changes);
}

test("the list has the active stations, their week and the network's time zone", async () => {
  const monday = [{ startMinute: 360, endMinute: 1320 }];
  expect(await readList()).toMatchObject({
    timeZone: 'Africa/Porto-Novo',
    openingHours: [{ text: 'lun 6h-22h', week: [monday, [], [], [], [], [], []] }],
    items: [{ id: station.id, lat: 6.35, lng: 2.41, openingHoursIndex: 0, fuels: station.fuels }],
  });
});

test('unreadable hours keep their text and have no week', async () => {
  await updateStation({ openingHours: 'selon arrivage' });
  expect((await readList()).openingHours).toEqual([{ text: 'selon arrivage', week: null }]);
});

test('the list is sorted by city, whatever the accents and case', async () => {
  for (const city of ['Parakou', 'Ékpè', 'abomey']) await createStation(server, { city });
  const cities = (await readList()).items.map(({ city }) => city);
  expect(cities).toEqual(['abomey', 'Cotonou', 'Ékpè', 'Parakou']);
});

test('an unchanged list is not sent again', async () => {
  const { version } = await readList();
  expect(await readList(version)).toEqual({ isUnchanged: true });
});

test('rewriting a row with the same values keeps the version', async () => {
  const { version } = await readList();
  await updateStation({ name: station.name });
  expect(await readList(version)).toEqual({ isUnchanged: true });
});

test('an edit made in SQL shows in the next answer', async () => {
  const { version } = await readList();
  await updateStation({ name: 'Cotonou Port' });
  expect((await readList(version)).items).toMatchObject([{ name: 'Cotonou Port' }]);
});

test('a fuel that is out of stock is reported', async () => {
  await updateStation({ outOfStockFuels: JSON.stringify(['diesel']) });
  expect((await readList()).items).toMatchObject([{ outOfStockFuels: ['diesel'] }]);
});

test.each([
  ['gzip', 'gzip'],
  ['identity', null],
])('with Accept-Encoding %s, Content-Encoding is %s', async (acceptedEncoding, expected) => {
  const response = await fetch(`${server.url}/stations`, {
    headers: { authorization: `Bearer ${holder.token}`, 'accept-encoding': acceptedEncoding },
  });
  expect(response.headers.get('content-encoding')).toBe(expected);
  expect((await response.json()).items).toHaveLength(1);
});
