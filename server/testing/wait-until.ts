import { setTimeout as delay } from 'node:timers/promises';

/** Polls `readValue` until it returns a truthy value, and returns that. */
export async function waitUntil(readValue, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await readValue();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`Condition still false after ${timeoutMs} ms`);
    await delay(25);
  }
}
