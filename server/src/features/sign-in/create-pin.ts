import { RefusalError } from '@fuel-card/domain/refusal';
import { addSeconds } from '@fuel-card/domain/time';
import type { SessionCaller } from '../../access/holder-access.ts';
import { computePinVerifier, SESSION_LIFETIME_SECONDS } from '../../card/pin.ts';
import type { EmptyResponse } from '../../http/endpoint.ts';
import { acceptOperation, defineOperation, refuseOperation } from '../../operations/operation.ts';
import { lockRow } from '../../operations/row-requests.ts';
import { updateRow } from '../../platform/database/row-writes.ts';
import { createScryptHash } from '../../platform/scrypt-hash.ts';
import type { Services } from '../../services.ts';
import { cardsTable, updateCard } from '../../tables/cards.ts';
import { sessionsTable } from '../../tables/sessions.ts';

export async function createPin(
  pin: string,
  caller: SessionCaller,
  { config, runner }: Services,
): Promise<EmptyResponse> {
  const { id: sessionId, cardId } = caller.session;
  if (!cardId) throw new RefusalError({ code: 'conflict', reason: 'profile_required' });
  const pinHash = await createScryptHash(pin, config);

  const operation = defineOperation({
    name: 'create-pin',
    rows: { card: lockRow(cardsTable, cardId), session: lockRow(sessionsTable, sessionId) },
    decide({ card, session }, now) {
      if (session.revokedAt) return refuseOperation({ code: 'unauthenticated' });
      if (card.pinHash) return refuseOperation({ code: 'conflict', reason: 'pin_exists' });
      return acceptOperation({}, [
        updateCard(card.id, { pinHash }),
        updateRow(sessionsTable, session.id, {
          pinVerifier: computePinVerifier(pin, pinHash, caller, config),
          expiresAt: addSeconds(now, SESSION_LIFETIME_SECONDS),
        }),
      ]);
    },
  });
  return runner.run(operation);
}
