import { randomUUID } from 'node:crypto';
import { DAY_SECONDS } from '@fuel-card/domain/time';
import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { range } from 'es-toolkit';
import {
  createHolder,
  createPhone,
  listNotices,
  readHome,
  setPointsRule,
  WRONG_PIN,
} from '../../../testing/fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import {
  findPlantedFault,
  listItems,
  readBalance,
  sendTransfer,
} from '../../../testing/wallet-fixtures.ts';

const server = useTestServer();
let sender;
let recipient;

beforeAll(async () => {
  await setPointsRule(server);
});

beforeEach(async () => {
  [sender, recipient] = await Promise.all([
    createHolder(server, { balanceUv: 1_900 }),
    createHolder(server, { fullName: 'Koffi Mensah' }),
  ]);
});

function readBalances() {
  return Promise.all([sender, recipient].map(readBalance));
}

function lookUpPhone(holder, phone) {
  return holder.post('/recipients/lookup', { phone });
}

async function blockCard(holder) {
  await Promise.all(range(5).map(() => holder.post('/pin/verify', { pin: WRONG_PIN })));
}

describe('a transfer', () => {
  test('moves the amount from one card to the other', async () => {
    await sendTransfer(sender, recipient, 500);
    expect(await readBalances()).toEqual([1_400, 500]);
  });

  test('counts as spend and earns no points', async () => {
    await sendTransfer(sender, recipient, 500);
    expect(await readHome(sender)).toMatchObject({ monthSpendUv: 500, pointsBalance: 0 });
  });

  test('leaves two transactions that name each other', async () => {
    const { body: sent } = await sendTransfer(sender, recipient, 500, { note: ' For  school ' });
    expect((await recipient.get(`/transactions/${sent.externalRef}`)).body).toMatchObject({
      type: 'transfer_in',
      amountUv: 500,
      externalRef: sent.id,
      counterpartyCardId: sender.cardId,
      note: 'For school',
    });
  });

  test('alerts the recipient with a masked name and without the note', async () => {
    await sendTransfer(sender, recipient, 500, { note: 'For school' });
    expect(await listNotices(server, recipient)).toEqual([
      { title: 'Transfer received', body: '500\u00A0UV · Aw••• Do•••' },
    ]);
  });

  test('moves the money once when its key is repeated', async () => {
    const key = randomUUID();
    const first = await sendTransfer(sender, recipient, 500, { key });
    expect((await sendTransfer(sender, recipient, 500, { key })).body).toEqual(first.body);
    expect(await readBalances()).toEqual([1_400, 500]);
  });

  test("reaches a number typed in Benin's old eight-digit form", async () => {
    await sendTransfer(sender, { phone: recipient.phone.slice(-8).replace(/\d\d/g, '$& ') }, 100);
    expect(await readBalances()).toEqual([1_800, 100]);
  });

  test('reaches a blocked card', async () => {
    await blockCard(recipient);
    await sendTransfer(sender, recipient, 500);
    expect(await readBalances()).toEqual([1_400, 500]);
  });

  test('cannot leave a blocked card', async () => {
    await blockCard(sender);
    expect((await sendTransfer(sender, recipient, 500)).body.code).toBe('card_blocked');
  });

  test.each([
    [
      'above the balance',
      () => sendTransfer(sender, recipient, 2_500),
      { code: 'insufficient_balance' },
    ],
    ['below 100', () => sendTransfer(sender, recipient, 99), { fields: { amountUv: 'too_small' } }],
    ['to oneself', () => sendTransfer(sender, sender, 500), { fields: { phone: 'own_number' } }],
    [
      'to an unknown number',
      () => sendTransfer(sender, { phone: createPhone() }, 500),
      { code: 'unknown_recipient' },
    ],
    [
      'with a wrong PIN',
      () => sendTransfer(sender, recipient, 500, { pin: WRONG_PIN }),
      { code: 'wrong_pin' },
    ],
  ])('%s is refused and moves nothing', async (_, sendRequest, expected) => {
    expect((await sendRequest()).body).toMatchObject(expected);
    expect(await readBalances()).toEqual([1_900, 0]);
  });

  test("that fails is in the sender's history only", async () => {
    await sendTransfer(sender, recipient, 2_500);
    expect((await readHome(sender)).recent[0].status).toBe('failed');
    expect((await readHome(recipient)).recent).toEqual([]);
  });
});

test('a look-up answers with the masked name only', async () => {
  const { body } = await lookUpPhone(sender, recipient.phone);
  expect(body).toEqual({ phone: recipient.phone, maskedName: 'Ko••• Me•••' });
});

describe('after 30 different numbers in look-ups and transfers', () => {
  beforeEach(async () => {
    await lookUpPhone(sender, recipient.phone);
    await sendTransfer(sender, { phone: createPhone() }, 100);
    await Promise.all(range(28).map(() => lookUpPhone(sender, createPhone())));
  });

  test('a known and an unknown number get the same refusal', async () => {
    const known = await sendTransfer(sender, await createHolder(server), 100);
    const unknown = await lookUpPhone(sender, createPhone());
    expect(known.body).toMatchObject({ code: 'rate_limited', retryAfterSeconds: DAY_SECONDS });
    expect(unknown.body).toEqual(known.body);
  });

  test('one of the 30 can still be used', async () => {
    expect((await sendTransfer(sender, recipient, 100)).status).toBe(200);
  });

  test('a new number is allowed a day later', async () => {
    await server.advanceClock(DAY_SECONDS);
    expect((await lookUpPhone(sender, createPhone())).body.code).toBe('unknown_recipient');
  });
});

describe('recent recipients', () => {
  test('are listed once each, the latest first', async () => {
    const otherRecipient = await createHolder(server);
    await sendTransfer(sender, recipient, 100);
    await sendTransfer(sender, otherRecipient, 200);
    await sendTransfer(sender, recipient, 300);
    expect(await listItems(sender, '/recipients/recent')).toMatchObject([
      { phone: recipient.phone, maskedName: 'Ko••• Me•••', lastAmountUv: 300 },
      { phone: otherRecipient.phone, lastAmountUv: 200 },
    ]);
  });

  test("never reveal a recipient's new number", async () => {
    await sendTransfer(sender, recipient, 100);
    await server
      .database('users')
      .where({ phone: recipient.phone })
      .update({ phone: createPhone() });
    expect(await listItems(sender, '/recipients/recent')).toEqual([]);
  });
});

test('the audit finds a transfer that has lost its link', async () => {
  const {
    body: { id },
  } = await sendTransfer(sender, recipient, 500);
  const violations = await findPlantedFault(server, 'transfers', (database) =>
    database('transactions').where({ id }).update({ externalRef: null }),
  );
  expect(violations).toContainEqual({ transactionId: id });
});
