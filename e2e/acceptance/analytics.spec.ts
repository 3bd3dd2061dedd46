import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { PIN, readHome } from '@fuel-card/server/testing/fixtures';
import { createHolder } from '../harness/api-fixtures.ts';
import { expect, test as phoneTest } from '../harness/phone.ts';

const UUIDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Adds a loopback server that records all that the real PostHog SDK sends. */
const test = phoneTest.extend({
  async postHog({ server }, use) {
    const requests: { url: string; body: string }[] = [];
    const recorder = createServer(async (request, response) => {
      const bytes = await buffer(request);
      const isCompressed = request.headers['content-encoding'] === 'gzip';
      requests.push({ url: request.url, body: String(isCompressed ? gunzipSync(bytes) : bytes) });
      response.writeHead(200, {
        'access-control-allow-origin': '*',
        'access-control-allow-headers': '*',
      });
      response.end('{}');
    });
    await once(recorder.listen(0, server.config.host), 'listening');
    await use({
      url: `http://${server.config.host}:${recorder.address().port}`,
      requests,
      listProperties: () =>
        requests
          .flatMap(({ body }) => (body ? JSON.parse(body).batch : []))
          .map(({ properties }) => properties),
    });
    recorder.close().closeAllConnections();
  },
});

test('PostHog receives screens and errors, and no amount, phone number, PIN or id', async ({
  phone,
  page,
  server,
  postHog,
}) => {
  const holder = await createHolder(server);
  await phone.openApp('/', { postHogKey: 'phc_test', postHogHost: postHog.url });
  await phone.verifyPhoneNumber(holder.phone);
  await phone.typePin();
  await expect(phone.balance).toBeVisible();
  await phone.openApp('/top-up?netUv=73598');
  await phone.typePin();
  await phone.pressButton('Continue');
  await phone.pressButton('Pay 75,100 UV');
  await expect(phone.getText('Approve it on your phone')).toBeVisible();

  await page.evaluate(
    (message) => dispatchEvent(new ErrorEvent('error', { error: new RangeError(message) })),
    `73598 UV for ${holder.phone} with PIN ${PIN}`,
  );

  await expect.poll(postHog.listProperties).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        $screen_name: '/top-up/[id]',
        $geoip_disable: true,
        $process_person_profile: false,
      }),
      expect.objectContaining({ error_code: 'uncaught', error_class: 'RangeError' }),
    ]),
  );
  const sentText = JSON.stringify(postHog.requests);
  expect(sentText).not.toContain((await readHome(holder)).recent[0].id);
  // The SDK's own random ids could contain any digits.
  const plantedValues = new RegExp(`73,?598|75,?100|${holder.phone.slice(-8)}|${PIN}`);
  expect(sentText.replace(UUIDS, '')).not.toMatch(plantedValues);
});
