import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { beforeAll, expect, test } from '@jest/globals';
import { listExampleIds, readRecentIds } from '../testing/fuzz/examples.ts';
import { createFuzzFixture } from '../testing/fuzz/fixture.ts';
import { FUZZ_SCALE } from '../testing/fuzz/hostile-values.ts';
import { listOperations, sampleRequests } from '../testing/fuzz/requests.ts';
import { requireSuccess } from '../testing/http-client.ts';
import { useTestServer } from '../testing/test-server.ts';

const PROCESS_PATH = fileURLToPath(new URL('../testing/fuzz/capped-process.ts', import.meta.url));
const HEAP_LIMIT_MEGABYTES = 192;
const REQUEST_TIMEOUT_MS = 45_000;
const FUZZ_TIMEOUT_MS = 300_000 * FUZZ_SCALE;

const server = useTestServer();
const results = [];

async function startCappedProcess() {
  const child = fork(PROCESS_PATH, {
    execArgv: [`--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`],
    env: {
      ...process.env,
      DATABASE_URL: server.config.databaseUrl,
      NOW: server.clock.now().toISOString(),
    },
  });
  const [url] = await once(child, 'message');
  return { child, url };
}

/** Rejects if the server has crashed or hangs. */
async function sendRequest({ url, child }, method, { target, body }, token) {
  const description = `${method} ${target} ${body ?? ''}`.slice(0, 1_000);
  const response = await fetch(url + target, {
    method,
    body,
    headers: { authorization: `Bearer ${token}`, 'idempotency-key': randomUUID() },
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((error) => {
    throw new Error(`No answer to ${description}`, { cause: error });
  });
  await response.arrayBuffer();
  if (response.status < 500) return { status: response.status };
  child.send('read-errors');
  const [errors] = await once(child, 'message');
  return { status: response.status, description, errors };
}

async function fuzzOperations(cappedProcess) {
  const operations = listOperations(await requireSuccess(server.anonymous.get('/openapi.json')));
  let fixture = await createFuzzFixture(server);
  for (const [index, operation] of operations.entries()) {
    const { method, path } = operation;
    const recentIds = await readRecentIds(server.database);
    const getExamples = (name) => fixture.examples[name] ?? listExampleIds(recentIds, path, name);
    for (const request of await sampleRequests(operation, index, getExamples)) {
      const token = fixture.tokens[request.callerKind];
      const result = await sendRequest(cappedProcess, method, request, token);
      results.push({ route: `${method} ${path}`, ...result });
    }
    if (method !== 'GET' && !(await fixture.isIntact())) fixture = await createFuzzFixture(server);
  }
}

beforeAll(async () => {
  const cappedProcess = await startCappedProcess();
  await fuzzOperations(cappedProcess).finally(() => cappedProcess.child.kill('SIGKILL'));
}, FUZZ_TIMEOUT_MS);

test('no generated request gets a 5xx from a server with a capped heap', () => {
  expect(results.filter(({ status }) => status >= 500)).toEqual([]);
});

test('the generated requests are valid enough to succeed on most routes', () => {
  const resultsByRoute = Map.groupBy(results, ({ route }) => route);
  const successfulRoutes = [...resultsByRoute.values()].filter((routeResults) =>
    routeResults.some(({ status }) => status === 200),
  );
  expect(successfulRoutes.length).toBeGreaterThan(resultsByRoute.size / 2);
});

test('the generated requests leave the books balanced', async () => {
  expect(await server.audit()).toEqual([]);
});
