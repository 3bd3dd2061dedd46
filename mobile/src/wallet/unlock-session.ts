import { isTransientError } from '@fuel-card/client/retry';
import { RefusalError } from '@fuel-card/domain/refusal';
import { onlineManager } from '@tanstack/react-query';
import type { Holder } from '../platform/holder.ts';
import type { Session } from '../platform/session.ts';

type PinHolder = Pick<Holder, 'api' | 'pinVerifier'>;

type Verdict = 'accepted' | 'unknown' | RefusalError;

async function requestVerdict(pin: string, { api }: PinHolder): Promise<Verdict> {
  try {
    await api.request('POST /pin/verify', { body: { pin } });
    return 'accepted';
  } catch (error) {
    return error instanceof RefusalError && !isTransientError(error) ? error : 'unknown';
  }
}

/**
 * The keychain's verifier opens the cached data at once. The server's verdict, when it comes,
 * overrules it either way. Rejects with the refusal if the app stays locked.
 */
export async function unlockSession(
  pin: string,
  holder: PinHolder,
  session: Pick<Session, 'lock' | 'unlock'>,
): Promise<void> {
  const localRefusal = await holder.pinVerifier.checkPin(pin);

  if (!localRefusal) {
    session.unlock();
    const verdict = await requestVerdict(pin, holder);
    if (verdict instanceof RefusalError) {
      session.lock(verdict);
      await holder.pinVerifier.deletePin();
    }
    return;
  }

  const verdict = onlineManager.isOnline() ? await requestVerdict(pin, holder) : 'unknown';
  if (verdict === 'unknown') throw new RefusalError(localRefusal);
  if (verdict instanceof RefusalError) throw verdict;
  await holder.pinVerifier.savePin(pin);
  session.unlock();
}
