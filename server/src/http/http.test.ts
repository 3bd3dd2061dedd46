import { describe, expect, test } from '@jest/globals';
import { createHolder, createPhone, createSmsSession, PROFILE } from '../../testing/fixtures.ts';
import { useTestServer } from '../../testing/test-server.ts';
import { routeTable } from '../app.ts';

function postCodeRequest(
  server,
  { body = JSON.stringify({ phone: createPhone() }), headers = {} },
) {
  return fetch(`${server.url}/auth/otp`, { method: 'POST', body, headers, duplex: 'half' });
}

describe('any route', () => {
  const server = useTestServer({ settings: { REQUESTS_PER_SESSION_PER_MINUTE: '5' } });

  test('refuses malformed JSON with a problem document', async () => {
    const response = await postCodeRequest(server, { body: '{"phone": ' });
    expect(response.headers.get('content-type')).toBe('application/problem+json');
    expect(await response.json()).toMatchObject({ status: 400, code: 'invalid_request' });
  });

  test.each([
    ['declared', () => 'x'.repeat(20_000)],
    ['chunked', () => new Blob(['x'.repeat(20_000)]).stream()],
  ])('refuses a %s body above the size limit', async (_, createBody) => {
    expect((await postCodeRequest(server, { body: createBody() })).status).toBe(413);
  });

  test('does not echo an invalid value', async () => {
    const { body } = await (await createHolder(server)).post('/pin/verify', { pin: '73915' });
    expect(JSON.stringify(body)).not.toContain('73915');
  });

  test('refuses text that PostgreSQL cannot store', async () => {
    const session = await createSmsSession(server);
    const { body } = await session.post('/profile', { ...PROFILE, city: 'Coto\u0000nou' });
    expect(body.fields).toEqual({ city: 'invalid_character' });
  });

  test('answers past the rate limit with Retry-After', async () => {
    const holder = await createHolder(server);
    await Promise.all([holder.get('/home'), holder.get('/home')]);
    const { status, headers } = await holder.get('/home');
    expect([status, Number(headers.get('retry-after')) > 0]).toEqual([429, true]);
  });

  test('logs a refusal under the request id that it answers with', async () => {
    const { headers } = await server.anonymous.get('/home');
    expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ requestId: headers.get('x-request-id'), code: 'unauthenticated' }),
    );
  });

  test('is in the OpenAPI document', async () => {
    const { paths } = (await server.anonymous.get('/openapi.json')).body;
    const documentedRoutes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      ),
    );
    expect(documentedRoutes.sort()).toEqual(Object.keys(routeTable).sort());
  });
});

describe.each([
  ['a named proxy is trusted', '127.0.0.0/8', 200],
  ['any other peer is ignored', '', 429],
])('X-Forwarded-For', (title, trustedProxies, expectedStatus) => {
  const server = useTestServer({
    settings: { SMS_PER_ADDRESS_PER_HOUR: '1', TRUSTED_PROXIES: trustedProxies },
  });

  test(`from ${title}`, async () => {
    await postCodeRequest(server, { headers: { 'x-forwarded-for': '192.0.2.1' } });
    const response = await postCodeRequest(server, { headers: { 'x-forwarded-for': '192.0.2.2' } });
    expect(response.status).toBe(expectedStatus);
  });
});
