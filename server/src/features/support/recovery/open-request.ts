import { randomUUIDv7 } from 'node:crypto';
import { REQUEST_NUMBER_LENGTH } from '@fuel-card/domain/support';
import { addSeconds, DAY_SECONDS } from '@fuel-card/domain/time';
import type { EmptyResponse } from '../../../http/endpoint.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { lockOwnedRows, lockRow, readWithQuery } from '../../../operations/row-requests.ts';
import { writeWithQuery } from '../../../platform/database/row-writes.ts';
import { countQuotaDelaySeconds } from '../../../platform/quota-delay.ts';
import { createRandomDigits, hashToken } from '../../../platform/secrets.ts';
import { cardsTable } from '../../../tables/cards.ts';
import {
  closeRecoveryRequests,
  openRecoveryRequestsByCard,
  type RecoveryRequestRow,
} from '../../../tables/recovery-requests.ts';
import { sendSupportNotice } from '../notices.ts';
import { REQUEST_LIFETIME_SECONDS } from './expire-requests.ts';
import { isFromDevice } from './recovery-state.ts';

const MAX_REQUESTS_PER_DAY = 3;

/**
 * Safe to repeat. It replaces another device's request, which would otherwise keep the holder from
 * making their own.
 */
export function openRecoveryRequest(
  cardId: string,
  deviceKey: string,
  deviceName: string | null,
): Operation<EmptyResponse> {
  return defineOperation({
    name: 'open-recovery-request',
    rows: {
      card: lockRow(cardsTable, cardId),
      openRequests: lockOwnedRows(openRecoveryRequestsByCard, cardId),
      latestRequests: readWithQuery((database) =>
        database<RecoveryRequestRow>('recoveryRequests')
          .select('createdAt')
          .where({ cardId })
          .orderBy('createdAt', 'desc')
          .limit(MAX_REQUESTS_PER_DAY),
      ),
    },
    decide({ openRequests, latestRequests }, now) {
      if (openRequests.some((request) => isFromDevice(request, deviceKey)))
        return acceptOperation({});
      const oldestCounted = latestRequests[MAX_REQUESTS_PER_DAY - 1];
      const retryAfterSeconds = countQuotaDelaySeconds(oldestCounted?.createdAt, DAY_SECONDS, now);
      if (retryAfterSeconds) return refuseOperation({ code: 'rate_limited', retryAfterSeconds });

      const request = {
        id: randomUUIDv7(),
        cardId,
        status: 'pending',
        requestNumber: createRandomDigits(REQUEST_NUMBER_LENGTH),
        deviceKeyHash: hashToken(deviceKey),
        deviceName,
        createdAt: now,
        expiresAt: addSeconds(now, REQUEST_LIFETIME_SECONDS),
      };
      return acceptOperation({}, [
        ...closeRecoveryRequests(openRequests, 'cancelled', now),
        // A query runs after the row writes, so the unique index sees the replaced request closed.
        writeWithQuery((database) => database('recoveryRequests').insert(request)),
        sendSupportNotice(cardId, 'recoveryRequested', now, '/'),
      ]);
    },
  });
}
