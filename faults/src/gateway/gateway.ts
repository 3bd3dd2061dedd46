import type {
  CollectionReport,
  CollectRequest,
  CollectResult,
} from '@fuel-card/server/ports/mobile-money-gateway';
import { createCounter, type Counter } from '../counter.ts';
import { startJsonServer } from '../network/loopback.ts';
import type { Random } from '../random.ts';
import type { Scope } from '../scope.ts';
import { UNSIGNED_OPERATOR_CODE } from './adapter.ts';
import { CALLBACK_FAULTS, MAX_LATE_DELAY_MS, planDeliveries } from './callbacks.ts';

const REFUSAL_PROBABILITY = 0.03;
const UNKNOWN_RESULT_PROBABILITY = 0.05;
const LATE_PAYER_PROBABILITY = 0.05;
const PAYMENT_PROBABILITY = 0.8;
const SHORT_PAYMENT_PROBABILITY = 0.05;
const SHORTFALL_AMOUNT = 1_000;
const CALLBACK_FAULT_PROBABILITY = 0.6;
const MAX_PAYER_DELAY_MS = 50;

/** A line of the gateway's own books. */
interface Collection {
  reference: string;
  amount: number;
  currency: string;
  status: 'pending' | 'succeeded' | 'failed';
}

/** Its books are in this process's memory, so that no fault of the database can change them. */
export interface Gateway {
  url: string;
  collections: Map<string, Collection>;
  /** The references for which a payer was charged more than once. */
  repeatedReferences: string[];
  callbackFaultCounts: Counter;
  /** Settles every collection and sends every delayed callback now. */
  flushTimers: () => void;
}

export async function startGateway(
  scope: Scope,
  sendCallback: (callback: RequestInit) => void,
  random: Random,
): Promise<Gateway> {
  const collections = new Map<string, Collection>();
  const repeatedReferences: string[] = [];
  const callbackFaultCounts = createCounter();
  const timers = new Map<() => void, NodeJS.Timeout>();
  scope.cleanup.defer(() => timers.forEach((timer) => clearTimeout(timer)));

  function runTask(task: () => void): void {
    clearTimeout(timers.get(task));
    timers.delete(task);
    task();
  }

  function scheduleTask(delayMs: number, task: () => void): void {
    timers.set(task, setTimeout(runTask, delayMs, task));
  }

  function settleCollection(collection: Collection, isSigned: boolean): void {
    collection.status = random.drawBoolean(PAYMENT_PROBABILITY) ? 'succeeded' : 'failed';
    if (random.drawBoolean(SHORT_PAYMENT_PROBABILITY)) collection.amount -= SHORTFALL_AMOUNT;
    const hasFault = random.drawBoolean(CALLBACK_FAULT_PROBABILITY);
    const fault = hasFault ? random.pickItem(CALLBACK_FAULTS) : undefined;
    if (fault) callbackFaultCounts.increment(fault);
    for (const { delayMs, callback } of planDeliveries(collection, { fault, isSigned }, random)) {
      scheduleTask(delayMs, () => sendCallback(callback));
    }
  }

  function openCollection({
    reference,
    amount,
    currency,
    operator,
  }: CollectRequest): CollectResult {
    if (collections.has(reference)) repeatedReferences.push(reference);
    if (random.drawBoolean(REFUSAL_PROBABILITY)) return { reference, status: 'refused' };
    const collection: Collection = { reference, amount, currency, status: 'pending' };
    collections.set(reference, collection);
    const isLate = random.drawBoolean(LATE_PAYER_PROBABILITY);
    scheduleTask(random.drawInteger(0, isLate ? MAX_LATE_DELAY_MS : MAX_PAYER_DELAY_MS), () =>
      settleCollection(collection, operator.code !== UNSIGNED_OPERATOR_CODE),
    );
    const isResultLost = random.drawBoolean(UNKNOWN_RESULT_PROBABILITY);
    return { reference, status: isResultLost ? 'unknown' : 'pending' };
  }

  function getReport(reference: string): CollectionReport {
    return collections.get(reference) ?? { status: 'not_found' };
  }

  return {
    url: await startJsonServer(scope, ({ method, url = '' }, body) =>
      method === 'POST' ? openCollection(body as CollectRequest) : getReport(url.slice(1)),
    ),
    collections,
    repeatedReferences,
    callbackFaultCounts,
    flushTimers() {
      // A Map's iterator also visits the tasks that these tasks schedule.
      for (const task of timers.keys()) runTask(task);
    },
  };
}
