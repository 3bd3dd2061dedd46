import { RECOVERY_WAIT_HOURS } from '@fuel-card/domain/support';
import { addSeconds, HOUR_SECONDS } from '@fuel-card/domain/time';
import type { EmptyResponse } from '../../../http/endpoint.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { lockRow, readWithQuery } from '../../../operations/row-requests.ts';
import { updateRow } from '../../../platform/database/row-writes.ts';
import { cardsTable } from '../../../tables/cards.ts';
import {
  closeRecoveryRequests,
  recoveryRequestsTable,
  type RecoveryRequestRow,
} from '../../../tables/recovery-requests.ts';
import { sendSupportNotice } from '../notices.ts';
import { PHONE_ATTACHED_ACTION } from '../phone/attach-phone.ts';
import { REQUEST_LIFETIME_SECONDS } from './expire-requests.ts';

/**
 * Records the identity check, and starts the wait. `requestNumber` shows that the person who was
 * checked holds the device that made the request.
 */
export function approveRecoveryRequest(
  { id, cardId }: RecoveryRequestRow,
  requestNumber: string,
  staffId: string,
): Operation<EmptyResponse> {
  return defineOperation({
    name: 'approve-recovery-request',
    rows: {
      card: lockRow(cardsTable, cardId),
      request: lockRow(recoveryRequestsTable, id),
      ownAttachment: readWithQuery((database) =>
        database('staffLog')
          .where({ cardId, staffId, action: PHONE_ATTACHED_ACTION })
          .first<{ id: string } | undefined>('id'),
      ),
    },
    decide({ request, ownAttachment }, now) {
      if (request.status !== 'pending')
        return refuseOperation({ code: 'conflict', reason: 'request_closed' });
      // Otherwise one person could attach their own number to a card, and then take it over.
      if (ownAttachment)
        return refuseOperation({ code: 'forbidden', reason: 'attached_by_same_person' });
      if (requestNumber !== request.requestNumber) {
        return refuseOperation({
          code: 'invalid_request',
          fields: { requestNumber: 'wrong_request_number' },
        });
      }
      const readyAt = addSeconds(now, RECOVERY_WAIT_HOURS * HOUR_SECONDS);
      return acceptOperation({}, [
        updateRow(recoveryRequestsTable, id, {
          status: 'approved',
          approvedBy: staffId,
          approvedAt: now,
          readyAt,
          expiresAt: addSeconds(readyAt, REQUEST_LIFETIME_SECONDS),
        }),
        sendSupportNotice(cardId, 'recoveryApproved', now, '/'),
      ]);
    },
  });
}

/** Possible during the wait too. */
export function rejectRecoveryRequest({
  id,
  cardId,
}: RecoveryRequestRow): Operation<EmptyResponse> {
  return defineOperation({
    name: 'reject-recovery-request',
    rows: { card: lockRow(cardsTable, cardId), request: lockRow(recoveryRequestsTable, id) },
    decide({ request }, now) {
      if (request.closedAt) return refuseOperation({ code: 'conflict', reason: 'request_closed' });
      return acceptOperation({}, closeRecoveryRequests([request], 'rejected', now));
    },
  });
}
