import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { range } from 'es-toolkit';
import { createHolder, createPhone, readHome } from '../../../testing/fixtures.ts';
import { chargeFill, createTerminal } from '../../../testing/fuel-fixtures.ts';
import { countOutcomes, requireSuccess } from '../../../testing/http-client.ts';
import {
  cancelPass,
  claimPass,
  createPass,
  listSmsTexts,
  readPass,
  requestPass,
  voidClaim,
} from '../../../testing/pass-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const ROUND_COUNT = 5;

const server = useTestServer();
let processes;
let terminals;
let holder;

beforeAll(async () => {
  processes = [{ url: server.url }, { url: await server.startSecondProcess() }];
  terminals = [await createTerminal(server), await createTerminal(server)];
});

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 100_000 });
});

const createPasses = () => Promise.all(range(ROUND_COUNT).map(() => createPass(holder)));

test('of two terminals that claim a pass at once, one wins', async () => {
  for (const pass of await createPasses()) {
    const claims = terminals.map((terminal, index) => claimPass(terminal, pass, processes[index]));
    expect(countOutcomes(await Promise.all(claims))).toEqual({ ok: 1, token_invalid: 1 });
  }
});

test('of a claim and a cancellation at once, one wins', async () => {
  for (const [index, pass] of (await createPasses()).entries()) {
    const [claim, cancellation] = await Promise.all([
      claimPass(terminals[0], pass, processes[index % 2]),
      cancelPass(holder, pass, processes[(index + 1) % 2]),
    ]);
    expect([
      ['authorized', 'claimed'],
      ['pass_cancelled', 'cancelled'],
    ]).toContainEqual([claim.body.reason ?? claim.body.status, cancellation.body.status]);
  }
});

test('of a charge and a void at once, one wins', async () => {
  for (const pass of await createPasses()) {
    const sale = await requireSuccess(claimPass(terminals[0], pass));
    const [charge] = await Promise.all([
      chargeFill(terminals[0], sale, 3_750, processes[0]),
      voidClaim(terminals[0], sale, processes[1]),
    ]);
    expect((await readPass(holder, pass)).status).toBe(charge.status === 200 ? 'used' : 'open');
  }
});

test('of 12 passes requested at once, 5 are created', async () => {
  const requests = range(12).map((index) => requestPass(holder, {}, processes[index % 2]));
  expect(countOutcomes(await Promise.all(requests))).toEqual({ ok: 5, limit_reached: 7 });
  expect((await readHome(holder)).availableUv).toBe(75_000);
});

test('of 30 wrong codes at once on one terminal, 10 are answered', async () => {
  const wrongPass = { claim: { phone: holder.phone, code: '000000000000' } };
  const claims = range(30).map((index) => claimPass(terminals[1], wrongPass, processes[index % 2]));
  expect(countOutcomes(await Promise.all(claims))).toEqual({ token_invalid: 10, rate_limited: 20 });
});

test('two processes send each SMS once', async () => {
  const phone = createPhone();
  await Promise.all(range(5).map((index) => requestPass(holder, { phone }, processes[index % 2])));
  expect(await listSmsTexts(server, phone)).toHaveLength(5);
});
