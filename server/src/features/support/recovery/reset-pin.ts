import { PUMP_ONLY_HOURS } from '@fuel-card/domain/support';
import { addSeconds, HOUR_SECONDS } from '@fuel-card/domain/time';
import { createSessionToken, createUnopenedSession } from '../../../access/holder-sessions.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { extendOperation } from '../../../operations/extend-operation.ts';
import { lockOwnedRows, lockRow } from '../../../operations/row-requests.ts';
import type { Config } from '../../../platform/config.ts';
import { insertRow } from '../../../platform/database/row-writes.ts';
import { createScryptHash } from '../../../platform/scrypt-hash.ts';
import type { Services } from '../../../services.ts';
import { cardsTable, updateCard } from '../../../tables/cards.ts';
import {
  closeRecoveryRequests,
  openRecoveryRequestsByCard,
} from '../../../tables/recovery-requests.ts';
import { sessionsTable, type SessionRow } from '../../../tables/sessions.ts';
import type { PinReset } from '../contract.ts';
import { sendSupportNotice } from '../notices.ts';
import { deleteRecoveryCode, requireRecoveryCode } from '../recovery-code.ts';
import { revokeAccess } from '../revoke-access.ts';
import { getSessionCard, requireSmsProof } from '../sms-proof.ts';
import { isFromDevice, isReady } from './recovery-state.ts';

/** The second proof of a PIN reset. The recovery code also lifts a freeze. */
export function redeemRecoveryCode(
  cardId: string,
  recoveryCode: string,
  config: Config,
): Operation<undefined> {
  const operation = defineOperation({
    name: 'redeem-recovery-code',
    rows: {
      card: lockRow(cardsTable, cardId),
      openRequests: lockOwnedRows(openRecoveryRequestsByCard, cardId),
    },
    decide: ({ card, openRequests }, now) =>
      acceptOperation(undefined, [
        ...(card.status === 'frozen' ? [updateCard(cardId, { status: 'active' })] : []),
        ...closeRecoveryRequests(openRequests, 'cancelled', now),
      ]),
  });
  return requireRecoveryCode(operation, { cardId, recoveryCode }, config);
}

/** The second proof of a PIN reset: this device's request, once its wait is over. */
export function redeemRecoveryRequest(cardId: string, deviceKey: string): Operation<undefined> {
  return defineOperation({
    name: 'redeem-recovery-request',
    rows: {
      card: lockRow(cardsTable, cardId),
      openRequests: lockOwnedRows(openRecoveryRequestsByCard, cardId),
    },
    decide({ openRequests: [request] }, now) {
      if (!request || !isFromDevice(request, deviceKey) || !isReady(request, now)) {
        return refuseOperation({ code: 'conflict', reason: 'recovery_not_ready' });
      }
      return acceptOperation(undefined, closeRecoveryRequests([request], 'completed', now));
    },
  });
}

/** Replaces the PIN, given a recent SMS code and a second proof. */
export async function resetPin(
  newPin: string,
  session: SessionRow,
  createSecondProof: (cardId: string) => Operation<undefined>,
  services: Services,
): Promise<PinReset> {
  const card = await getSessionCard(session, services);
  const pinHash = await createScryptHash(newPin, services.config);
  const { id, token } = createSessionToken(services.sessionTokens);
  const newSession = { id, cardId: card.id, phone: session.phone, deviceName: session.deviceName };

  const operation = extendOperation(createSecondProof(card.id), {
    rows: {},
    decide(_, decideProof, now) {
      const proof = decideProof();
      if (proof.outcome === 'refused') return proof;
      return acceptOperation({ token }, [
        ...proof.writes,
        updateCard(card.id, {
          pinHash,
          failedPinCount: 0,
          blockedUntil: null,
          wrongPinStreak: 0,
          failedSignInCount: 0,
          pumpOnlyUntil: addSeconds(now, PUMP_ONLY_HOURS * HOUR_SECONDS),
        }),
        deleteRecoveryCode(card.id),
        insertRow(sessionsTable, createUnopenedSession(newSession, now)),
        sendSupportNotice(card.id, 'pinReset', now),
      ]);
    },
  });
  return services.runner.run(
    requireSmsProof(revokeAccess(operation, card.id, id), card, session.id),
  );
}
