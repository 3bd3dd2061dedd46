import { LANGUAGES } from '@fuel-card/domain/language';
import { MAX_PASS_UV_LIMIT } from '@fuel-card/domain/pass';
import { toGsmText } from '@fuel-card/domain/sms-text';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { createHolder, createPhone, listNotices, readHome } from '../../../testing/fixtures.ts';
import { chargeFill, createTerminal } from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import {
  cancelPass,
  claimPass,
  createPass,
  listSmsTexts,
  readPass,
  requestPass,
  sendPass,
} from '../../../testing/pass-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { createCancellationSms, createCodeSms, createReceiptSms } from './sms-texts.ts';

const server = useTestServer({ settings: { NETWORK_NAME: 'Sodipe' } });
let holder;

describe('the SMS of a pass', () => {
  beforeEach(async () => {
    holder = await createHolder(server, { balanceUv: 8_000 });
  });
  afterEach(() => jest.restoreAllMocks());

  async function sendWithProviderResult(status) {
    jest.spyOn(server.sms, 'send').mockResolvedValue({ status });
    const pass = await requireSuccess(requestPass(holder, { phone: createPhone() }));
    await server.advanceClock(0);
    return readPass(holder, pass);
  }

  test('gives the sender, the amount, the code and the deadline', async () => {
    const pass = await sendPass(server, holder);
    expect(await listSmsTexts(server, pass.phone)).toEqual([
      `Sodipe: ${holder.phone.slice(4)} sent you 5,000 UV of fuel. Code ${pass.claim.code}. Give it only to the pump attendant, before 17/01 10:00.`,
    ]);
    expect((await readPass(holder, pass)).smsStatus).toBe('accepted');
  });

  test('is followed by one SMS if the pass is cancelled', async () => {
    const pass = await sendPass(server, holder);
    await cancelPass(holder, pass);
    await cancelPass(holder, pass);
    const expectedTexts = [expect.stringContaining('is cancelled'), expect.any(String)];
    expect(await listSmsTexts(server, pass.phone)).toEqual(expectedTexts);
  });

  test.each([
    ['sent', () => sendPass(server, holder)],
    ['kept', async () => ({ ...(await createPass(holder)), phone: holder.phone })],
  ])('gives the bearer of a %s pass a receipt', async (_, createBearerPass) => {
    const terminal = await createTerminal(server);
    const pass = await createBearerPass();
    const claim = await requireSuccess(claimPass(terminal, pass));
    const { receiptNumber } = await requireSuccess(chargeFill(terminal, claim, 3_750));
    expect((await listSmsTexts(server, pass.phone))[0]).toBe(
      `Sodipe: fuel pass used. 3,750 UV, 5 L, Cotonou Marina. Receipt ${receiptNumber}.`,
    );
  });

  test('that the provider refuses cancels the pass, and tells the holder', async () => {
    const expected = { status: 'cancelled', smsStatus: 'refused' };
    expect(await sendWithProviderResult('refused')).toMatchObject(expected);
    expect((await listNotices(server, holder))[0].title).toBe('Fuel pass not sent');
    expect((await readHome(holder)).availableUv).toBe(8_000);
  });

  test('with an unknown result leaves the pass open, and tells the holder', async () => {
    const expected = { status: 'open', smsStatus: 'unknown' };
    expect(await sendWithProviderResult('unknown')).toMatchObject(expected);
    expect((await listNotices(server, holder))[0].title).toBe('Fuel pass SMS not confirmed');
  });

  test('that a crash interrupted is reported as unknown, and not sent again', async () => {
    const pass = await sendPass(server, holder);
    // The rows that a process leaves if it dies after calling the provider.
    const message = { passId: pass.id, kind: 'code', attemptCount: 1, dueAt: server.clock.now() };
    await server.database('passes').where({ id: pass.id }).update({ smsStatus: 'pending' });
    await server.database('passMessages').insert({ id: pass.id, ...message });

    expect(await listSmsTexts(server, pass.phone)).toHaveLength(1);
    expect((await readPass(holder, pass)).smsStatus).toBe('unknown');
  });
});

describe.each(LANGUAGES)('in %s, at the longest names and amounts', (language) => {
  // The ligature becomes three letters in GSM-7.
  const longName = 'ﬃ'.repeat(100);
  const fields = {
    network: { name: longName.slice(0, 30), country: 'BJ', timeZone: 'UTC' },
    language,
    amountUv: MAX_PASS_UV_LIMIT,
    code: '123456789012',
    expiresAt: new Date('2027-12-28T23:59:00Z'),
  };
  const sale = {
    id: '0199f3a2-7c1e-7b40-8a55-3e9d2c6b1f08',
    amountUv: -MAX_PASS_UV_LIMIT,
    litres: '99998.999',
    counterpartyName: longName,
  };

  test.each([
    ['code', createCodeSms(fields, '+431234567890123')],
    ['cancellation', createCancellationSms(fields)],
    ['receipt', createReceiptSms(fields, sale)],
  ])('the %s SMS is one GSM-7 message', (_, text) => {
    expect(toGsmText(text)).toBe(text);
    expect(text.length).toBeLessThanOrEqual(160);
  });
});
