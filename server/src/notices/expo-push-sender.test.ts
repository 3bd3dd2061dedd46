import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test } from '@jest/globals';

const MESSAGE = {
  to: 'ExponentPushToken[a]',
  title: 'Fuel paid',
  body: '3,000 UV',
  data: { noticeId: 'n' },
};

let sender;
let nextAnswer;
let lastRequest;

// Expo's push API on loopback, called by the real SDK.
const pushService = createServer(async (request, response) => {
  lastRequest = {
    authorization: request.headers.authorization,
    body: JSON.parse(await text(request)),
  };
  response.writeHead(nextAnswer.status ?? 200, {
    'content-type': 'application/json',
    connection: 'close',
  });
  response.end(JSON.stringify({ data: nextAnswer.data }));
});

beforeAll(async () => {
  await once(pushService.listen(0, '127.0.0.1'), 'listening');
  // The SDK reads this once, on import.
  process.env.EXPO_BASE_URL = `http://127.0.0.1:${pushService.address().port}`;
  const { createExpoPushSender } = await import('./expo-push-sender.ts');
  sender = createExpoPushSender('access-token');
});

afterAll(() => void pushService.close());

test("a message goes with high priority on the app's channel, under the access token", async () => {
  nextAnswer = { data: [{ status: 'ok', id: 'first' }] };
  expect(await sender.send([MESSAGE])).toEqual([{ status: 'accepted', receiptId: 'first' }]);
  expect(lastRequest).toMatchObject({
    authorization: 'Bearer access-token',
    body: [{ ...MESSAGE, channelId: 'transactions', priority: 'high' }],
  });
});

test.each([
  ['DeviceNotRegistered', 'dead_token'],
  ['MessageRateExceeded', 'retry'],
  ['MessageTooBig', 'rejected'],
  ['InvalidCredentials', 'rejected'],
])('a ticket with the error %s is %s', async (error, status) => {
  nextAnswer = { data: [{ status: 'error', message: '', details: { error } }] };
  expect(await sender.send([MESSAGE])).toEqual([{ status }]);
});

test('a 5xx rejects, so that the delivery is retried', async () => {
  nextAnswer = { status: 502 };
  await expect(sender.send([MESSAGE])).rejects.toMatchObject({ statusCode: 502 });
});

test('receipts are keyed by id, and a missing one is omitted', async () => {
  const deadReceipt = { status: 'error', details: { error: 'DeviceNotRegistered' } };
  nextAnswer = { data: { first: { status: 'ok' }, second: deadReceipt } };
  expect(await sender.getReceipts(['first', 'second', 'third'])).toEqual({
    first: 'accepted',
    second: 'dead_token',
  });
});
