import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { createHolder, createSmsSession } from '../../../../testing/fixtures.ts';
import { requireSuccess } from '../../../../testing/http-client.ts';
import { createStaff, listStaffLog } from '../../../../testing/staff-fixtures.ts';
import { useTestServer } from '../../../../testing/test-server.ts';
import { listItems } from '../../../../testing/wallet-fixtures.ts';

const server = useTestServer();
let holder, staff;

beforeAll(async () => {
  await createHolder(server, { balanceUv: 100 });
  holder = await createHolder(server, {
    phone: '+2290196123456',
    fullName: 'Sènami N’Tcha',
    city: 'Parakou',
    balanceUv: 2_000,
  });
});

beforeEach(async () => {
  staff = await createStaff(server, 'support');
});

const searchHolders = (text) => requireSuccess(staff.post('/staff/holder-searches', { text }));

test.each(['01 96 12 34 56', '+229 0196123456', 'SENAMI', "n'tcha, sènami", 'senami parakou'])(
  'the search %s finds the holder',
  async (text) => {
    expect((await searchHolders(text)).items).toMatchObject([
      { id: holder.cardId, phoneSuffix: '3456' },
    ]);
  },
);

test('a wildcard in a search is plain text', async () => {
  expect((await searchHolders('%')).items).toEqual([]);
});

test("a holder's record tells which sessions have proved the PIN", async () => {
  await createSmsSession(server, holder.phone);
  const { sessions } = await requireSuccess(staff.get(`/staff/holders/${holder.cardId}`));
  expect(sessions).toMatchObject([{ hasProvedPin: false }, { hasProvedPin: true }]);
});

test('staff see the transactions that the holder sees', async () => {
  expect(await listItems(staff, `/staff/holder-transactions?cardId=${holder.cardId}`)).toEqual(
    await listItems(holder, '/transactions'),
  );
});

test.each(['/staff/holders/', '/staff/holder-transactions?cardId='])(
  'repeated reads of %s are logged as one view',
  async (path) => {
    await staff.get(path + holder.cardId);
    await staff.get(path + holder.cardId);
    expect(await listStaffLog(server, staff)).toMatchObject([
      { action: 'holder_viewed', cardId: holder.cardId },
    ]);
  },
);

test('an unknown holder is not found', async () => {
  expect((await staff.get(`/staff/holders/${randomUUID()}`)).body.code).toBe('not_found');
});
