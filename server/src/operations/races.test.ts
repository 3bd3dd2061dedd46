import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { createHolder, readHome, WRONG_PIN } from '../../testing/fixtures.ts';
import {
  confirmRequest,
  createTerminal,
  issueToken,
  openRequest,
  submitSale,
} from '../../testing/fuel-fixtures.ts';
import { countOutcomes } from '../../testing/http-client.ts';
import { useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
let urls;
let terminal;
let holder;

beforeAll(async () => {
  urls = [server.url, await server.startSecondProcess()];
  terminal = await createTerminal(server);
});

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 10_000 });
});

function sendToBothProcesses(requestCount, sendRequest) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(urls[index % 2], index)),
  );
}

test('of 100 parallel wrong PINs, exactly 5 are compared', async () => {
  const responses = await sendToBothProcesses(100, (url) =>
    holder.post('/pin/verify', { pin: WRONG_PIN }, { url }),
  );
  expect(countOutcomes(responses)).toEqual({ wrong_pin: 5, card_blocked: 95 });
});

test('one token at two terminals opens one request', async () => {
  const terminals = [terminal, await createTerminal(server)];
  for (let round = 0; round < 10; round += 1) {
    const { token } = await issueToken(holder);
    const responses = await sendToBothProcesses(2, (url, index) =>
      submitSale(terminals[index], token, 750, { url }),
    );
    expect(countOutcomes(responses)).toEqual({ ok: 1, token_invalid: 1 });
  }
});

test('one key sent 50 times debits once, and always gets the same answer', async () => {
  const request = await openRequest(holder, terminal, 750);
  const key = randomUUID();
  const responses = await sendToBothProcesses(50, (url) =>
    confirmRequest(holder, request, { key, url }),
  );
  expect(new Set(responses.map(({ body }) => JSON.stringify(body))).size).toBe(1);
  expect((await readHome(holder)).balanceUv).toBe(9_250);
});

test('resolve against a submit always agrees with the money', async () => {
  let expectedBalanceUv = 10_000;
  for (let round = 0; round < 40; round += 1) {
    const request = await openRequest(holder, terminal, 100);
    const key = randomUUID();
    const confirmation = confirmRequest(holder, request, { key, url: urls[round % 2] });
    // A varying head start lets each side win some rounds.
    if (round % 4 >= 2) await holder.get('/health');
    const { body: resolution } = await holder.post(`/operations/${key}/resolve`);

    const { body } = await confirmation;
    expect(resolution.outcome).toBe(body.code === 'operation_cancelled' ? 'cancelled' : 'done');
    if (resolution.outcome === 'done') expectedBalanceUv -= 100;
    expect((await readHome(holder)).balanceUv).toBe(expectedBalanceUv);
  }
});

test('confirm against cancel has one winner', async () => {
  for (let round = 0; round < 10; round += 1) {
    const request = await openRequest(holder, terminal, 100);
    const [confirmation, cancellation] = await Promise.all([
      confirmRequest(holder, request, { url: urls[round % 2] }),
      terminal.post(`/terminal/payment-requests/${request.id}/cancel`),
    ]);
    expect(cancellation.body.status).toBe(confirmation.status === 200 ? 'paid' : 'cancelled');
  }
});

test('a commit in one process wakes a waiter in the other', async () => {
  const { id, token } = await issueToken(holder);
  const wake = new Promise((resolve) => server.services.wakeListener.subscribe(id, resolve));
  const longPoll = holder.get(`/payment-tokens/${id}?wait=25`);
  await submitSale(terminal, token, 750, { url: urls[1] });
  await wake;
  expect((await longPoll).body.request).toMatchObject({ status: 'pending', amountUv: 750 });
});
