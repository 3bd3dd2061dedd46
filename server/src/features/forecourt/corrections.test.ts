import { randomUUID } from 'node:crypto';
import { DEMO_ATTENDANT } from '@fuel-card/dev/ready-terminal';
import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import {
  createHolder,
  listNotices,
  PIN,
  readHome,
  setPointsRule,
  WRONG_PIN,
} from '../../../testing/fixtures.ts';
import {
  authorizeFill,
  chargeFill,
  correctSale,
  createTerminal,
  openRequest,
  sellFuel,
} from '../../../testing/fuel-fixtures.ts';
import { countOutcomes, requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { resetAttendantPin } from '../../access/attendants.ts';

const server = useTestServer();
let terminal;
let holder;
let sale;

beforeAll(() => setPointsRule(server));

beforeEach(async () => {
  terminal = await createTerminal(server);
  holder = await createHolder(server, { balanceUv: 20_000 });
  sale = await sellFuel(holder, terminal, 10_000);
});

describe('a sale of 10,000 corrected to 6,000', () => {
  beforeEach(() => requireSuccess(correctSale(terminal, sale, 6_000)));

  test('returns 4,000, and leaves 60 points and a spend of 6,000', async () => {
    expect(await readHome(holder)).toMatchObject({
      balanceUv: 14_000,
      pointsBalance: 60,
      monthSpendUv: 6_000,
    });
  });

  test('adds a linked transaction with the reason and the litres taken off', async () => {
    const [correction, original] = (await readHome(holder)).recent;
    expect(correction).toMatchObject({
      type: 'fuel_correction',
      amountUv: 4_000,
      litres: '5.33',
      note: 'The pump stopped short',
      reversesTransactionId: original.id,
    });
  });

  test('is announced to the holder', async () => {
    expect((await listNotices(server, holder))[0].title).toBe('Sale corrected');
  });

  test('lists each correction on its receipt after a second one', async () => {
    await correctSale(terminal, sale, 4_500, { fromAmountUv: 6_000 });
    expect((await terminal.get(`/terminal/sales/${sale.id}`)).body).toMatchObject({
      amountUv: 10_000,
      netAmountUv: 4_500,
      netLitres: '6',
      corrections: [
        { refundUv: 4_000, supervisorName: 'Mariam Sanni' },
        { refundUv: 1_500, supervisorName: 'Mariam Sanni' },
      ],
    });
  });

  test('cannot be raised again', async () => {
    const { body } = await correctSale(terminal, sale, 8_000, { fromAmountUv: 6_000 });
    expect(body.fields).toEqual({ toAmountUv: 'not_lower' });
  });
});

describe('a correction', () => {
  test('to 0 voids the sale', async () => {
    await correctSale(terminal, sale, 0);
    expect(await readHome(holder)).toMatchObject({
      balanceUv: 20_000,
      pointsBalance: 0,
      monthSpendUv: 0,
    });
  });

  test('applies to a fill', async () => {
    const fill = await authorizeFill(holder, terminal, 10_000);
    const paidFill = await requireSuccess(chargeFill(terminal, fill, 8_400));
    expect((await correctSale(terminal, paidFill, 8_000)).body.refundUv).toBe(400);
  });

  test('deducts the value of points that were already converted', async () => {
    await requireSuccess(
      holder.post('/points/conversions', { points: 100, amountUv: 500, pin: PIN }),
    );
    await correctSale(terminal, sale, 6_000);
    expect((await readHome(holder)).recent[0]).toMatchObject({
      amountUv: 3_800,
      pointsDeductionUv: 200,
    });
  });

  test('is allowed one second before 24 hours', async () => {
    await server.advanceClock(86_399);
    expect((await correctSale(terminal, sale, 6_000)).status).toBe(200);
  });

  test('is refused at 24 hours', async () => {
    await server.advanceClock(86_400);
    expect((await correctSale(terminal, sale, 6_000)).body.reason).toBe('sale_too_old');
  });

  test('needs a reason', async () => {
    const { body } = await correctSale(terminal, sale, 6_000, { reason: '  ' });
    expect(body.fields).toEqual({ reason: 'empty' });
  });

  test("is refused with an attendant's PIN", async () => {
    const attendant = { supervisorId: terminal.attendantId, pin: DEMO_ATTENDANT.pin };
    expect((await correctSale(terminal, sale, 0, attendant)).body.reason).toBe(
      'supervisor_required',
    );
  });

  test("is refused for another station's supervisor", async () => {
    const { supervisorId } = await createTerminal(server);
    expect((await correctSale(terminal, sale, 0, { supervisorId })).body.code).toBe('not_found');
  });

  test('is refused with a temporary PIN', async () => {
    const { temporaryPin } = await resetAttendantPin(terminal.supervisorId, server);
    expect((await correctSale(terminal, sale, 0, { pin: temporaryPin })).body.reason).toBe(
      'temporary_pin',
    );
  });

  test('locks the supervisor out after five wrong PINs', async () => {
    await Promise.all(
      Array.from({ length: 5 }, () => correctSale(terminal, sale, 0, { pin: WRONG_PIN })),
    );
    expect((await correctSale(terminal, sale, 0)).body.reason).toBe('pin_lockout');
  });

  test('is refused for an unpaid request', async () => {
    const request = await openRequest(holder, terminal, 3_000);
    expect((await correctSale(terminal, request, 0)).body.reason).toBe('sale_not_paid');
  });

  test('refunds once when its key is sent again', async () => {
    const key = randomUUID();
    await correctSale(terminal, sale, 6_000, { key });
    expect((await correctSale(terminal, sale, 6_000, { key })).status).toBe(200);
    expect((await readHome(holder)).balanceUv).toBe(14_000);
  });
});

test('two corrections at once, in two processes, have one winner', async () => {
  const url = await server.startSecondProcess();
  await terminal.get('/terminal/station', { url });
  const responses = await Promise.all([
    correctSale(terminal, sale, 6_000),
    correctSale(terminal, sale, 3_000, { url }),
  ]);
  const { refundUv } = responses.find(({ status }) => status === 200).body;
  expect(countOutcomes(responses)).toEqual({ ok: 1, figures_changed: 1 });
  expect((await readHome(holder)).balanceUv).toBe(10_000 + refundUv);
});
