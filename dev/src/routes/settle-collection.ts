import { setTimeout as delay } from 'node:timers/promises';
import { RefusalError } from '@fuel-card/domain/refusal';
import type { Logger } from '@fuel-card/server/platform/logger';
import type { MobileMoneyStandIn } from '../stand-ins/mobile-money.ts';
import type { Settlement } from './contract.ts';

/** Settling a collection again repeats its callback. */
export async function settleCollection(
  reference: string,
  { status, amount, callback = true, callbackDelaySeconds = 0 }: Settlement,
  { mobileMoney, logger }: { mobileMoney: MobileMoneyStandIn; logger: Logger },
): Promise<{ callbackStatus?: number }> {
  const event = await mobileMoney.settleCollection(reference, { status, amount });
  if (!event) throw new RefusalError({ code: 'not_found' });
  if (!callback) return {};
  if (callbackDelaySeconds === 0) return { callbackStatus: await mobileMoney.sendCallback(event) };

  delay(callbackDelaySeconds * 1000, event, { ref: false })
    .then(mobileMoney.sendCallback)
    .catch((error: unknown) => logger.warn({ error, reference }, 'delayed callback failed'));
  return {};
}
