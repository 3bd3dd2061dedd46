import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const ITEMS_PER_TURN = 1000;

/** Iterates over `items`, and lets other requests run between batches of them. */
export async function* iterateWithYields<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let itemCount = 0;
  for (const item of items) {
    yield item;
    itemCount += 1;
    if (itemCount % ITEMS_PER_TURN === 0) await yieldToEventLoop();
  }
}
