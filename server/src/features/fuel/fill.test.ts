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
  approveFill,
  authorizeFill,
  chargeFill,
  confirmRequest,
  createTerminal,
  issueToken,
  openFill,
  openRequest,
  payForFuel,
  readRequestStatus,
} from '../../../testing/fuel-fixtures.ts';
import { countOutcomes } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const server = useTestServer();
let terminal;
let holder;

beforeAll(async () => {
  await setPointsRule(server);
  terminal = await createTerminal(server);
});

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 12_000 });
});

function updateCard(changes) {
  return server.database('cards').where({ id: holder.cardId }).update(changes);
}

function voidFill({ id }) {
  return terminal.post(`/terminal/payment-requests/${id}/void`);
}

describe('approving a fill', () => {
  test('holds the ceiling, and counts it in the month', async () => {
    await authorizeFill(holder, terminal, 10_000);
    expect(await readHome(holder)).toMatchObject({
      balanceUv: 12_000,
      availableUv: 2_000,
      monthSpendUv: 10_000,
    });
  });

  test('gives the waiting terminal the ceiling', async () => {
    const fill = await openFill(holder, terminal);
    const longPoll = terminal.get(`/terminal/payment-requests/${fill.id}?wait=25`);
    await approveFill(holder, fill, 10_000);
    expect((await longPoll).body).toMatchObject({ status: 'authorized', ceilingUv: 10_000 });
  });

  test('keeps the held amount from another debit', async () => {
    await authorizeFill(holder, terminal, 10_000);
    expect((await payForFuel(holder, terminal, 2_001)).body.code).toBe('insufficient_balance');
  });

  test('can be retried with a lower ceiling after one above the balance', async () => {
    const fill = await openFill(holder, terminal);
    expect((await approveFill(holder, fill, 12_001)).body.code).toBe('insufficient_balance');
    expect((await approveFill(holder, fill, 12_000)).body.status).toBe('authorized');
  });

  test('is refused above a blocking budget', async () => {
    await updateCard({ monthlyLimitUv: 9_999, budgetMode: 'block' });
    const fill = await openFill(holder, terminal);
    expect((await approveFill(holder, fill, 10_000)).body.code).toBe('over_budget');
  });

  test('holds nothing with a wrong PIN', async () => {
    const fill = await openFill(holder, terminal);
    const { body } = await approveFill(holder, fill, 10_000, { pin: WRONG_PIN });
    expect(body.code).toBe('wrong_pin');
    expect((await readHome(holder)).availableUv).toBe(12_000);
  });

  test('declines the fill if the card is frozen', async () => {
    const fill = await openFill(holder, terminal);
    await updateCard({ status: 'frozen' });
    await approveFill(holder, fill, 10_000);
    expect(await readRequestStatus(terminal, fill)).toBe('declined');
  });

  test('holds once when sent twice under different keys', async () => {
    const fill = await openFill(holder, terminal);
    await Promise.all([approveFill(holder, fill, 5_000), approveFill(holder, fill, 5_000)]);
    expect((await readHome(holder)).availableUv).toBe(7_000);
  });

  test('is refused after two minutes', async () => {
    const fill = await openFill(holder, terminal);
    await server.advanceClock(120);
    expect((await approveFill(holder, fill, 5_000)).body.reason).toBe('request_expired');
  });

  test('is refused for a fixed sale', async () => {
    const request = await openRequest(holder, terminal, 3_000);
    expect((await approveFill(holder, request, 5_000)).body.reason).toBe('request_is_fixed');
  });

  test('cannot be replaced by a confirmation', async () => {
    const { id } = await openFill(holder, terminal);
    expect((await confirmRequest(holder, { id, amountUv: 1 })).body.reason).toBe('request_is_fill');
  });
});

describe('charging a fill', () => {
  test('debits what was poured, and releases the rest', async () => {
    await chargeFill(terminal, await authorizeFill(holder, terminal, 10_000), 8_400);
    expect(await readHome(holder)).toMatchObject({
      balanceUv: 3_600,
      availableUv: 3_600,
      pointsBalance: 84,
      monthSpendUv: 8_400,
    });
  });

  test('gives the waiting phone its receipt', async () => {
    const fill = await authorizeFill(holder, terminal, 10_000);
    const longPoll = holder.get(`/payment-tokens/${fill.tokenId}?wait=25&knownStatus=authorized`);
    await chargeFill(terminal, fill, 8_400);
    expect((await longPoll).body.transaction).toMatchObject({ amountUv: -8_400, litres: '11.2' });
  });

  test('is allowed at exactly the ceiling', async () => {
    const fill = await authorizeFill(holder, terminal, 12_000);
    expect((await chargeFill(terminal, fill, 12_000)).body.status).toBe('paid');
  });

  test('is refused above the ceiling, and the fill stays authorized', async () => {
    const fill = await authorizeFill(holder, terminal, 10_000);
    expect((await chargeFill(terminal, fill, 10_001)).body.reason).toBe('above_ceiling');
    expect(await readRequestStatus(terminal, fill)).toBe('authorized');
  });

  test('is refused before the holder approves', async () => {
    const fill = await openFill(holder, terminal);
    expect((await chargeFill(terminal, fill, 750)).body.reason).toBe('request_pending');
  });

  test.each([
    ['the card was frozen', () => updateCard({ status: 'frozen' })],
    ['the PIN was locked out', () => updateCard({ blockedUntil: new Date('2100-01-01') })],
    ['the budget was lowered', () => updateCard({ monthlyLimitUv: 100, budgetMode: 'block' })],
    ['the holder made a new token', () => issueToken(holder)],
    ['one second less than 30 minutes passed', () => server.advanceClock(1_799)],
  ])('succeeds although %s', async (_, changeState) => {
    const fill = await authorizeFill(holder, terminal, 10_000);
    await changeState();
    expect((await chargeFill(terminal, fill, 8_400)).body.status).toBe('paid');
  });

  test.each([
    [9_000, false],
    [9_001, true],
  ])('of %i against a warning budget of 9,000 has isOverBudget %s', async (amountUv, expected) => {
    await updateCard({ monthlyLimitUv: 9_000, budgetMode: 'warn' });
    await chargeFill(terminal, await authorizeFill(holder, terminal, 10_000), amountUv);
    expect((await readHome(holder)).recent[0].isOverBudget).toBe(expected);
  });

  test('replays under the same key', async () => {
    const fill = await authorizeFill(holder, terminal, 10_000);
    const key = randomUUID();
    const firstResponse = await chargeFill(terminal, fill, 3_000, { key });
    expect((await chargeFill(terminal, fill, 3_000, { key })).body).toEqual(firstResponse.body);
  });

  test('has one winner under different keys', async () => {
    const fill = await authorizeFill(holder, terminal, 10_000);
    const charges = Array.from({ length: 5 }, () => chargeFill(terminal, fill, 1_500));
    expect(countOutcomes(await Promise.all(charges))).toEqual({ ok: 1, conflict: 4 });
  });

  test('works from another terminal of the station', async () => {
    const fill = await authorizeFill(holder, terminal, 10_000);
    const secondTerminal = await createTerminal(server, terminal.stationId);
    expect((await chargeFill(secondTerminal, fill, 8_400)).body.status).toBe('paid');
  });

  test('counts in the month of the hold', async () => {
    const lastMinuteOfJanuary = Date.parse('2027-01-31T23:59:00+01:00');
    await server.advanceClock((lastMinuteOfJanuary - server.clock.now().getTime()) / 1000);
    const fill = await authorizeFill(holder, terminal, 10_000);
    await server.advanceClock(120);
    await chargeFill(terminal, fill, 8_400);
    expect(await readHome(holder)).toMatchObject({
      month: '2027-02',
      monthSpendUv: 0,
      balanceUv: 3_600,
    });
  });
});

describe.each([
  ['voided', voidFill],
  ['lapsed', () => server.advanceClock(1_800)],
])('a %s fill', (status, endFill) => {
  test('releases the hold and its spend', async () => {
    const fill = await authorizeFill(holder, terminal, 10_000);
    await endFill(fill);
    expect(await readRequestStatus(terminal, fill)).toBe(status);
    expect(await readHome(holder)).toMatchObject({ availableUv: 12_000, monthSpendUv: 0 });
  });

  test('is announced to the holder', async () => {
    await endFill(await authorizeFill(holder, terminal, 10_000));
    expect((await listNotices(server, holder))[0].title).toBe('Hold released');
  });
});

test('a voided fill cannot be charged', async () => {
  const fill = await authorizeFill(holder, terminal, 10_000);
  await voidFill(fill);
  expect((await chargeFill(terminal, fill, 750)).body.reason).toBe('request_voided');
});

test('a paid fill cannot be voided', async () => {
  const fill = await authorizeFill(holder, terminal, 10_000);
  await chargeFill(terminal, fill, 750);
  expect((await voidFill(fill)).body.status).toBe('paid');
});
