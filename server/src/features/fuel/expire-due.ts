import { publishWakeTopics } from '../../notices/wake-channel.ts';
import { selectDueRows } from '../../platform/due-work.ts';
import type { Services } from '../../services.ts';
import type { PaymentRequestRow } from '../../tables/payment-requests.ts';
import type { PaymentTokenRow } from '../../tables/payment-tokens.ts';
import { closeAuthorizedSale } from './close-authorized-sale.ts';
import { closePaymentRequest } from './close-payment-request.ts';

export async function expireDueTokens({ database }: Services, now: Date): Promise<number> {
  const dueTokens = selectDueRows<PaymentTokenRow>(database, 'paymentTokens', 'expiresAt', now);
  const tokens = await database<PaymentTokenRow>('paymentTokens')
    .whereIn('id', dueTokens.where({ status: 'active' }).select('id'))
    .update({ status: 'expired' }, ['id']);
  const tokenIds = tokens.map(({ id }) => id);
  await publishWakeTopics(database, tokenIds);
  return tokenIds.length;
}

/** A pending request expires, and an authorized one lapses. */
export async function expireDueRequests(
  { database, runner }: Services,
  now: Date,
): Promise<number> {
  const dueRequests = selectDueRows<PaymentRequestRow>(
    database,
    'paymentRequests',
    'expiresAt',
    now,
  );
  const requests = await dueRequests.whereIn('status', ['pending', 'authorized']);
  const operations = requests.map((request) =>
    request.status === 'pending'
      ? closePaymentRequest(request, 'expired')
      : closeAuthorizedSale(request, 'lapsed'),
  );
  await Promise.all(operations.map((operation) => runner.run(operation)));
  return requests.length;
}
