import { randomUUID } from 'node:crypto';
import { createHolder, PIN, readHome } from '@fuel-card/server/testing/fixtures';
import { createTerminal, openRequest } from '@fuel-card/server/testing/fuel-fixtures';
import { useTestServer } from '@fuel-card/server/testing/test-server';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { ConnectionError, createApiClient } from './api-client.ts';
import { createOperationClient } from './operation-client.ts';

const server = useTestServer();
let holder;
let request;
let storedOperations;

const store = {
  list: async () => storedOperations,
  add: async (operation) => void storedOperations.push(operation),
  remove: async (key) =>
    void (storedOperations = storedOperations.filter((item) => item.key !== key)),
};

beforeEach(async () => {
  storedOperations = [];
  holder = await createHolder(server, { balanceUv: 1_900 });
  request = await openRequest(holder, await createTerminal(server), 500);
});

/** `sendConfirmation` replaces the transport of the confirmation. `resolve` always gets through. */
function createClient(sendConfirmation = fetch) {
  const api = createApiClient({
    baseUrl: server.url,
    getToken: () => holder.token,
    fetch: (url, init) =>
      url.endsWith('/confirm') ? sendConfirmation(url, init) : fetch(url, init),
  });
  return createOperationClient({ api, store, createKey: randomUUID, initialDelayMs: 1 });
}

function submitConfirmation(client, options?) {
  const input = { params: { id: request.id }, body: { amountUv: 500, pin: PIN } };
  return client.submit('POST /payment-requests/:id/confirm', input, options);
}

async function dropReply(url, init) {
  await fetch(url, init);
  throw new TypeError('Network request failed');
}

test('a lost reply is checked, and ends in the receipt', async () => {
  const onChecking = jest.fn();
  const outcome = await submitConfirmation(createClient(dropReply), { onChecking });
  expect(onChecking).toHaveBeenCalled();
  expect(outcome).toMatchObject({ outcome: 'done', result: { balanceAfterUv: 1_400 } });
});

test('a request that arrives after its cancellation moves nothing', async () => {
  let deliverRequest;
  const client = createClient(async (url, init) => {
    deliverRequest = () => fetch(url, init);
    throw new TypeError('Network request failed');
  });
  expect(await submitConfirmation(client)).toEqual({ outcome: 'cancelled' });
  expect((await (await deliverRequest()).json()).code).toBe('operation_cancelled');
  expect((await readHome(holder)).balanceUv).toBe(1_900);
});

test("a proxy's 4xx page is not taken for a refusal", async () => {
  const client = createClient(async (url, init) => {
    await fetch(url, init);
    return new Response('<h1>Forbidden</h1>', { status: 403 });
  });
  expect((await submitConfirmation(client)).outcome).toBe('done');
});

test('the key is stored, without the body, before the request is sent', async () => {
  let operationsAtSend;
  await submitConfirmation(
    createClient((url, init) => {
      operationsAtSend = [...storedOperations];
      return fetch(url, init);
    }),
  );
  expect(operationsAtSend).toEqual([
    { key: expect.any(String), route: 'POST /payment-requests/:id/confirm' },
  ]);
});

test('an operation interrupted by a restart is recovered once', async () => {
  const submission = submitConfirmation(createClient(dropReply), { signal: AbortSignal.abort() });
  await expect(submission).rejects.toThrow(ConnectionError);
  expect(await createClient().recover()).toMatchObject([{ outcome: 'done' }]);
  expect(await createClient().recover()).toEqual([]);
});
