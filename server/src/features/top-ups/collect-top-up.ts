import { randomUUID } from 'node:crypto';
import type { Transaction } from '@fuel-card/domain/transaction';
import pTimeout from 'p-timeout';
import type { IdempotencyKey } from '../../operations/idempotency.ts';
import type { Services } from '../../services.ts';
import { CEILINGS_ID, ceilingsTable } from '../../tables/ceilings.ts';
import { operatorsTable } from '../../tables/operators.ts';
import { toTransaction, transactionsTable } from '../../tables/transactions.ts';
import { applyGatewayReport, saveGatewayProgress } from '../../wallet/gateway-reports.ts';
import type { TopUpRequest } from './contract.ts';
import { openTopUp } from './open-top-up.ts';

/** After this the holder gets the pending top-up, and `collect` goes on in the background. */
const COLLECT_WAIT_MS = 3_000;

async function requestCollection(
  { id, cardId }: Transaction,
  { operatorId, phone, amount, otp }: TopUpRequest,
  services: Services,
): Promise<void> {
  const { name, code } = await services.loader.getRow(operatorsTable.byId, operatorId);
  const result = await services.mobileMoney.collect({
    operator: { id: operatorId, name, code },
    phone,
    amount,
    currency: services.config.network.currency,
    reference: id,
    returnUrl: services.config.topUpReturnUrl,
    otp,
  });
  if (result.status === 'pending') await saveGatewayProgress(id, result, services);
  if (result.status === 'refused') {
    const report = { status: 'failed', reason: result.reason } as const;
    await applyGatewayReport({ id, cardId, nextAction: null }, report, 'collect', services);
  }
}

/** Commits the pending top-up, and only then asks the gateway for the money. */
export async function collectTopUp(
  cardId: string,
  request: TopUpRequest,
  key: IdempotencyKey,
  services: Services,
): Promise<Transaction> {
  // Gateways require a version 4 UUID as the reference.
  const id = randomUUID();
  const ceilings = await services.loader.getRow(ceilingsTable.byId, CEILINGS_ID);
  const operation = openTopUp({ id, cardId }, request, ceilings, services);
  const pending = await services.runner.run(operation, key);

  const isReplay = pending.id !== id;
  if (!isReplay) {
    const collection = requestCollection(pending, request, services).catch((error: unknown) => {
      services.logger.error({ error, reference: id }, 'collect result not saved');
    });
    await pTimeout(collection, { milliseconds: COLLECT_WAIT_MS, message: false });
  }
  const current = await services.loader.getRow(transactionsTable.byId, pending.id);
  return current.failureReason === 'operator_refused' ? toTransaction(current) : pending;
}
