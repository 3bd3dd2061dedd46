import type { ActionContext } from './action-context.ts';
import { requestAndApprove } from './approvals.ts';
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
