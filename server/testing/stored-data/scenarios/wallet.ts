import { randomUUID } from 'node:crypto';
import { createHolder, PIN } from '../../fixtures.ts';
import { payForFuel } from '../../fuel-fixtures.ts';
import { requireSuccess } from '../../http-client.ts';
import { listItems, requestRefund, sendTransfer, setBudget } from '../../wallet-fixtures.ts';
import { REASON } from '../../support-fixtures.ts';
import { completeApproval, requestApproval } from './steps.ts';

/** Has the characters that SQL, JSON or an encoding could alter. */
const NOTE = `Pour l'école "Sèna" \\ 50% ⛽🙂`;
const REFUND_UV = 2_000;

async function addTransfers(context) {
  const { holder, driver: recipient } = context;
  await requireSuccess(holder.post('/recipients/lookup', { phone: recipient.phone }));
  await requireSuccess(sendTransfer(holder, recipient, 1_500, { note: NOTE }));
  const [{ id, amountUv }] = await listItems(recipient, '/transactions');
  await requireSuccess(recipient.post(`/transfers/${id}/return`, { amountUv, pin: PIN }));
  const transfer = await requireSuccess(sendTransfer(holder, recipient, 2_500));
  await completeApproval(context, 'transfer-reversal', { transactionId: transfer.id });
  // Above the network's daily ceiling, then above the sender's balance.
  await sendTransfer(holder, recipient, 150_000);
  await sendTransfer(recipient, holder, 90_000);
}

async function exceedBudgets({ holder, driver }) {
  await requireSuccess(setBudget(holder, { monthlyLimitUv: 10_000, mode: 'warn' }));
  await requireSuccess(sendTransfer(holder, driver, 11_000));
  await requireSuccess(setBudget(driver, { perTxLimitUv: 10_000, mode: 'block' }));
  await sendTransfer(driver, holder, 11_000);
}

async function addRefunds(context) {
  const { server, admin } = context;
  const holder = await createHolder(server, { fullName: 'Estelle Zinsou' });
  async function requestFundedRefund() {
    const credit = { cardId: holder.cardId, direction: 'credit', amountUv: REFUND_UV };
    await completeApproval(context, 'adjustment', credit);
    return (await requireSuccess(requestRefund(holder, REFUND_UV))).id;
  }

  const paidRefundId = await requestFundedRefund();
  await completeApproval(context, 'refund', { refundId: paidRefundId });
  await requireSuccess(admin.post(`/staff/refunds/${paidRefundId}/paid`));
  await completeApproval(context, 'refund', { refundId: await requestFundedRefund() });
  await requireSuccess(holder.post(`/refunds/${await requestFundedRefund()}/cancel`));
  await requireSuccess(requestRefund(holder, REFUND_UV));
}

async function rejectAdjustment(context) {
  const debit = { cardId: context.holder.cardId, direction: 'debit', amountUv: 500 };
  const { id } = await requestApproval(context, 'adjustment', debit);
  await requireSuccess(context.approver.post(`/staff/approval-rejections/${id}`, REASON));
}

async function logPersonalRefuel({ holder, terminal }) {
  const vehicleId = randomUUID();
  const vehicle = { label: 'Corolla', lPer100km: '7.1', fuelType: 'petrol', tankLitres: '50' };
  await requireSuccess(holder.put(`/vehicles/${vehicleId}`, vehicle));
  const { id } = await requireSuccess(payForFuel(holder, terminal, 3_000));
  const reading = { vehicleId, odometerKm: 84_000, isTankFull: false };
  await requireSuccess(holder.put(`/refuels/${id}`, reading));
}

async function markInboxRead({ holder }) {
  const [{ id }] = await listItems(holder, '/notices');
  await requireSuccess(holder.post(`/notices/${id}/read`));
}

export async function addWalletRows(context) {
  await addTransfers(context);
  await exceedBudgets(context);
  await addRefunds(context);
  await rejectAdjustment(context);
  await logPersonalRefuel(context);
  await markInboxRead(context);
}
