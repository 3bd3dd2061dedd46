import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { requireSuccess } from '../../../testing/http-client.ts';
import { createStaff } from '../../../testing/staff-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const HEADER = 'Nom;Ville;Latitude;Longitude;Horaires;Prix essence;Prix gasoil';
const AKPAKPA = 'Akpakpa;Cotonou;6,370112;2,450334;24h/24;700;750';
const ZONGO = 'Zongo;Parakou;9,35;2,62;lun-sam 6h-22h;;1 050 FCFA';

const server = useTestServer();
let admin;

beforeAll(async () => {
  admin = await createStaff(server);
});

beforeEach(async () => {
  await server.database('stations').delete();
});

function createRequest(rows) {
  const base64 = Buffer.from([HEADER, ...rows].join('\n')).toString('base64');
  return { file: { name: 'stations.csv', base64 } };
}

function importRows(...rows) {
  return admin.post('/staff/station-imports', createRequest(rows));
}

function previewRows(...rows) {
  return requireSuccess(admin.post('/staff/station-imports/preview', createRequest(rows)));
}

async function listStations() {
  return (await requireSuccess(admin.get('/staff/stations'))).items;
}

test('French headers, decimal commas and typed hours are understood', async () => {
  await requireSuccess(importRows(AKPAKPA, ZONGO));
  expect(await listStations()).toMatchObject([
    { name: 'Akpakpa', lat: 6.370112, lng: 2.450334, openingHours: '24/7', petrolPriceUv: 700 },
    { name: 'Zongo', openingHours: 'Mo-Sa 06:00-22:00', petrolPriceUv: null, dieselPriceUv: 1050 },
  ]);
});

test('a negative longitude is read in each spreadsheet format', async () => {
  const { sampleRows } = await previewRows(
    'Plateau;Abidjan;5,32;-4,01;;;',
    'Cocody;Abidjan;5,35;(3,98);;;',
    'Abobo;Abidjan;5,42;4,02-;;;',
  );
  expect(sampleRows.map(({ lng }) => lng)).toEqual([-4.01, -3.98, -4.02]);
});

test('a preview stores nothing', async () => {
  expect((await previewRows(AKPAKPA)).counts.created).toBe(1);
  expect(await listStations()).toEqual([]);
});

test("a preview names each row's problem", async () => {
  const { errors } = await previewRows(AKPAKPA, ';Bohicon;97;2;le matin;0;', AKPAKPA);
  expect(errors).toEqual([
    { rowNumber: 3, field: 'name', problem: 'empty' },
    { rowNumber: 3, field: 'lat', value: '97', problem: 'out_of_range' },
    { rowNumber: 3, field: 'openingHours', value: 'le matin', problem: 'unknown_hours' },
    { rowNumber: 3, field: 'petrolPriceUv', value: '0', problem: 'out_of_range' },
    { rowNumber: 4, value: '2', problem: 'repeated_station' },
  ]);
});

test('one invalid row prevents the whole import', async () => {
  const { body } = await importRows(AKPAKPA, 'Zongo;Parakou;nord;2,62;;;');
  expect(body.reason).toBe('invalid_rows');
  expect(await listStations()).toEqual([]);
});

test('importing a file twice at once makes no duplicates', async () => {
  const responses = await Promise.all([importRows(AKPAKPA, ZONGO), importRows(AKPAKPA, ZONGO)]);
  expect(responses.map(({ body }) => body.unchanged).sort()).toEqual([0, 2]);
  expect(await listStations()).toHaveLength(2);
});

test('a later import updates filled cells, and keeps the values of empty ones', async () => {
  await requireSuccess(importRows(AKPAKPA));
  await requireSuccess(importRows('Akpakpa;Cotonou;6,370112;2,450334;;;790'));
  expect(await listStations()).toMatchObject([
    { openingHours: '24/7', petrolPriceUv: 700, dieselPriceUv: 790 },
  ]);
});
