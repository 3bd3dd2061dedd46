import { randomUUID } from 'node:crypto';
import { HOUR_SECONDS } from '@fuel-card/domain/time';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import {
  completeTopUp,
  createHolder,
  createOperator,
  listNotices,
  readHome,
  requestTopUp,
} from '../../../testing/fixtures.ts';
import { countOutcomes, requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const server = useTestServer();
let operator;
let holder;

beforeEach(async () => {
  operator = await createOperator(server);
  holder = await createHolder(server);
});

afterEach(() => {
  jest.restoreAllMocks();
  server.mobileMoney.collectBehavior = 'accept';
});

async function startTopUp() {
  return (await requireSuccess(requestTopUp(holder, operator, 5_000))).id;
}

async function readOutcome() {
  const { balanceUv, recent } = await readHome(holder);
  return { balanceUv, statuses: recent.map(({ status }) => status) };
}

const listReviewKinds = (reference) =>
  server.database('reviewItems').where({ reference }).pluck('kind');

describe('starting a top-up', () => {
  test('returns a pending transaction for the net amount, and credits nothing', async () => {
    const { body } = await requestTopUp(holder, operator, 5_000);
    expect(body).toMatchObject({ type: 'topup', status: 'pending', amountUv: 4_900, feeUv: 100 });
    expect((await readHome(holder)).balanceUv).toBe(0);
  });

  test.each([
    [99, 'below_minimum'],
    [1_000_001, 'above_maximum'],
  ])('of %i is refused as %s', async (amount, problem) => {
    expect((await requestTopUp(holder, operator, amount)).body.fields).toEqual({ amount: problem });
  });

  test('is refused with the new fee if the rate has changed', async () => {
    await server
      .database('mobileMoneyOperators')
      .where({ id: operator.id })
      .update({ ratePercent: '3' });
    const { body } = await requestTopUp(holder, operator, 5_000);
    expect(body).toMatchObject({ code: 'figures_changed', figures: { feeUv: 150 } });
  });

  test('is refused while three are pending', async () => {
    const requests = Array.from({ length: 5 }, () => requestTopUp(holder, operator, 5_000));
    expect(countOutcomes(await Promise.all(requests))).toEqual({ ok: 3, limit_reached: 2 });
  });

  test("needs the operator's one-time code if the operator asks for one", async () => {
    const otpOperator = await createOperator(server, { code: 'otp' });
    expect((await requestTopUp(holder, otpOperator, 5_000)).body.fields).toEqual({
      otp: 'required',
    });
  });

  test('collects once when its key is repeated', async () => {
    const collect = jest.spyOn(server.mobileMoney, 'collect');
    const key = randomUUID();
    const first = await requestTopUp(holder, operator, 5_000, { key });
    expect((await requestTopUp(holder, operator, 5_000, { key })).body).toEqual(first.body);
    expect(collect).toHaveBeenCalledTimes(1);
  });

  test('fails at once if the gateway refuses', async () => {
    server.mobileMoney.collectBehavior = 'refuse';
    const { body } = await requestTopUp(holder, operator, 5_000);
    expect(body).toMatchObject({ status: 'failed', failureReason: 'operator_refused' });
  });

  test('stays pending if the gateway throws', async () => {
    jest.spyOn(server.mobileMoney, 'collect').mockRejectedValue(new Error('socket hang up'));
    expect((await requestTopUp(holder, operator, 5_000)).body.status).toBe('pending');
  });

  test("passes the operator's redirect on to the payer", async () => {
    operator = await createOperator(server, { code: 'redirect' });
    const { body } = await holder.get(`/top-ups/${await startTopUp()}`);
    expect(body.nextAction).toEqual({ type: 'redirect', url: expect.stringMatching(/^http/) });
  });
});

describe('a callback', () => {
  test('repeated ten times at once credits and alerts once', async () => {
    const id = await startTopUp();
    await Promise.all(Array.from({ length: 10 }, () => completeTopUp(server, id)));
    expect(await readOutcome()).toEqual({ balanceUv: 4_900, statuses: ['succeeded'] });
    expect(await listNotices(server, holder)).toHaveLength(1);
  });

  test('may arrive before collect returns', async () => {
    jest.spyOn(server.mobileMoney, 'collect').mockImplementation(async ({ reference, amount }) => {
      await server.mobileMoney.sendCallback({ reference, amount, status: 'succeeded' });
      return { reference, status: 'pending', nextAction: { type: 'prompt' } };
    });
    await startTopUp();
    expect(await readOutcome()).toEqual({ balanceUv: 4_900, statuses: ['succeeded'] });
  });

  test('wakes the waiting phone', async () => {
    const id = await startTopUp();
    const longPoll = holder.get(`/top-ups/${id}?wait=25&knownAction=prompt`);
    await completeTopUp(server, id, { status: 'failed' });
    expect((await longPoll).body.transaction.status).toBe('failed');
  });

  test('without a signature credits nothing', async () => {
    const event = { reference: await startTopUp(), status: 'succeeded', amount: 5_000 };
    expect((await server.anonymous.post('/webhooks/mobile-money', event)).status).toBe(401);
    expect(await readOutcome()).toEqual({ balanceUv: 0, statuses: ['pending'] });
  });

  test("of an operator that does not sign counts only if the gateway's status agrees", async () => {
    operator = await createOperator(server, { code: 'unsigned' });
    const reference = await startTopUp();
    await server.mobileMoney.sendCallback({ reference, status: 'succeeded', amount: 5_000 });
    expect((await readOutcome()).balanceUv).toBe(0);
    await completeTopUp(server, reference);
    expect((await readOutcome()).balanceUv).toBe(4_900);
  });

  test.each([{ amount: 50_000 }, { amount: 5_000, currency: 'EUR' }, {}])(
    'of success with %j is kept for review',
    async (figures) => {
      const reference = await startTopUp();
      await server.mobileMoney.sendCallback({ reference, status: 'succeeded', ...figures });
      expect((await readOutcome()).balanceUv).toBe(0);
      expect(await listReviewKinds(reference)).toEqual(['amount_mismatch']);
    },
  );

  test('with an unknown reference is kept for review', async () => {
    await server.mobileMoney.sendCallback({
      reference: 'ORDER-17',
      status: 'succeeded',
      amount: 5_000,
    });
    expect(await listReviewKinds('ORDER-17')).toEqual(['unknown_reference']);
  });

  test('of failure after a success is kept for review', async () => {
    const id = await startTopUp();
    await completeTopUp(server, id);
    await completeTopUp(server, id, { status: 'failed' });
    expect(await readOutcome()).toEqual({ balanceUv: 4_900, statuses: ['succeeded'] });
    expect(await listReviewKinds(id)).toEqual(['failure_after_success']);
  });
});

describe('with no callback', () => {
  test('the status query credits a paid top-up', async () => {
    await server.mobileMoney.settleCollection(await startTopUp(), { status: 'succeeded' });
    await server.advanceClock(10);
    expect(await readOutcome()).toEqual({ balanceUv: 4_900, statuses: ['succeeded'] });
  });

  test('the top-up fails at ten minutes', async () => {
    await startTopUp();
    await server.advanceClock(599);
    expect((await readOutcome()).statuses).toEqual(['pending']);
    await server.advanceClock(1);
    expect(await readOutcome()).toEqual({ balanceUv: 0, statuses: ['failed'] });
  });

  test('a success at minute 12 still credits, and tells the holder', async () => {
    const id = await startTopUp();
    await server.advanceClock(720);
    await completeTopUp(server, id);
    expect(await readOutcome()).toEqual({ balanceUv: 4_900, statuses: ['succeeded'] });
    expect(await listNotices(server, holder)).toMatchObject([
      { title: 'Top-up received' },
      { title: 'Top-up failed' },
    ]);
  });

  test('a payment in hour 71 is found by the last poll', async () => {
    const id = await startTopUp();
    await server.advanceClock(71 * HOUR_SECONDS);
    await server.mobileMoney.settleCollection(id, { status: 'succeeded' });
    await server.advanceClock(HOUR_SECONDS);
    expect((await readOutcome()).balanceUv).toBe(4_900);
  });

  test('polling stops after 72 hours', async () => {
    await startTopUp();
    await server.advanceClock(72 * HOUR_SECONDS);
    const getStatus = jest.spyOn(server.mobileMoney, 'getStatus');
    await server.advanceClock(24 * HOUR_SECONDS);
    expect(getStatus).not.toHaveBeenCalled();
  });
});
