import { randomUUID } from 'node:crypto';
import { HOUR_SECONDS, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { describe, expect, test } from '@jest/globals';
import { useBooks } from '../../../../testing/books-fixtures.ts';
import { completeTopUp } from '../../../../testing/fixtures.ts';
import {
  authorizeFill,
  chargeFill,
  createTerminal,
  readRequestStatus,
  readStationBalance,
} from '../../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../../testing/http-client.ts';
import { useTestServer } from '../../../../testing/test-server.ts';

const server = useTestServer();
const books = useBooks(server);

/** A line with no amount is left out, so this file lists no payment. */
const NO_PAYMENTS = [['A', 0]];

function requestSettlement(item, resolution = 'card', details = {}) {
  return books.requestApproval('review', { reviewItemId: item.id, resolution, ...details });
}

function dismissItem({ id }) {
  return books.requester.post(`/staff/review-items/${id}/dismiss`, { reason: 'An export error' });
}

async function readBooks() {
  return { balanceUv: await books.readBalance(), collected: await books.readCollectedAmount() };
}

describe('paid but not credited', () => {
  test('a late callback cannot pay again what staff credited', async () => {
    const reference = await books.startTopUp();
    const [item] = await books.raiseExceptions([[reference, 5_000]]);
    await books.settleItem(item);
    await completeTopUp(server, reference);
    expect(await readBooks()).toEqual({ balanceUv: 4_900, collected: 5_000 });
  });

  test('staff cannot pay again what a late callback credited', async () => {
    const reference = await books.startTopUp();
    await server.advanceClock(11 * MINUTE_SECONDS);
    const [item] = await books.raiseExceptions([[reference, 5_000]]);
    const approval = await requireSuccess(requestSettlement(item));
    await completeTopUp(server, reference);

    expect((await books.grantApproval('review', approval)).body.reason).toBe('already_settled');
    expect(await readBooks()).toEqual({ balanceUv: 4_900, collected: 5_000 });
  });

  test("the network cannot keep an open card's money", async () => {
    const [item] = await books.raiseExceptions([[await books.startTopUp(), 5_000]]);
    expect((await requestSettlement(item, 'network')).body.reason).toBe('owed_to_holder');
  });
});

describe('credited but not paid', () => {
  test.each([
    ['card', 0],
    ['network', 4_900],
  ])('the %s can take the loss', async (resolution, balanceUv) => {
    await books.creditTopUp();
    const [item] = await books.raiseExceptions(NO_PAYMENTS);
    await books.settleItem(item, resolution);
    expect(await readBooks()).toEqual({ balanceUv, collected: 0 });
  });

  test('a later statement that lists the payment closes the item', async () => {
    const reference = await books.creditTopUp();
    await books.importStatement(NO_PAYMENTS);
    await books.importStatement([[reference, 5_000]]);
    expect(await books.listReviewItems({ q: reference })).toMatchObject([
      { resolution: 'resolved_itself' },
    ]);
  });

  test('a payment that appears after its credit was taken back is credited again', async () => {
    const reference = await books.creditTopUp();
    await books.settleItem((await books.raiseExceptions(NO_PAYMENTS))[0]);
    await books.settleItem((await books.raiseExceptions([[reference, 5_000]]))[0]);
    expect(await readBooks()).toEqual({ balanceUv: 4_900, collected: 5_000 });
  });

  test('a failure callback and a statement cannot both take the money back', async () => {
    const reference = await books.creditTopUp();
    await server.mobileMoney.sendCallback({ reference, status: 'failed' });
    await books.settleItem((await books.listReviewItems({ q: reference }))[0]);
    const [statementItem] = await books.raiseExceptions(NO_PAYMENTS);
    expect((await requestSettlement(statementItem)).body.reason).toBe('nothing_to_correct');
  });
});

describe('another amount', () => {
  test('a credited top-up is brought to the amount paid, less its fee', async () => {
    const [item] = await books.raiseExceptions([[await books.creditTopUp(5_000), 6_000]]);
    await books.settleItem(item);
    expect(await readBooks()).toEqual({ balanceUv: 5_880, collected: 6_000 });
  });

  test('a short payment is credited once, whatever callback follows', async () => {
    const reference = await books.startTopUp(5_000);
    await completeTopUp(server, reference, { status: 'succeeded', amount: 4_000 });
    await books.settleItem((await books.listReviewItems({ q: reference }))[0]);
    await server.mobileMoney.sendCallback({ reference, status: 'succeeded', amount: 5_000 });
    expect(await readBooks()).toEqual({ balanceUv: 3_920, collected: 4_000 });
  });

  test('an approval is refused once a corrected statement has changed the amount', async () => {
    const reference = await books.creditTopUp(5_000);
    const [item] = await books.raiseExceptions([[reference, 6_000]]);
    const approval = await requireSuccess(requestSettlement(item));
    await books.importStatement([[reference, 60_000]]);
    expect((await books.grantApproval('review', approval)).body.code).toBe('figures_changed');
  });
});

describe('an unknown reference', () => {
  test('a callback alone is not enough to move money', async () => {
    const reference = randomUUID();
    await server.mobileMoney.sendCallback({ reference, status: 'succeeded', amount: 5_000 });
    const [item] = await books.listReviewItems({ q: reference });
    expect((await requestSettlement(item, 'network')).body.reason).toBe('statement_required');
  });

  test('a statement reopens the dismissed callback that it confirms', async () => {
    await server.mobileMoney.sendCallback({
      reference: 'COUNTER-7',
      status: 'succeeded',
      amount: 5_000,
    });
    const [{ id }] = await books.listReviewItems({ q: 'COUNTER-7' });
    await requireSuccess(dismissItem({ id }));
    expect(await books.raiseExceptions([['COUNTER-7', 5_000, 'OP-7']])).toMatchObject([
      { id, isOpen: true },
    ]);
  });

  test('crediting a card settles its unanswered top-up of that amount', async () => {
    const reference = await books.startTopUp();
    const [item] = await books.raiseExceptions([['', 5_000, 'OP-8']]);
    await books.settleItem(item, 'card', { cardId: books.holder.cardId });
    await completeTopUp(server, reference);
    expect(await readBooks()).toEqual({ balanceUv: 4_900, collected: 5_000 });
  });

  test('staff cannot credit a payment that a late callback has since identified', async () => {
    const reference = await books.startTopUp();
    const [item] = await books.raiseExceptions([['', 5_000, 'OP-11']]);
    await server.mobileMoney.sendCallback({
      reference,
      status: 'succeeded',
      amount: 5_000,
      operatorTransactionId: 'OP-11',
    });
    const { body } = await requestSettlement(item, 'card', { cardId: books.holder.cardId });
    expect(body.reason).toBe('nothing_to_correct');
  });

  test('mapping the id column on a second import finds the same item', async () => {
    const [{ id }] = await books.raiseExceptions([['COUNTER-12', 5_000]]);
    expect(await books.raiseExceptions([['COUNTER-12', 5_000, 'OP-12']])).toMatchObject([{ id }]);
  });

  test('payments that share a label are separate items', async () => {
    const items = await books.raiseExceptions([
      ['Fuel', 5_000, 'OP-9'],
      ['Fuel', 5_000, 'OP-10'],
    ]);
    expect(items).toMatchObject([{ kind: 'unknown_reference' }, { kind: 'unknown_reference' }]);
  });
});

test('a duplicate payment is credited less its fee', async () => {
  const reference = await books.creditTopUp();
  const [item] = await books.raiseExceptions([
    [reference, 5_000],
    [reference, 5_000],
  ]);
  await books.settleItem(item);
  expect(await readBooks()).toEqual({ balanceUv: 9_800, collected: 10_000 });
});

test('importing a settled statement again, in another order, opens no exception', async () => {
  const repeated = await books.creditTopUp();
  await books.creditTopUp();
  const lines = [
    [await books.startTopUp(), 5_000, 'OP-1'],
    [await books.creditTopUp(), 4_000, 'OP-2'],
    [repeated, 5_000, 'OP-3'],
    [repeated, 5_000, 'OP-4'],
    ['', 700, '000555'],
  ];
  const items = await books.raiseExceptions(lines);
  for (const item of items) await books.settleItem(item, 'card', { cardId: books.holder.cardId });

  const statement = await books.importStatement(lines.toReversed());

  expect(items).toHaveLength(5);
  expect(statement.openExceptionCount).toBe(0);
  expect(await books.readCollectedAmount()).toBe(19_700);
});

describe('a late charge', () => {
  async function raiseLateCharge() {
    await books.creditTopUp(5_000);
    const terminal = await createTerminal(server);
    const fill = await authorizeFill(books.holder, terminal, 4_000);
    await server.advanceClock(HOUR_SECONDS);
    await requireSuccess(chargeFill(terminal, fill, 3_000));
    const [item] = await books.listReviewItems({ q: fill.id });
    return { item, terminal, fill };
  }

  test.each([
    ['card', 1_900],
    ['network', 4_900],
  ])('the %s can pay the station', async (resolution, expectedBalanceUv) => {
    const { item, terminal } = await raiseLateCharge();
    await books.settleItem(item, resolution);
    expect(await books.readBalance()).toBe(expectedBalanceUv);
    expect(await readStationBalance(server, terminal.stationId)).toBe(3_000);
  });

  test('dismissing it rejects the sale', async () => {
    const { item, terminal, fill } = await raiseLateCharge();
    await requireSuccess(dismissItem(item));
    expect(await readRequestStatus(terminal, fill)).toBe('rejected');
  });

  test('it cannot be dismissed while its settlement awaits approval', async () => {
    const { item } = await raiseLateCharge();
    await requireSuccess(requestSettlement(item));
    expect((await dismissItem(item)).body.reason).toBe('approval_pending');
  });
});
