import { ConnectionError } from '@fuel-card/client/api-client';
import { isRefusal } from '@fuel-card/domain/refusal';
import type { Api } from '../../platform/connection.ts';
import type { Holder } from '../../platform/holder.ts';

async function isCurrentPin(pin: string, api: Api): Promise<boolean> {
  try {
    await api.request('POST /pin/verify', { body: { pin } });
    return true;
  } catch (error) {
    if (isRefusal(error, 'wrong_pin')) return false;
    throw error;
  }
}

/**
 * Replaces `pin`, which the server has already accepted, with `newPin`. `PUT /pin` has no
 * idempotency key, so after a lost reply, or `wrong_pin` on a repeat, it checks whether `newPin`
 * is already in effect. After a `ConnectionError` the result is unknown, and a repeat is safe.
 */
export async function changePin(
  { pin, newPin }: { pin: string; newPin: string },
  { api, pinVerifier }: Pick<Holder, 'api' | 'pinVerifier'>,
): Promise<void> {
  try {
    await api.request('PUT /pin', { body: { pin, newPin } });
  } catch (error) {
    const mayHaveChanged = error instanceof ConnectionError || isRefusal(error, 'wrong_pin');
    if (!mayHaveChanged || !(await isCurrentPin(newPin, api))) throw error;
  }
  await pinVerifier.savePin(newPin);
}
