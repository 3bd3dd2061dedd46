import {
  createSignedCallback,
  type CallbackEvent,
} from '@fuel-card/dev/stand-ins/webhook-signature';
import type { Random } from '../random.ts';

/** On the servers' clock this is 15 minutes, which is past a top-up's timeout. */
export const MAX_LATE_DELAY_MS = 15_000;
const SHORT_DELAY_MS = 50;

export const CALLBACK_FAULTS = ['dropped', 'repeated', 'late', 'reordered', 'altered'] as const;

export type CallbackFault = (typeof CALLBACK_FAULTS)[number];

interface Delivery {
  delayMs: number;
  callback: RequestInit;
}

/** Inverts the outcome, or inflates the amount. A signed callback keeps the original signature. */
function alterCallback(event: CallbackEvent, isSigned: boolean, random: Random): RequestInit {
  const alteredEvent: CallbackEvent = random.drawBoolean(0.75)
    ? { ...event, status: event.status === 'succeeded' ? 'failed' : 'succeeded' }
    : { ...event, amount: (event.amount ?? 0) * 10 };
  const { headers } = createSignedCallback(isSigned ? event : alteredEvent);
  return { ...createSignedCallback(alteredEvent), headers };
}

/** What the servers receive about the final `event` of a collection. */
export function planDeliveries(
  event: CallbackEvent,
  { fault, isSigned }: { fault: CallbackFault | undefined; isSigned: boolean },
  random: Random,
): Delivery[] {
  const callback = createSignedCallback(event);
  switch (fault) {
    case undefined:
      return [{ delayMs: 0, callback }];
    case 'dropped':
      return [];
    case 'repeated':
      return [0, 0, SHORT_DELAY_MS].map((delayMs) => ({ delayMs, callback }));
    case 'late':
      return [{ delayMs: random.drawInteger(SHORT_DELAY_MS, MAX_LATE_DELAY_MS), callback }];
    case 'reordered':
      return [
        { delayMs: 0, callback },
        {
          delayMs: SHORT_DELAY_MS,
          callback: createSignedCallback({ ...event, status: 'pending' }),
        },
      ];
    case 'altered':
      return [{ delayMs: 0, callback: alterCallback(event, isSigned, random) }];
  }
}
