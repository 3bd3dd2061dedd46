import { DAY_SECONDS } from '@fuel-card/domain/time';
import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import {
  completeTopUp,
  createHolder,
  createOperator,
  creditCard,
  requestTopUp,
} from '../../testing/fixtures.ts';
import { useTestServer } from '../../testing/test-server.ts';
import { readBalance, requestRefund, sendTransfer } from '../../testing/wallet-fixtures.ts';

const server = useTestServer();
let operator;
let holder;

function setCeilings(limits) {
  const defaults = { maxBalanceUv: null, maxMonthlyTopUpUv: null, maxDailyTransferUv: null };
  return server.database('ceilings').update({ ...defaults, ...limits });
}

beforeAll(async () => {
  operator = await createOperator(server);
});

beforeEach(async () => {
  await setCeilings({});
  holder = await createHolder(server, { balanceUv: 5_100 });
});

describe.each([
  ['maxBalanceUv', 'balance_ceiling'],
  ['maxMonthlyTopUpUv', 'monthly_top_up_ceiling'],
])('with %s at 10,000 and 5,100 used', (field, reason) => {
  beforeEach(async () => {
    await setCeilings({ [field]: 10_000 });
  });

  test('a top-up whose net reaches it exactly is accepted', async () => {
    expect((await requestTopUp(holder, operator, 5_000)).status).toBe(200);
  });

  test('a larger top-up is refused with what remains', async () => {
    expect((await requestTopUp(holder, operator, 5_100)).body).toMatchObject({
      code: 'limit_reached',
      reason,
      figures: { limitUv: 10_000, remainingUv: 4_900 },
    });
  });

  test('a pending top-up counts', async () => {
    await requestTopUp(holder, operator, 5_000);
    expect((await requestTopUp(holder, operator, 100)).body.reason).toBe(reason);
  });

  test('money collected after a timeout is credited above it', async () => {
    const { body: topUp } = await requestTopUp(holder, operator, 5_000);
    await server.advanceClock(600);
    await creditCard(server, holder, 4_900);
    await completeTopUp(server, topUp.id);
    expect(await readBalance(holder)).toBe(14_900);
  });
});

describe('the balance ceiling', () => {
  test("refuses a transfer without revealing the recipient's balance", async () => {
    const recipient = await createHolder(server, { balanceUv: 9_950 });
    await setCeilings({ maxBalanceUv: 10_000 });
    const { body } = await sendTransfer(holder, recipient, 100);
    expect(body.reason).toBe('recipient_balance_ceiling');
    expect(body.figures).toBeUndefined();
  });

  test('never refuses a cancelled refund', async () => {
    const { body: refund } = await requestRefund(holder, 5_100);
    await setCeilings({ maxBalanceUv: 1_000 });
    await holder.post(`/refunds/${refund.id}/cancel`);
    expect(await readBalance(holder)).toBe(5_100);
  });
});

describe('with daily transfers limited to 1,000 and 600 sent', () => {
  let recipient;

  beforeEach(async () => {
    recipient = await createHolder(server);
    await sendTransfer(holder, recipient, 600);
    await setCeilings({ maxDailyTransferUv: 1_000 });
  });

  test('400 more is accepted', async () => {
    expect((await sendTransfer(holder, recipient, 400)).status).toBe(200);
  });

  test('401 more is a failed transaction', async () => {
    expect((await sendTransfer(holder, recipient, 401)).body).toMatchObject({
      reason: 'daily_transfer_ceiling',
      figures: { remainingUv: 400 },
      transaction: { status: 'failed', failureReason: 'limit_reached' },
    });
  });

  test('the next day starts from zero', async () => {
    await server.advanceClock(DAY_SECONDS);
    expect((await sendTransfer(holder, recipient, 1_000)).status).toBe(200);
  });
});

test('the ceiling on top-ups starts from zero in the next month', async () => {
  await setCeilings({ maxMonthlyTopUpUv: 5_100 });
  await server.advanceClock(25 * DAY_SECONDS);
  expect((await requestTopUp(holder, operator, 5_000)).status).toBe(200);
});
