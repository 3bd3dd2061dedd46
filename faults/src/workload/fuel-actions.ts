import { DEMO_SUPERVISOR } from '@fuel-card/dev/ready-terminal';
import { HOLDER_PIN as pin } from '@fuel-card/dev/signed-in-holders';
import { calculateLitres } from '@fuel-card/domain/fuel';
import type { FuelQuantity } from '@fuel-card/domain/payment-request';
import type { IdParams } from '@fuel-card/server/http/endpoint';
import type { ActionContext } from './action-context.ts';
import { DIESEL_PRICE_UV } from './population.ts';

function getQuantity(amountUv: number): FuelQuantity {
  return { amountUv, litres: calculateLitres(amountUv, DIESEL_PRICE_UV) };
}

export async function buyFuel(context: ActionContext): Promise<IdParams> {
  const { holder, terminal, amountUv, expectTransaction } = context;
  const { token } = await holder.send('POST /payment-tokens', {
    body: { pin, company: holder.company },
  });
  const { id } = await terminal.submit('POST /terminal/payment-requests', {
    body: { token, fuelType: 'diesel', ...getQuantity(amountUv) },
  });
  await holder.submit('POST /payment-requests/:id/confirm', {
    params: { id },
    body: { amountUv, pin },
  });
  expectTransaction(holder, 'fuel', -amountUv);
  return { id };
}

export async function correctSale(context: ActionContext): Promise<void> {
  const { holder, terminal, amountUv, random, expectTransaction } = context;
  const toAmountUv = random.pickItem([0, random.drawInteger(100, amountUv - 100)]);
  await terminal.submit('POST /terminal/sales/:id/corrections', {
    params: await buyFuel(context),
    body: {
      fromAmountUv: amountUv,
      toAmountUv,
      reason: 'The pump stopped short',
      supervisorId: terminal.supervisorId,
      pin: DEMO_SUPERVISOR.pin,
    },
  });
  expectTransaction(holder, 'fuel_correction', amountUv - toAmountUv);
}

async function authorizeFill({ holder, terminal, amountUv }: ActionContext): Promise<IdParams> {
  const { token } = await holder.send('POST /payment-tokens', {
    body: { pin, company: holder.company },
  });
  const { id } = await terminal.submit('POST /terminal/fills', {
    body: { token, fuelType: 'diesel' },
  });
  await holder.submit('POST /payment-requests/:id/approve', {
    params: { id },
    body: { ceilingUv: amountUv, pin },
  });
  return { id };
}

/** Pours a random part of an authorized sale's ceiling. */
export async function chargeSale(context: ActionContext, params: IdParams): Promise<void> {
  const { holder, terminal, amountUv, random, expectTransaction } = context;
  const pouredUv = random.drawInteger(100, amountUv);
  const { status } = await terminal.submit('POST /terminal/payment-requests/:id/charge', {
    params,
    body: getQuantity(pouredUv),
  });
  if (status === 'paid') expectTransaction(holder, 'fuel', -pouredUv);
}

export async function fillTank(context: ActionContext): Promise<void> {
  await chargeSale(context, await authorizeFill(context));
}

export async function voidFill(context: ActionContext): Promise<void> {
  const params = await authorizeFill(context);
  await context.terminal.send('POST /terminal/payment-requests/:id/void', { params });
}

/** The servers must release the hold when it lapses. */
export async function abandonFill(context: ActionContext): Promise<void> {
  await authorizeFill(context);
}
