import { quoteTopUp } from '@fuel-card/domain/fees';
import { RefusalError } from '@fuel-card/domain/refusal';
import type { ActionContext } from './action-context.ts';
import { requestAndApprove } from './approvals.ts';
import { OPERATOR_RATE_PERCENT } from './population.ts';
import { requestRefund } from './wallet-actions.ts';

export async function adjustCard(context: ActionContext): Promise<void> {
  const { holder, amountUv, random } = context;
  const direction = random.pickItem(['credit', 'debit'] as const);
  const signedAmountUv = direction === 'credit' ? amountUv : -amountUv;
  await requestAndApprove(context, {
    kind: 'adjustment',
    sendRequest: (justification) =>
      context.population.requester.send('POST /staff/approvals/adjustment', {
        body: { ...justification, details: { cardId: holder.cardId, direction, amountUv } },
      }),
    movements: [{ subjectId: holder.cardId, type: 'adjustment', amountUv: signedAmountUv }],
  });
}

export async function payStation(context: ActionContext): Promise<void> {
  const { terminal, amountUv } = context;
  await requestAndApprove(context, {
    kind: 'payout',
    sendRequest: (justification) =>
      context.population.requester.send('POST /staff/approvals/payout', {
        body: { ...justification, details: { stationId: terminal.stationId, amountUv } },
      }),
    movements: [{ subjectId: terminal.stationId, type: 'approved_payout', amountUv }],
  });
}

export async function payRefund(context: ActionContext): Promise<void> {
  const { id, amountUv } = await requestRefund(context);
  await requestAndApprove(context, {
    kind: 'refund',
    sendRequest: (justification) =>
      context.population.requester.send('POST /staff/approvals/refund', {
        body: { ...justification, details: { refundId: id } },
      }),
    movements: [{ subjectId: id, type: 'approved_refund', amountUv }],
  });
  await context.population.requester.send('POST /staff/refunds/:id/paid', { params: { id } });
}

function calculateNetUv(amount: number): number {
  return amount - quoteTopUp(amount, OPERATOR_RATE_PERCENT).feeUv;
}

/** Credits a top-up for which the gateway collected less than was requested. */
export async function settleShortPayment(context: ActionContext): Promise<void> {
  const { requester } = context.population;
  const { items } = await requester.read('GET /staff/review-items', {
    query: { isOpen: true, kind: 'amount_mismatch' },
  });
  if (items.length === 0) throw new RefusalError({ code: 'not_found' });
  const { id, cardId, expectedAmount, reportedAmount } = context.random.pickItem(items);
  const paidUv = calculateNetUv(Number(reportedAmount));
  const requestedUv = calculateNetUv(Number(expectedAmount));
  await requestAndApprove(context, {
    kind: 'review',
    sendRequest: (justification) =>
      requester.send('POST /staff/approvals/review', {
        body: { ...justification, details: { reviewItemId: id, resolution: 'card' } },
      }),
    movements: [
      { subjectId: id, type: 'approved_review', amountUv: paidUv },
      { subjectId: String(cardId), type: 'adjustment', amountUv: paidUv - requestedUv },
    ],
  });
}
