import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from '@jest/globals';
import { createHolder, createOperator, requestTopUp } from '../../../testing/fixtures.ts';
import { createTerminal } from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { createStaff, listStaffLog } from '../../../testing/staff-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { listItems } from '../../../testing/wallet-fixtures.ts';

const NO_CEILINGS = { maxBalanceUv: null, maxMonthlyTopUpUv: null, maxDailyTransferUv: null };

const server = useTestServer();
let admin;

beforeAll(async () => {
  admin = await createStaff(server);
});

describe('operators and rules', () => {
  test.each([
    ['1,5', '1.5'],
    ['0', '0'],
  ])('holders see a rate of %s as %s', async (ratePercent, expectedRate) => {
    const { id } = await createOperator(server);
    await requireSuccess(admin.patch(`/staff/operators/${id}`, { ratePercent }));
    const operators = await listItems(await createHolder(server), '/operators');
    expect(operators.find((operator) => operator.id === id).ratePercent).toBe(expectedRate);
  });

  test.each([
    [{ maxAmount: 50 }, { maxAmount: 'below_minimum' }],
    [{ minAmount: 1 }, { minAmount: 'consumed_by_fee' }],
  ])('the change %j is refused with %j, and not logged', async (changes, expectedFields) => {
    const [{ id }, staff] = [await createOperator(server), await createStaff(server)];
    expect((await staff.patch(`/staff/operators/${id}`, changes)).body.fields).toEqual(
      expectedFields,
    );
    expect(await listStaffLog(server, staff)).toEqual([]);
  });

  test('points cannot be worth the whole spend', async () => {
    const rule = { pointsPerUvSpent: '0.2', uvPerPoint: '5', minConvert: 100 };
    const { body } = await admin.put('/staff/points-rule', rule);
    expect(body.fields).toEqual({ uvPerPoint: 'worth_the_whole_spend' });
  });

  test('a ceiling applies until it is lifted', async () => {
    const [holder, operator] = [await createHolder(server), await createOperator(server)];
    await requireSuccess(admin.put('/staff/ceilings', { ...NO_CEILINGS, maxBalanceUv: 1_000 }));
    expect((await requestTopUp(holder, operator, 5_000)).body.code).toBe('limit_reached');
    await requireSuccess(admin.put('/staff/ceilings', NO_CEILINGS));
    expect((await requestTopUp(holder, operator, 5_000)).status).toBe(200);
  });

  test.each(['/staff/points-rule', '/staff/ceilings'])(
    '%s accepts what it returns',
    async (path) => {
      const values = await requireSuccess(admin.get(path));
      expect((await admin.put(path, values)).body).toEqual(values);
    },
  );
});

describe('terminals and supervisors', () => {
  test('a revoked terminal is refused', async () => {
    const terminal = await createTerminal(server);
    await requireSuccess(admin.post(`/staff/terminals/${terminal.id}/revoke`));
    expect((await terminal.get('/terminal/station')).body.code).toBe('unauthenticated');
  });

  test('a pairing code needs an existing station', async () => {
    const path = `/staff/stations/${randomUUID()}/pairing-codes`;
    expect((await admin.post(path, { terminalName: 'Pump 1' })).body.code).toBe('not_found');
  });

  test("a supervisor's reset PIN only lets them choose a new one", async () => {
    const terminal = await createTerminal(server);
    const attendantId = terminal.supervisorId;
    const { temporaryPin } = await requireSuccess(
      admin.post(`/staff/attendants/${attendantId}/reset-pin`),
    );
    const { body } = await terminal.post('/terminal/sign-in', { attendantId, pin: temporaryPin });
    expect(body.code).toBe('pin_required');
  });

  test("a removed supervisor leaves the station's list", async () => {
    const { stationId, supervisorId } = await createTerminal(server);
    await requireSuccess(admin.send('DELETE', `/staff/attendants/${supervisorId}`));
    const attendants = await listItems(admin, `/staff/attendants?stationId=${stationId}`);
    expect(attendants.map(({ role }) => role)).toEqual(['attendant']);
  });
});
