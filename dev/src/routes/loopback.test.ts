import { expect, test } from '@jest/globals';
import { Hono } from 'hono';
import { requireLoopback } from './loopback.ts';

const app = new Hono()
  .use(requireLoopback)
  .get('/dev/sms', (context) => context.text('ok'))
  .onError((error, context) => context.text(error.refusal.code));

/** Calls the app in memory, with `peerAddress` as the socket's address. */
async function requestOutcome({ peerAddress = '127.0.0.1', host = 'localhost', headers = {} }) {
  const bindings = { incoming: { socket: { remoteAddress: peerAddress } } };
  return (await app.request(`http://${host}/dev/sms`, { headers }, bindings)).text();
}

test.each([
  ['an IPv4 loopback peer', { host: '127.0.0.1:3000' }],
  ['an IPv6 loopback peer', { peerAddress: '::1', host: '[::1]:3000' }],
  ['an IPv4-mapped loopback peer', { peerAddress: '::ffff:127.0.0.1' }],
  ['a page on another loopback port', { headers: { origin: 'http://localhost:3001' } }],
])('/dev answers %s', async (_, request) => {
  expect(await requestOutcome(request)).toBe('ok');
});

test.each([
  ['a remote peer', { peerAddress: '192.0.2.7' }],
  [
    'a remote peer that claims to be local',
    { peerAddress: '192.0.2.7', headers: { 'x-forwarded-for': '127.0.0.1' } },
  ],
  ['a remote client behind a local proxy', { headers: { 'x-forwarded-for': '192.0.2.7' } }],
  ['another host name', { host: '127.0.0.1.example.com' }],
  ['a page of another site', { headers: { origin: 'https://example.com' } }],
])('/dev is not found for %s', async (_, request) => {
  expect(await requestOutcome(request)).toBe('not_found');
});
