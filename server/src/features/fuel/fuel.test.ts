import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import {
  createHolder,
  listNotices,
  readHome,
  setPointsRule,
  WRONG_PIN,
} from '../../../testing/fixtures.ts';
import {
  confirmRequest,
  createTerminal,
  issueToken,
  openRequest,
  payForFuel,
  readRequestStatus,
  submitSale,
} from '../../../testing/fuel-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const server = useTestServer();
let terminal;
let holder;

beforeAll(async () => {
  await setPointsRule(server);
  terminal = await createTerminal(server);
});

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 4_900 });
});

describe('a confirmed sale', () => {
  test('debits the amount and earns points', async () => {
    await payForFuel(holder, terminal, 3_000);
    expect(await readHome(holder)).toMatchObject({
      balanceUv: 1_900,
      pointsBalance: 30,
      monthSpendUv: 3_000,
    });
  });

  test('returns a receipt with the station and the litres', async () => {
    const { body } = await payForFuel(holder, terminal, 3_000);
    expect(body).toMatchObject({
      type: 'fuel',
      status: 'succeeded',
      amountUv: -3_000,
      balanceAfterUv: 1_900,
      litres: '4',
      fuelType: 'diesel',
      stationId: terminal.stationId,
      counterpartyName: 'Cotonou Marina',
    });
  });

  test('is paid on the terminal', async () => {
    const request = await openRequest(holder, terminal, 3_000);
    await confirmRequest(holder, request);
    expect(await readRequestStatus(terminal, request)).toBe('paid');
  });

  test('cannot be paid again under a new key', async () => {
    const request = await openRequest(holder, terminal, 1_000);
    await confirmRequest(holder, request);
    const { body } = await confirmRequest(holder, request);
    expect(body).toMatchObject({ code: 'conflict', reason: 'request_paid' });
    expect((await readHome(holder)).balanceUv).toBe(3_900);
  });

  test('cannot be cancelled by the terminal', async () => {
    const request = await openRequest(holder, terminal, 1_000);
    await confirmRequest(holder, request);
    const { body } = await terminal.post(`/terminal/payment-requests/${request.id}/cancel`);
    expect(body.status).toBe('paid');
  });
});

describe('a token', () => {
  test('is stored only as a hash', async () => {
    const { id, token } = await issueToken(holder);
    expect(JSON.stringify(await server.database('paymentTokens').where({ id }))).not.toContain(
      token,
    );
  });

  test('is accepted in upper case with a trailing newline', async () => {
    const { token } = await issueToken(holder);
    expect((await submitSale(terminal, `${token.toUpperCase()}\n`, 750)).status).toBe(200);
  });

  test('is single use', async () => {
    const { token } = await issueToken(holder);
    await submitSale(terminal, token, 750);
    expect((await submitSale(terminal, token, 750)).body.code).toBe('token_invalid');
  });

  test('is invalidated by the next one', async () => {
    const { token } = await issueToken(holder);
    await issueToken(holder);
    expect((await submitSale(terminal, token, 750)).body.code).toBe('token_invalid');
  });

  test('is valid one second before five minutes', async () => {
    const { token } = await issueToken(holder);
    await server.advanceClock(299);
    expect((await submitSale(terminal, token, 750)).status).toBe(200);
  });

  test('expires at five minutes', async () => {
    const { token } = await issueToken(holder);
    await server.advanceClock(300);
    expect((await submitSale(terminal, token, 750)).body.code).toBe('token_expired');
  });

  test('wakes the waiting phone when it expires', async () => {
    const { id } = await issueToken(holder);
    const longPoll = holder.get(`/payment-tokens/${id}?wait=25`);
    await server.advanceClock(300);
    expect((await longPoll).body.status).toBe('expired');
  });
});

describe('a request', () => {
  test.each([
    ['declined', 'the holder declines', ({ id }) => holder.post(`/payment-requests/${id}/decline`)],
    [
      'cancelled',
      'the terminal cancels',
      ({ id }) => terminal.post(`/terminal/payment-requests/${id}/cancel`),
    ],
    ['cancelled', 'a new token is issued', () => issueToken(holder)],
    ['expired', 'two minutes pass', () => server.advanceClock(120)],
  ])('is %s, and cannot be paid, once %s', async (status, _, closeRequest) => {
    const request = await openRequest(holder, terminal, 3_000);
    await closeRequest(request);
    expect((await confirmRequest(holder, request)).body.reason).toBe(`request_${status}`);
    expect(await readRequestStatus(terminal, request)).toBe(status);
    expect((await readHome(holder)).balanceUv).toBe(4_900);
  });

  test('leaves an expired transaction when unanswered', async () => {
    await openRequest(holder, terminal, 3_000);
    await server.advanceClock(120);
    expect((await readHome(holder)).recent[0]).toMatchObject({ type: 'fuel', status: 'expired' });
  });

  test('has its own two minutes after a late scan', async () => {
    const { token } = await issueToken(holder);
    await server.advanceClock(290);
    const { body: request } = await submitSale(terminal, token, 750);
    await server.advanceClock(119);
    expect((await confirmRequest(holder, request)).status).toBe(200);
  });

  test('stays open after a confirmation with another amount', async () => {
    const request = await openRequest(holder, terminal, 3_000);
    const { body } = await confirmRequest(holder, { ...request, amountUv: 300 });
    expect(body).toMatchObject({ code: 'figures_changed', figures: { amountUv: 3_000 } });
    expect(await readRequestStatus(terminal, request)).toBe('pending');
  });

  test('can be paid under the same key after a wrong PIN', async () => {
    const request = await openRequest(holder, terminal, 3_000);
    const key = randomUUID();
    expect((await confirmRequest(holder, request, { key, pin: WRONG_PIN })).body.code).toBe(
      'wrong_pin',
    );
    expect((await confirmRequest(holder, request, { key })).status).toBe(200);
  });

  test('is not_found for another holder', async () => {
    const request = await openRequest(holder, terminal, 3_000);
    const otherHolder = await createHolder(server, { balanceUv: 5_000 });
    expect((await confirmRequest(otherHolder, request)).body.code).toBe('not_found');
  });

  test('stays pending when another holder declines it', async () => {
    const request = await openRequest(holder, terminal, 3_000);
    const otherHolder = await createHolder(server);
    await otherHolder.post(`/payment-requests/${request.id}/decline`);
    expect(await readRequestStatus(terminal, request)).toBe('pending');
  });

  test("is not_found for another station's terminal", async () => {
    const { id } = await openRequest(holder, terminal, 3_000);
    const otherTerminal = await createTerminal(server);
    expect((await otherTerminal.get(`/terminal/payment-requests/${id}`)).body.code).toBe(
      'not_found',
    );
  });

  test.each([
    ['2,5', 1_750, false],
    ['2.5', 1_767, false],
    ['2.5', 1_800, true],
  ])('for %s L at 700 and %i UV has hasPriceMismatch %s', async (litres, amountUv, expected) => {
    const { token } = await issueToken(holder);
    const sale = { token, litres, amountUv, fuelType: 'petrol' };
    const { body } = await terminal.post('/terminal/payment-requests', sale);
    expect(body).toMatchObject({ litres: '2.5', hasPriceMismatch: expected });
  });
});

describe('a sale above the balance', () => {
  test('commits a failed transaction and a notice, and moves nothing', async () => {
    expect((await payForFuel(holder, terminal, 4_901)).body.code).toBe('insufficient_balance');
    const home = await readHome(holder);
    expect(home).toMatchObject({ balanceUv: 4_900, pointsBalance: 0, monthSpendUv: 0 });
    expect(home.recent[0]).toMatchObject({
      status: 'failed',
      failureReason: 'insufficient_balance',
    });
    expect((await listNotices(server, holder))[0].title).toBe('Payment not completed');
  });

  test('looks to the terminal like any declined sale', async () => {
    const { tokenId, ...request } = await openRequest(holder, terminal, 6_000);
    await confirmRequest(holder, request);
    const { body } = await terminal.get(`/terminal/payment-requests/${request.id}`);
    expect(body).toEqual({ ...request, status: 'declined' });
  });
});

test('a revoked terminal is unauthenticated', async () => {
  const revokedTerminal = await createTerminal(server);
  await server
    .database('terminals')
    .where({ id: revokedTerminal.id })
    .update({ revokedAt: server.clock.now() });
  expect((await revokedTerminal.get('/terminal/station')).body.code).toBe('unauthenticated');
});
