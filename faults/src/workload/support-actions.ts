import assert from 'node:assert';
import { HOLDER_PIN as pin } from '@fuel-card/dev/signed-in-holders';
import type { ActionContext } from './action-context.ts';
import { sendTransfer } from './wallet-actions.ts';

export async function sendTransferBack(context: ActionContext): Promise<void> {
  const { holder, recipient, amountUv, expectTransaction } = context;
  const { externalRef: id } = await sendTransfer(context);
  if (!id) assert.fail('A succeeded transfer has no externalRef');
  await recipient.submit('POST /transfers/:id/return', { params: { id }, body: { amountUv, pin } });
  expectTransaction(recipient, 'transfer_return_out', -amountUv);
  expectTransaction(holder, 'transfer_return_in', amountUv);
}
