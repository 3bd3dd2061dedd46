import assert from 'node:assert';
import { HOLDER_PIN as pin } from '@fuel-card/dev/signed-in-holders';
import { isRefusal } from '@fuel-card/domain/refusal';
import type { PassSecret } from '@fuel-card/server/features/fuel-pass/contract';
import type { IdParams } from '@fuel-card/server/http/endpoint';
import type { ActionContext } from './action-context.ts';
import { chargeSale } from './fuel-actions.ts';

interface KeptPass extends IdParams {
  secret: PassSecret;
}

/** Like the phone, reads the secret from the list when the reply was lost. */
async function createPass({ holder, amountUv }: ActionContext): Promise<KeptPass> {
  const { id, secret } = await holder.submit('POST /passes', { body: { amountUv, pin } });
  if (secret) return { id, secret };
  const { items } = await holder.read('GET /passes', {});
  const pass = items.find((item) => item.id === id);
  if (pass?.secret) return { id, secret: pass.secret };
  assert.fail(`Pass ${id} was answered as done, and its secret is not listed`);
}

async function claimPass({ terminal, random }: ActionContext, pass: KeptPass): Promise<IdParams> {
  const { token, phone, code } = pass.secret;
  const { id } = await terminal.submit('POST /terminal/pass-claims', {
    body: { ...random.pickItem([{ code: token }, { phone, code }]), fuelType: 'diesel' },
  });
  return { id };
}

export async function spendPass(context: ActionContext): Promise<void> {
  await chargeSale(context, await claimPass(context, await createPass(context)));
}

export async function spendRestoredPass(context: ActionContext): Promise<void> {
  const pass = await createPass(context);
  const params = await claimPass(context, pass);
  await context.terminal.send('POST /terminal/payment-requests/:id/void', { params });
  await chargeSale(context, await claimPass(context, pass));
}

/** A claim that wins is left to lapse. */
export async function cancelPassDuringClaim(context: ActionContext): Promise<void> {
  const pass = await createPass(context);
  const [cancellation, claim] = await Promise.all([
    context.holder.send('POST /passes/:id/cancel', { params: { id: pass.id } }),
    claimPass(context, pass).catch((error: unknown) => {
      if (!isRefusal(error, 'token_invalid')) throw error;
    }),
  ]);
  if (claim && cancellation.status === 'cancelled') {
    assert.fail(`Pass ${pass.id} was both claimed and cancelled`);
  }
}

export async function cancelSentPass({
  holder,
  recipient,
  amountUv,
}: ActionContext): Promise<void> {
  const body = { amountUv, phone: recipient.phone, pin };
  const { id } = await holder.submit('POST /passes', { body });
  await holder.send('POST /passes/:id/cancel', { params: { id } });
}
