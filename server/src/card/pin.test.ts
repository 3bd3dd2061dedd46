import { beforeEach, expect, test } from '@jest/globals';
import { createHolder, creditCard, PIN, readHome, WRONG_PIN } from '../../testing/fixtures.ts';
import { confirmRequest, createTerminal, openRequest } from '../../testing/fuel-fixtures.ts';
import { useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
let holder;

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 1_000 });
});

const verifyPin = (pin) => holder.post('/pin/verify', { pin });

async function enterWrongPins(count) {
  for (let index = 0; index < count; index += 1) await verifyPin(WRONG_PIN);
}

test('wrong PINs are counted together across routes', async () => {
  await enterWrongPins(2);
  const { body } = await holder.post('/payment-tokens', { pin: WRONG_PIN });
  expect(body).toMatchObject({ code: 'wrong_pin', attemptsLeft: 2 });
});

test('the right PIN resets the count', async () => {
  await enterWrongPins(4);
  await verifyPin(PIN);
  expect((await verifyPin(WRONG_PIN)).body.attemptsLeft).toBe(4);
});

test('a blocked card gives the right and a wrong PIN the same answer', async () => {
  await enterWrongPins(5);
  const { body } = await verifyPin(PIN);
  expect(body).toMatchObject({ code: 'card_blocked', retryAfterSeconds: 1_800 });
  expect((await verifyPin(WRONG_PIN)).body).toEqual(body);
});

test('the block lasts exactly 30 minutes', async () => {
  await enterWrongPins(5);
  await server.advanceClock(1_799);
  expect((await verifyPin(PIN)).body.code).toBe('card_blocked');
  await server.advanceClock(1);
  expect((await verifyPin(PIN)).status).toBe(200);
});

test('a blocked card is refused before its balance is checked', async () => {
  const request = await openRequest(holder, await createTerminal(server), 3_000);
  await enterWrongPins(5);
  const { body } = await confirmRequest(holder, request);
  expect(body).toMatchObject({ code: 'card_blocked', transaction: { status: 'failed' } });
});

test('a wrong PIN is refused before the balance is checked', async () => {
  const request = await openRequest(holder, await createTerminal(server), 3_000);
  expect((await confirmRequest(holder, request, { pin: WRONG_PIN })).body.code).toBe('wrong_pin');
});

test('a blocked card still receives money', async () => {
  await enterWrongPins(5);
  await creditCard(server, holder, 500);
  expect(await readHome(holder)).toMatchObject({ cardStatus: 'blocked', balanceUv: 1_500 });
});
