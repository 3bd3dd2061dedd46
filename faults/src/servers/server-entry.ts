import { once } from 'node:events';
import { flushCompileCache } from 'node:module';
import { createDevConfig } from '@fuel-card/dev/dev-config';
import { startServer } from '@fuel-card/server/start';
import { createGatewayAdapter } from '../gateway/adapter.ts';

/** A minute passes each second, so that expiries and timeouts race the clients. */
const CLOCK_SPEED = 60;

const clockStartMs = Number(process.env.CLOCK_START_MS);
let clockOffsetMs = 0;
const clock = {
  now: () => new Date(clockStartMs + (Date.now() - clockStartMs) * CLOCK_SPEED + clockOffsetMs),
};

/** Sends `reply` to the rig, and returns the rig's next message. */
async function exchangeMessage(reply: string | number): Promise<unknown> {
  process.send?.(reply);
  const messages: unknown[] = await once(process, 'message');
  return messages[0];
}

process.once('disconnect', () => process.exit());
// Node writes the cache at exit, which SIGKILL skips.
flushCompileCache();
await exchangeMessage('loaded');

const server = await startServer({
  config: createDevConfig(process.env),
  clock,
  mobileMoney: createGatewayAdapter(process.env.GATEWAY_URL ?? ''),
  sms: { send: () => Promise.resolve({ status: 'accepted' }) },
  push: {
    send: (messages) => Promise.resolve(messages.map(() => ({ status: 'accepted' }))),
    getReceipts: () => Promise.resolve({}),
  },
});

clockOffsetMs = Number(await exchangeMessage(server.port));
// The checks report whatever a failure leaves open.
await server.runDueWork(clock.now()).catch(console.error);
process.send?.('advanced');
