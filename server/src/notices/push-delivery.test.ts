import { randomUUID } from 'node:crypto';
import { afterEach, expect, jest, test } from '@jest/globals';
import { createHolder, creditCard } from '../../testing/fixtures.ts';
import { useTestServer } from '../../testing/test-server.ts';
import { waitUntil } from '../../testing/wait-until.ts';
import { RECEIPT_QUEUE } from './push-delivery.ts';

const server = useTestServer();

afterEach(() => jest.restoreAllMocks());

async function createDevice({ pushToken = `ExponentPushToken[${randomUUID()}]`, ...profile } = {}) {
  const holder = await createHolder(server, profile);
  await holder.put('/push-token', { token: pushToken });
  return { holder, pushToken };
}

const waitForPush = (pushToken) =>
  waitUntil(async () => (await server.push.listPushes(pushToken))[0]);

const isTokenForgotten = async (pushToken) =>
  !(await server.database('sessions').where({ pushToken }).first());

test("a push is in the holder's language, and names the amount and the counterparty", async () => {
  const { holder, pushToken } = await createDevice({ language: 'fr' });
  await creditCard(server, holder, 4_900);
  expect(await waitForPush(pushToken)).toMatchObject({
    title: 'Recharge reçue',
    body: '4\u00A0900\u00A0UV · No Fee',
  });
});

test('a push is sent again after the service fails', async () => {
  const { holder, pushToken } = await createDevice();
  const send = jest.spyOn(server.push, 'send').mockRejectedValueOnce(new Error('503'));
  await creditCard(server, holder, 100);
  await waitForPush(pushToken);
  expect(send).toHaveBeenCalledTimes(2);
});

test('a token that a ticket reports dead is forgotten', async () => {
  const { holder, pushToken } = await createDevice();
  jest.spyOn(server.push, 'send').mockResolvedValue([{ status: 'dead_token' }]);
  await creditCard(server, holder, 100);
  await expect(waitUntil(() => isTokenForgotten(pushToken))).resolves.toBe(true);
});

test('a token that a receipt reports dead is forgotten', async () => {
  const { holder, pushToken } = await createDevice();
  jest.spyOn(server.push, 'send').mockResolvedValue([{ status: 'accepted', receiptId: 'first' }]);
  jest.spyOn(server.push, 'getReceipts').mockResolvedValue({ first: 'dead_token' });
  await creditCard(server, holder, 100);
  // pg-boss follows the database's clock, so its 15-minute delay is removed directly.
  await waitUntil(() =>
    server
      .database('pgboss.job')
      .where({ name: RECEIPT_QUEUE })
      .update({ startAfter: new Date(0) }),
  );
  await expect(waitUntil(() => isTokenForgotten(pushToken))).resolves.toBe(true);
});

test("a second holder on the same phone never gets the first one's pushes", async () => {
  const { holder: firstHolder, pushToken } = await createDevice();
  const { holder: secondHolder } = await createDevice({ pushToken });
  await creditCard(server, firstHolder, 111);
  await creditCard(server, secondHolder, 222);
  await waitForPush(pushToken);
  expect(await server.push.listPushes(pushToken)).toMatchObject([
    { body: expect.stringMatching(/^222/) },
  ]);
});
