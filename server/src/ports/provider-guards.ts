import pTimeout from 'p-timeout';
import type { Logger } from '../platform/logger.ts';
import type { MobileMoneyGateway } from './mobile-money-gateway.ts';
import type { SmsSender } from './sms-sender.ts';

const SMS_TIMEOUT_MS = 5_000;
const GATEWAY_QUERY_TIMEOUT_MS = 5_000;
const COLLECT_TIMEOUT_MS = 60_000;

/** Turns a provider's exception or hang into the result `unknown`. */
export function guardSmsSender(sms: SmsSender, logger: Logger): SmsSender {
  return {
    async send(message) {
      try {
        return await pTimeout(sms.send(message), { milliseconds: SMS_TIMEOUT_MS });
      } catch (error) {
        logger.warn({ error }, 'SmsSender.send failed');
        return { status: 'unknown' };
      }
    },
  };
}

/** Gives each call a timeout. A failed `collect` becomes `unknown`; the other calls reject. */
export function guardGateway(gateway: MobileMoneyGateway, logger: Logger): MobileMoneyGateway {
  const queryTimeout = { milliseconds: GATEWAY_QUERY_TIMEOUT_MS };
  return {
    capabilities: (operator) => gateway.capabilities(operator),
    async collect(request) {
      try {
        // AbortSignal.timeout does not keep a stopping process alive.
        const signal = AbortSignal.timeout(COLLECT_TIMEOUT_MS);
        return await pTimeout(gateway.collect(request), { milliseconds: Infinity, signal });
      } catch (error) {
        logger.warn({ error, reference: request.reference }, 'MobileMoneyGateway.collect failed');
        return { reference: request.reference, status: 'unknown' };
      }
    },
    getStatus: async (reference, providerState) =>
      pTimeout(gateway.getStatus(reference, providerState), queryTimeout),
    parseWebhook: async (request) =>
      pTimeout(Promise.resolve(gateway.parseWebhook(request)), queryTimeout),
  };
}
