import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from '@jest/globals';
import { requireSuccess } from '../../../testing/http-client.ts';
import { createStaff } from '../../../testing/staff-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const STATION = {
  code: 'COT-1',
  city: 'Cotonou',
  lat: 6.370412,
  lng: 2.450334,
  openingHours: '6h-22h',
  dieselPriceUv: 750,
};
const SHOP_ITEM = { priceUv: 3000, stock: 5 };
const OPERATOR = {
  code: 'prompt',
  ratePercent: '1,50',
  minAmount: 100,
  maxAmount: 5000,
};

const server = useTestServer();
let admin;

beforeAll(async () => {
  admin = await createStaff(server);
});

describe.each([
  ['/staff/stations', STATION],
  ['/staff/shop-items', SHOP_ITEM],
  ['/staff/operators', OPERATOR],
])('POST %s, repeated with the same id', (path, fields) => {
  const body = { ...fields, id: randomUUID(), name: 'Étoile', active: true };
  let record;

  beforeAll(async () => {
    record = await requireSuccess(admin.post(path, body));
  });

  test('answers with the first record', async () => {
    expect(await requireSuccess(admin.post(path, body))).toEqual(record);
  });

  test('is refused if a field differs', async () => {
    const response = await admin.post(path, { ...body, name: 'Marina' });
    expect(response.body).toMatchObject({ code: 'conflict', reason: 'already_created' });
  });
});
