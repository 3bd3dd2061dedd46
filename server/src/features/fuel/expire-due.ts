import { publishWakeTopics } from '../../notices/wake-channel.ts';
import { matchDueRows, selectDueRows, type ProcessRows } from '../../platform/due-work.ts';
import type { Services } from '../../services.ts';
import type { PaymentRequestRow } from '../../tables/payment-requests.ts';
import type { PaymentTokenRow } from '../../tables/payment-tokens.ts';
import { closeAuthorizedSale } from './close-authorized-sale.ts';
import { closePaymentRequest } from './close-payment-request.ts';

export async function expireDueTokens({ database }: Services, now: Date): Promise<number> {
  const dueTokens = selectDueRows<PaymentTokenRow>(database, 'paymentTokens', 'expiresAt', now);
  const tokens = await database<PaymentTokenRow>('paymentTokens')
    .where(matchDueRows(dueTokens.where({ status: 'active' })))
    .update({ status: 'expired' }, ['id']);
  const tokenIds = tokens.map(({ id }) => id);
  await publishWakeTopics(database, tokenIds);
  return tokenIds.length;
}

/** A pending request expires, and an authorized one lapses. */
export function expireDueRequests(
  { database, runner }: Services,
  now: Date,
  processRows: ProcessRows,
): Promise<number> {
  const dueRequests = selectDueRows<PaymentRequestRow>(
    database,
    'paymentRequests',
    'expiresAt',
    now,
  );
  return processRows(dueRequests.whereIn('status', ['pending', 'authorized']), (request) =>
    runner.run(
      request.status === 'pending'
        ? closePaymentRequest(request, 'expired')
        : closeAuthorizedSale(request, 'lapsed'),
    ),
  );
}
