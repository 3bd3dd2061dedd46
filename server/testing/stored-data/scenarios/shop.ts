import { HOUR_SECONDS } from '@fuel-card/domain/time';
import { requireSuccess } from '../../http-client.ts';
import { placeOrder } from '../../wallet-fixtures.ts';
import { completeApproval, repeatUntilLockout } from './steps.ts';

async function addOrder({ holder, terminal, shopItem }) {
  return (await requireSuccess(placeOrder(holder, terminal.stationId, [shopItem]))).id;
}

export async function addReadyOrder(context) {
  const id = await addOrder(context);
  await requireSuccess(context.terminal.post(`/terminal/orders/${id}/ready`));
  const { pickupCode } = await requireSuccess(context.holder.get(`/orders/${id}`));
  return { id, pickupCode };
}

async function collectAfterLockout(context) {
  const { server, terminal } = context;
  const { id, pickupCode } = await addReadyOrder(context);
  const collectOrder = (code) => terminal.post(`/terminal/orders/${id}/collect`, { code });
  const wrongCode = pickupCode.replace(/\d/, (digit) => (Number(digit) + 1) % 10);
  await repeatUntilLockout(() => collectOrder(wrongCode));
  await server.advanceClock(HOUR_SECONDS);
  await requireSuccess(collectOrder(pickupCode));
}

export async function addOrderRows(context) {
  await collectAfterLockout(context);
  await completeApproval(context, 'order-cancellation', { orderId: await addOrder(context) });
  await addOrder(context);
}
