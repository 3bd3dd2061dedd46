import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { createHolder } from '../../../testing/fixtures.ts';
import { createTerminal, issueToken, submitSale } from '../../../testing/fuel-fixtures.ts';
import { countOutcomes } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const server = useTestServer();
let holder;
let terminal;
let paymentToken;

beforeAll(async () => {
  holder = await createHolder(server);
});

beforeEach(async () => {
  terminal = await createTerminal(server);
  paymentToken = await issueToken(holder);
});

function submitWrongCodes(count) {
  const wrongCode = paymentToken.shortCode === '00000000' ? '00000001' : '00000000';
  return Promise.all(Array.from({ length: count }, () => submitSale(terminal, wrongCode, 750)));
}

describe('a short code', () => {
  test('opens a request, as typed with a space', async () => {
    const typedCode = paymentToken.shortCode.replace(/^\d{4}/, '$& ');
    expect((await submitSale(terminal, typedCode, 750)).body.status).toBe('pending');
  });

  test('uses up its token', async () => {
    await submitSale(terminal, paymentToken.shortCode, 750);
    expect((await submitSale(terminal, paymentToken.token, 750)).body.code).toBe('token_invalid');
  });

  test('is invalid after five minutes', async () => {
    await server.advanceClock(300);
    expect((await submitSale(terminal, paymentToken.shortCode, 750)).body.code).toBe(
      'token_invalid',
    );
  });

  test('is stored only as a hash', async () => {
    const rows = await server.database('paymentTokens').where({ id: paymentToken.id });
    expect(JSON.stringify(rows)).not.toContain(paymentToken.shortCode);
  });

  test('does not count as wrong when its request is replayed', async () => {
    const key = randomUUID();
    const replays = Array.from({ length: 15 }, () =>
      submitSale(terminal, paymentToken.shortCode, 750, { key }),
    );
    expect(countOutcomes(await Promise.all(replays))).toEqual({ ok: 15 });
  });
});

test('of 25 parallel wrong codes, exactly 10 are answered', async () => {
  expect(countOutcomes(await submitWrongCodes(25))).toEqual({
    token_invalid: 10,
    rate_limited: 15,
  });
});

describe('after 10 wrong codes', () => {
  beforeEach(() => submitWrongCodes(10));

  test('the terminal is refused a right one too', async () => {
    const { body } = await submitSale(terminal, paymentToken.shortCode, 750);
    expect(body).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 300 });
  });

  test('the terminal still takes a QR code', async () => {
    expect((await submitSale(terminal, paymentToken.token, 750)).status).toBe(200);
  });

  test('another terminal still takes a short code', async () => {
    const secondTerminal = await createTerminal(server, terminal.stationId);
    expect((await submitSale(secondTerminal, paymentToken.shortCode, 750)).status).toBe(200);
  });

  test('the terminal takes short codes again five minutes later', async () => {
    await server.advanceClock(300);
    const { shortCode } = await issueToken(holder);
    expect((await submitSale(terminal, shortCode, 750)).status).toBe(200);
  });
});
