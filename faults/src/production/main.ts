import assert from 'node:assert/strict';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { startPrimary } from '../postgres/instance.ts';
import { abortOnCrash, runInScope, waitForSuccess, type Scope } from '../scope.ts';
import { waitUntil } from '../wait-until.ts';
import {
  buyDiesel,
  INSERT_NETWORK_SQL,
  openTerminal,
  requestTopUp,
  signUpHolder,
} from './first-sale.ts';
import { startProviderMocks } from './provider-mocks.ts';
import { buildRelease, type Release } from './release.ts';

const TIMEOUT_MINUTES = 20;

function isHealthy({ url }: Release): Promise<boolean> {
  return fetch(`${url}/health`).then(
    ({ ok }) => ok,
    () => false,
  );
}

async function checkWebApp(pageUrl: string): Promise<void> {
  const html = await (await fetch(pageUrl)).text();
  const scriptPath = /<script[^>]* src="([^"]+)"/.exec(html)?.[1];
  assert.ok(scriptPath, `${pageUrl} has no script: ${html}`);
  const script = await fetch(new URL(scriptPath, pageUrl));
  assert.match(script.headers.get('content-type') ?? '', /javascript/);
  assert.notEqual(await script.text(), '');
}

async function checkDrain(scope: Scope, release: Release, server: ChildProcess): Promise<void> {
  // "100 Continue" proves that the server has begun the request. Its body follows the signal.
  const request = createRequest(`${release.url}/auth/otp`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');
  const responseEvent = once(request, 'response') as Promise<[IncomingMessage]>;
  responseEvent.catch(scope.abort);

  server.kill('SIGTERM');
  await waitUntil(async () => !(await isHealthy(release)), scope.signal);
  request.end(JSON.stringify({ phone: '+2290197000002' }));
  const [response] = await responseEvent;
  assert.equal(response.resume().statusCode, 200);
  await waitForSuccess(server);
}

await runInScope(TIMEOUT_MINUTES, async (scope) => {
  const postgres = await startPrimary(scope);
  const mocks = await startProviderMocks(scope);
  const release = await buildRelease(scope, { ...mocks.settings, DATABASE_URL: postgres.url });

  await release.runScript('migrate');
  await postgres.runSql(INSERT_NETWORK_SQL);
  const server = release.startScript('start');
  let serverLog = '';
  server.stdout.on('data', (chunk) => (serverLog += String(chunk)));
  abortOnCrash(scope, server, () => serverLog);
  await waitUntil(() => isHealthy(release), scope.signal);
  console.log('PASS The server starts without dev/ and the development dependencies');

  await checkWebApp(`${release.url}/terminal/`);
  await checkWebApp(`${release.url}/back-office/`);
  console.log('PASS It serves the terminal and the back office');

  const holder = await signUpHolder(release, mocks);
  const callback = mocks.completePayment(await requestTopUp(holder, { amount: 5_000, feeUv: 100 }));
  const webhookUrl = `${release.url}/webhooks/mobile-money`;
  assert.equal((await fetch(webhookUrl, { ...callback, headers: {} })).status, 401);
  assert.equal((await fetch(webhookUrl, callback)).status, 200);
  assert.equal((await holder.request('GET /home')).balanceUv, 4_900);
  console.log('PASS A holder signs up and tops up through the module in docs/providers.md');

  await buyDiesel(holder, await openTerminal(release), { amountUv: 3_000, litres: '4' });
  assert.equal((await holder.request('GET /home')).balanceUv, 1_900);
  await release.runScript('ledger:audit');
  console.log('PASS The holder buys fuel, and the audit is clean');

  await checkDrain(scope, release, server);
  console.log('PASS After SIGTERM, a request in progress is answered and the exit code is 0');
});
