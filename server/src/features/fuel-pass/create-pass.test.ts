import { randomUUID } from 'node:crypto';
import { DAY_SECONDS } from '@fuel-card/domain/time';
import { beforeEach, describe, expect, test } from '@jest/globals';
import {
  createHolder,
  createPhone,
  listNotices,
  readHome,
  WRONG_PIN,
} from '../../../testing/fixtures.ts';
import { chargeFill, createTerminal } from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import {
  cancelPass,
  claimPass,
  createPass,
  readPass,
  requestPass,
  sendPass,
} from '../../../testing/pass-fixtures.ts';
import { resetPinWithCode } from '../../../testing/support-fixtures.ts';
import { listTablesContaining } from '../../../testing/table-scan.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import {
  addDevice,
  deleteAccount,
  requestRefund,
  setBudget,
} from '../../../testing/wallet-fixtures.ts';

const server = useTestServer({ settings: { MAX_PASS_UV: '9000', EXTRA_PHONE_COUNTRIES: 'TG' } });
let holder;

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 8_000 });
});

async function createAndCancelPasses(passCount, fields = {}) {
  for (let index = 0; index < passCount; index += 1) {
    const pass = await requireSuccess(requestPass(holder, { amountUv: 100, ...fields }));
    await cancelPass(holder, pass);
  }
}

describe('a new pass', () => {
  test('holds its amount, and counts against the budget', async () => {
    await createPass(holder);
    const expected = { balanceUv: 8_000, availableUv: 3_000, monthSpendUv: 5_000 };
    expect(await readHome(holder)).toMatchObject(expected);
  });

  test.each([
    ['a wrong PIN', { pin: WRONG_PIN }, { code: 'wrong_pin' }],
    ['more than the balance', { amountUv: 9_000 }, { code: 'insufficient_balance' }],
    ['more than MAX_PASS_UV', { amountUv: 9_001 }, { figures: { maxAmountUv: 9_000 } }],
    ['less than the minimum', { amountUv: 99 }, { code: 'invalid_request' }],
    ['a foreign number', { phone: '+22890123456' }, { fields: { phone: 'country_not_allowed' } }],
  ])('is refused for %s', async (_, fields, refusal) => {
    expect((await requestPass(holder, fields)).body).toMatchObject(refusal);
    expect((await readHome(holder)).availableUv).toBe(8_000);
  });

  test('is refused by a blocking budget', async () => {
    await setBudget(holder, { monthlyLimitUv: 4_999 });
    expect((await requestPass(holder)).body.code).toBe('over_budget');
  });

  test('is refused after a PIN recovery', async () => {
    const recoveredHolder = await resetPinWithCode(server, holder);
    expect((await requestPass(recoveredHolder)).body.reason).toBe('pump_only');
  });

  test('over a warning budget says so in its notice', async () => {
    await setBudget(holder, { perTxLimitUv: 4_999, mode: 'warn' });
    await createPass(holder);
    expect((await listNotices(server, holder))[0].body).toContain('over budget');
  });

  test('that reaches 80% of the budget sends that notice', async () => {
    await setBudget(holder, { monthlyLimitUv: 6_250 });
    await createPass(holder);
    expect((await listNotices(server, holder)).map(({ title }) => title)).toContain(
      'Monthly budget',
    );
  });

  test('stays listed after any number of later closed ones', async () => {
    const pass = await createPass(holder);
    await server.advanceClock(1);
    await createAndCancelPasses(20);
    expect((await readPass(holder, pass)).status).toBe('open');
  });
});

describe('after 10 sent and cancelled passes', () => {
  const phone = createPhone();
  beforeEach(() => createAndCancelPasses(10, { phone }));

  test('another is refused for 24 hours', async () => {
    const refusal = { reason: 'daily_passes', retryAfterSeconds: DAY_SECONDS };
    expect((await requestPass(holder, { phone })).body).toMatchObject(refusal);
    await server.advanceClock(DAY_SECONDS);
    expect((await requestPass(holder, { phone })).status).toBe(200);
  });

  test('a pass to keep is still allowed', async () => {
    expect((await requestPass(holder)).status).toBe(200);
  });
});

describe("a pass's secret", () => {
  test('is returned again by a replay, which holds nothing more', async () => {
    const key = randomUUID();
    const pass = await requireSuccess(requestPass(holder, {}, { key }));
    expect(pass.secret.code).toMatch(/^\d{12}$/);
    expect((await requestPass(holder, {}, { key })).body).toEqual(pass);
    expect((await readHome(holder)).availableUv).toBe(3_000);
  });

  test('is listed for the session that created it', async () => {
    const pass = await createPass(holder);
    expect((await readPass(holder, pass)).secret).toEqual(pass.secret);
  });

  test("is hidden from the holder's other sessions", async () => {
    const pass = await createPass(holder);
    expect(await readPass(await addDevice(server, holder), pass)).not.toHaveProperty('secret');
  });

  test('is hidden from the sender of an SMS', async () => {
    const pass = await sendPass(server, holder);
    expect([pass.secret, (await readPass(holder, pass)).secret]).toEqual([undefined, undefined]);
  });

  test('is in no table and no log line', async () => {
    const terminal = await createTerminal(server);
    const keptPass = await createPass(holder, 3_000);
    const sentPass = await sendPass(server, holder, 3_000);
    for (const pass of [keptPass, sentPass]) {
      const sale = await requireSuccess(claimPass(terminal, pass));
      await requireSuccess(chargeFill(terminal, sale, 750));
    }
    const smsCode = sentPass.claim.code;
    const { token, code } = keptPass.secret;

    expect(await listTablesContaining(server, keptPass.id)).toContain('operations');
    expect(await listTablesContaining(server, 'push')).toContain('queue');
    for (const secret of [token, code, smsCode, smsCode.replaceAll(' ', '')]) {
      expect(await listTablesContaining(server, secret)).toEqual([]);
      expect(server.logLines.join()).not.toContain(secret);
    }
  });
});

test("deleting an account erases its recipients' numbers", async () => {
  const pass = await sendPass(server, holder);
  await cancelPass(holder, pass);
  await requireSuccess(requestRefund(holder, 8_000));
  await requireSuccess(deleteAccount(holder));
  expect(await listTablesContaining(server, pass.phone)).toEqual([]);
});
