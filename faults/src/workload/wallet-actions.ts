import { HOLDER_PIN as pin } from '@fuel-card/dev/signed-in-holders';
import { quoteTopUp } from '@fuel-card/domain/fees';
import { calculatePointsEarned, calculatePointsValueUv } from '@fuel-card/domain/points';
import type { Transaction } from '@fuel-card/domain/transaction';
import type { ActionContext } from './action-context.ts';
import { buyFuel } from './fuel-actions.ts';
import { OPERATOR_RATE_PERCENT, POINTS_RULE } from './population.ts';

interface Debit {
  id: string;
  amountUv: number;
}

export async function topUpCard(context: ActionContext): Promise<void> {
  const { holder, population, random, expectTransaction } = context;
  const amount = random.drawInteger(10_000, 80_000);
  const { feeUv } = quoteTopUp(amount, OPERATOR_RATE_PERCENT);
  const operatorId = random.pickItem(population.operators).id;
  await holder.submit('POST /top-ups', {
    body: { operatorId, amount, feeUv, phone: holder.phone },
  });
  expectTransaction(holder, 'topup', amount - feeUv);
}

export async function sendTransfer(context: ActionContext): Promise<Transaction> {
  const { holder, recipient, amountUv, expectTransaction } = context;
  const transfer = await holder.submit('POST /transfers', {
    body: { phone: recipient.phone, amountUv, pin },
  });
  expectTransaction(holder, 'transfer_out', -amountUv);
  expectTransaction(recipient, 'transfer_in', amountUv);
  return transfer;
}

export async function convertPoints(context: ActionContext): Promise<void> {
  const { holder, random, expectTransaction } = context;
  await buyFuel(context);
  const earnedPoints = calculatePointsEarned(context.amountUv, POINTS_RULE.pointsPerUvSpent);
  // Up to a quarter more than this sale earned, so that some conversions are refused.
  const points = random.drawInteger(POINTS_RULE.minConvert, Math.ceil(earnedPoints * 1.25));
  const amountUv = calculatePointsValueUv(points, POINTS_RULE.uvPerPoint);
  await holder.submit('POST /points/conversions', { body: { points, amountUv, pin } });
  expectTransaction(holder, 'points_conversion', amountUv);
}

export async function placeOrder(context: ActionContext): Promise<Debit> {
  const { holder, terminal, population, random, expectTransaction } = context;
  const { id: itemId, priceUv } = random.pickItem(population.shopItems);
  const qty = random.drawInteger(1, 3);
  const totalUv = priceUv * qty;
  const { id } = await holder.submit('POST /orders', {
    body: { items: [{ itemId, qty }], totalUv, pickupStationId: terminal.stationId, pin },
  });
  expectTransaction(holder, 'purchase', -totalUv);
  return { id, amountUv: totalUv };
}

export async function cancelOrder(context: ActionContext): Promise<void> {
  const { id, amountUv } = await placeOrder(context);
  await context.holder.submit('POST /orders/:id/cancel', { params: { id } });
  context.expectTransaction(context.holder, 'purchase_refund', amountUv);
}

export async function requestRefund({ holder, expectTransaction }: ActionContext): Promise<Debit> {
  const { availableUv: amountUv } = await holder.read('GET /home', {});
  const { id } = await holder.submit('POST /refunds', { body: { amountUv, pin } });
  expectTransaction(holder, 'refund', -amountUv);
  return { id, amountUv };
}

export async function cancelRefund(context: ActionContext): Promise<void> {
  const { id, amountUv } = await requestRefund(context);
  await context.holder.submit('POST /refunds/:id/cancel', { params: { id } });
  context.expectTransaction(context.holder, 'refund_cancellation', amountUv);
}
