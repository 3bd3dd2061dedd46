import { DAY_SECONDS, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import {
  createHolder,
  createPhone,
  listNotices,
  readHome,
  setPointsRule,
} from '../../../testing/fixtures.ts';
import {
  chargeFill,
  correctSale,
  createTerminal,
  readStationBalance,
  submitSale,
} from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import {
  cancelPass,
  claimPass,
  createPass,
  readPass,
  voidClaim,
} from '../../../testing/pass-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const LIFETIME_SECONDS = 7 * DAY_SECONDS;
const CLAIM_SECONDS = 30 * MINUTE_SECONDS;
const RELEASED = { balanceUv: 8_000, availableUv: 8_000, monthSpendUv: 0 };

const server = useTestServer();
let holder;
let terminal;
let pass;

beforeAll(() => setPointsRule(server));

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 8_000 });
  terminal = await createTerminal(server);
  pass = await createPass(holder);
});

const openClaim = () => requireSuccess(claimPass(terminal, pass));
const typeCode = (phone, code) => claimPass(terminal, { claim: { phone, code } });
const readStatus = async () => (await readPass(holder, pass)).status;

describe('a claim', () => {
  test('gives the terminal the ceiling', async () => {
    const expected = { kind: 'pass', status: 'authorized', ceilingUv: 5_000 };
    expect(await openClaim()).toMatchObject(expected);
  });

  test('accepts the number and the digits as people type them', async () => {
    const code = pass.secret.code.replace(/(\d{4})(\d{4})/, ' $1-$2 ');
    expect((await typeCode(holder.phone.slice(-8), code)).body.status).toBe('authorized');
  });

  test('needs the number that goes with the digits', async () => {
    expect((await typeCode(createPhone(), pass.secret.code)).body.reason).toBe('pass_unknown');
  });

  test('with digits and no number names the missing field', async () => {
    const { body } = await typeCode(undefined, pass.secret.code);
    expect(body.fields).toEqual({ phone: 'required' });
  });

  test('prevents a cancellation', async () => {
    await openClaim();
    expect((await cancelPass(holder, pass)).body.status).toBe('claimed');
    expect((await readHome(holder)).availableUv).toBe(3_000);
  });

  test('is the only way to spend a pass', async () => {
    expect((await submitSale(terminal, pass.secret.token, 750)).body.code).toBe('token_invalid');
  });
});

describe('after 10 wrong codes, a terminal', () => {
  beforeEach(async () => {
    for (let index = 0; index < 10; index += 1) await typeCode(holder.phone, '000000000000');
  });

  test('is refused the right digits', async () => {
    const { body } = await typeCode(holder.phone, pass.secret.code);
    expect(body.reason).toBe('too_many_wrong_codes');
  });

  test('still takes the QR code', async () => {
    expect((await openClaim()).status).toBe('authorized');
  });
});

describe('a charge', () => {
  let sale;
  beforeEach(async () => {
    sale = await requireSuccess(chargeFill(terminal, await openClaim(), 3_750));
  });

  test('pays the station what was poured, and releases the rest', async () => {
    const expected = { balanceUv: 4_250, availableUv: 4_250, monthSpendUv: 3_750 };
    expect(await readHome(holder)).toMatchObject(expected);
    expect(await readStationBalance(server, terminal.stationId)).toBe(3_750);
  });

  test('gives the holder the points and an alert', async () => {
    expect((await readHome(holder)).pointsBalance).toBe(37);
    expect((await listNotices(server, holder))[0].title).toBe('Fuel paid');
  });

  test('uses the pass up', async () => {
    expect((await claimPass(terminal, pass)).body.reason).toBe('pass_used');
  });

  test('is corrected and counted in its shift like any other', async () => {
    await correctSale(terminal, sale, 3_000);
    const { body } = await terminal.get(`/terminal/shifts/${terminal.shiftId}`);
    expect(body.total).toEqual({ saleCount: 1, litres: '4', amountUv: 3_000 });
  });
});

test('a voided claim restores the pass', async () => {
  await voidClaim(terminal, await openClaim());
  expect((await chargeFill(terminal, await openClaim(), 5_000)).body.status).toBe('paid');
});

describe('a lapsed claim', () => {
  let sale;
  beforeEach(async () => {
    sale = await openClaim();
    await server.advanceClock(CLAIM_SECONDS);
  });

  test('closes the pass, and releases its amount', async () => {
    expect((await claimPass(terminal, pass)).body.reason).toBe('pass_lapsed');
    expect(await readHome(holder)).toMatchObject(RELEASED);
  });

  test('sends a late charge to review', async () => {
    expect((await chargeFill(terminal, sale, 3_750)).body.status).toBe('in_review');
  });
});

describe('a cancelled pass', () => {
  beforeEach(() => cancelPass(holder, pass));

  test('releases its amount and its budget, once', async () => {
    expect((await cancelPass(holder, pass)).body.status).toBe('cancelled');
    expect(await readHome(holder)).toMatchObject(RELEASED);
  });

  test('cannot be claimed', async () => {
    expect((await claimPass(terminal, pass)).body.reason).toBe('pass_cancelled');
  });
});

describe('in the last second of its 7 days, a pass', () => {
  beforeEach(() => server.advanceClock(LIFETIME_SECONDS - 1));

  test('that is not claimed then expires', async () => {
    await server.advanceClock(1);
    expect((await claimPass(terminal, pass)).body.code).toBe('token_expired');
    expect(await readHome(holder)).toMatchObject(RELEASED);
  });

  test('that is claimed can be charged for 30 minutes', async () => {
    const sale = await openClaim();
    await server.advanceClock(CLAIM_SECONDS - 1);
    expect((await chargeFill(terminal, sale, 3_750)).body.status).toBe('paid');
  });

  test('that is claimed expires at a later void', async () => {
    const sale = await openClaim();
    await server.advanceClock(1);
    await voidClaim(terminal, sale);
    expect(await readStatus()).toBe('expired');
  });
});
