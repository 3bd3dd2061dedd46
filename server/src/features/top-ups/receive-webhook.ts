import { RefusalError } from '@fuel-card/domain/refusal';
import type { WebhookRequest, WebhookResult } from '../../ports/mobile-money-gateway.ts';
import { UnavailableError } from '../../platform/unavailable-error.ts';
import { UUID_PATTERN } from '../../http/schemas.ts';
import type { Services } from '../../services.ts';
import { operatorsTable } from '../../tables/operators.ts';
import { insertReviewItem } from '../../tables/review-items.ts';
import { topUpsTable } from '../../tables/top-ups.ts';
import {
  applyGatewayReport,
  cleanGatewayText,
  queryGateway,
} from '../../wallet/gateway-reports.ts';

async function parseWebhook(request: WebhookRequest, services: Services): Promise<WebhookResult> {
  try {
    return await services.mobileMoney.parseWebhook(request);
  } catch (error) {
    services.logger.warn({ error }, 'MobileMoneyGateway.parseWebhook failed');
    return { kind: 'reject' };
  }
}

/** Resolves only once the callback's effect is committed. */
export async function receiveWebhook(request: WebhookRequest, services: Services): Promise<void> {
  const { loader, mobileMoney, database, clock } = services;
  const result = await parseWebhook(request, services);
  if (result.kind === 'reject') throw new RefusalError({ code: 'unauthenticated' });
  if (result.kind === 'ignore') return;

  const { event } = result;
  const topUp = UUID_PATTERN.test(event.reference)
    ? await loader.findRow(topUpsTable.byId, event.reference.toLowerCase())
    : undefined;
  if (!topUp) {
    await insertReviewItem(database, {
      kind: 'unknown_reference',
      reference: cleanGatewayText(event.reference) ?? '',
      cardId: null,
      details: {
        status: event.status,
        amount: event.amount,
        currency: cleanGatewayText(event.currency),
        operatorTransactionId: cleanGatewayText(event.operatorTransactionId),
      },
      createdAt: clock.now(),
    });
    return;
  }

  const operator = await loader.getRow(operatorsTable.byId, topUp.operatorId);
  if (mobileMoney.capabilities(operator).signsCallbacks) {
    await applyGatewayReport(topUp, event, 'webhook', services);
    return;
  }
  // Anyone could have sent an unsigned callback, so only the gateway's own answer counts.
  await queryGateway(topUp, services).catch((error: unknown) => {
    throw new UnavailableError('The status query after a callback failed', { cause: error });
  });
}
