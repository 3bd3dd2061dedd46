import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { createHolder, readHome, setPointsRule } from '../../../testing/fixtures.ts';
import {
  authorizeFill,
  chargeFill,
  createTerminal,
  readRequestStatus,
  readStationBalance,
  sellFuel,
} from '../../../testing/fuel-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { defineOperation } from '../../operations/operation.ts';
import { decideLateCharge } from '../../wallet/late-charge.ts';
import { lockSaleRows } from '../../wallet/sale.ts';

const HOLD_LIFETIME_SECONDS = 1_800;

const server = useTestServer();
let terminal;
let holder;
let fill;

beforeAll(() => setPointsRule(server));

beforeEach(async () => {
  terminal = await createTerminal(server);
  holder = await createHolder(server, { balanceUv: 12_000 });
  fill = await authorizeFill(holder, terminal, 10_000);
});

function listReviewItems({ id }) {
  return server.database('reviewItems').where({ kind: 'late_charge', reference: id });
}

function settleLateCharge(resolution) {
  const ids = { id: fill.id, holderCardId: holder.cardId, payingCardId: holder.cardId };
  return server.services.runner.run(
    defineOperation({
      name: 'settle-late-charge',
      rows: lockSaleRows(ids),
      decide: (rows, now) => decideLateCharge(rows, resolution, now),
    }),
  );
}

test('a charge and the lapse of its hold, in two processes, have one winner', async () => {
  const holders = await Promise.all(
    Array.from({ length: 8 }, () => createHolder(server, { balanceUv: 12_000 })),
  );
  const fills = await Promise.all(holders.map((each) => authorizeFill(each, terminal, 10_000)));
  // The second process keeps the present time, so for it no hold is due.
  const url = await server.startSecondProcess();
  await terminal.get('/terminal/station', { url });

  await Promise.all([
    ...fills.map((each) => chargeFill(terminal, each, 8_400, { url })),
    server.advanceClock(HOLD_LIFETIME_SECONDS),
  ]);

  for (const [index, each] of fills.entries()) {
    const outcome = {
      status: await readRequestStatus(terminal, each),
      availableUv: (await readHome(holders[index])).availableUv,
      reviewItemCount: (await listReviewItems(each)).length,
    };
    expect([
      { status: 'paid', availableUv: 3_600, reviewItemCount: 0 },
      { status: 'in_review', availableUv: 12_000, reviewItemCount: 1 },
    ]).toContainEqual(outcome);
  }
});

test('a charge at the deadline is late, even before the due work has run', async () => {
  await server
    .database('paymentRequests')
    .where({ id: fill.id })
    .update({ expiresAt: server.clock.now() });
  expect((await chargeFill(terminal, fill, 8_400)).body.status).toBe('in_review');
  expect((await readHome(holder)).availableUv).toBe(12_000);
});

describe('a charge after the hold has lapsed', () => {
  beforeEach(async () => {
    await server.advanceClock(HOLD_LIFETIME_SECONDS);
    await chargeFill(terminal, fill, 8_400);
  });

  test('moves no money', async () => {
    expect((await readHome(holder)).availableUv).toBe(12_000);
    expect(await readStationBalance(server, terminal.stationId)).toBe(0);
  });

  test('is kept for staff, once', async () => {
    await chargeFill(terminal, fill, 9_000);
    expect(await listReviewItems(fill)).toMatchObject([
      { cardId: holder.cardId, details: { amountUv: 8_400, litres: '11.2', ceilingUv: 10_000 } },
    ]);
  });

  test("is reported apart from the shift's total", async () => {
    const { body } = await terminal.get(`/terminal/shifts/${terminal.shiftId}`);
    expect(body).toMatchObject({ inReviewUv: 8_400, total: { amountUv: 0 } });
  });

  test.each([
    ['charge_holder', 3_600, 8_400],
    ['write_off', 12_000, 8_400],
    ['reject', 12_000, 0],
  ])(
    'settled by %s leaves the holder %i, and the station and its shift %i',
    async (resolution, holderUv, stationUv) => {
      await settleLateCharge(resolution);
      const { body: report } = await terminal.get(`/terminal/shifts/${terminal.shiftId}`);
      expect((await readHome(holder)).balanceUv).toBe(holderUv);
      expect(await readStationBalance(server, terminal.stationId)).toBe(stationUv);
      expect(report).toMatchObject({ inReviewUv: 0, total: { amountUv: stationUv } });
    },
  );

  test('cannot be settled twice', async () => {
    await settleLateCharge('write_off');
    await expect(settleLateCharge('charge_holder')).rejects.toThrow('request_written_off');
  });

  test('cannot be charged to a holder who has spent the money', async () => {
    await sellFuel(holder, terminal, 6_000);
    await expect(settleLateCharge('charge_holder')).rejects.toThrow('insufficient_balance');
  });
});
