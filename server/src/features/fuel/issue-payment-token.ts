import { randomUUIDv7 } from 'node:crypto';
import { addSeconds, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { checkPin, type PinAttempt } from '../../card/pin.ts';
import { wakeWaiters } from '../../notices/notice-writes.ts';
import { acceptOperation, defineOperation, type Operation } from '../../operations/operation.ts';
import { lockOwnedRows, lockRow } from '../../operations/row-requests.ts';
import { insertRow, updateRow } from '../../platform/database/row-writes.ts';
import { createRandomToken, hashToken } from '../../platform/secrets.ts';
import { cardsTable } from '../../tables/cards.ts';
import { pendingRequestsByHolder } from '../../tables/payment-requests.ts';
import { activeTokensByHolder, paymentTokensTable } from '../../tables/payment-tokens.ts';
import type { PaymentToken } from './contract.ts';
import { setRequestStatus } from './payment-request.ts';

const TOKEN_LIFETIME_SECONDS = 5 * MINUTE_SECONDS;

/** Its result holds the token, so it runs without an idempotency key, which would store it. */
export function issuePaymentToken(cardId: string, pinAttempt: PinAttempt): Operation<PaymentToken> {
  return defineOperation({
    name: 'issue-payment-token',
    rows: {
      card: lockRow(cardsTable, cardId),
      activeTokens: lockOwnedRows(activeTokensByHolder, cardId),
      pendingRequests: lockOwnedRows(pendingRequestsByHolder, cardId),
    },
    decide({ card, activeTokens, pendingRequests }, now) {
      const pinCheck = checkPin(card, pinAttempt, now);
      if (pinCheck.outcome === 'refused') return pinCheck;

      const id = randomUUIDv7();
      const token = createRandomToken();
      return acceptOperation({ id, token, expiresInSeconds: TOKEN_LIFETIME_SECONDS }, [
        ...pinCheck.writes,
        ...activeTokens.flatMap((previous) => [
          updateRow(paymentTokensTable, previous.id, { status: 'replaced' }),
          wakeWaiters(previous.id),
        ]),
        ...pendingRequests.flatMap((request) => setRequestStatus(request, 'cancelled')),
        insertRow(paymentTokensTable, {
          id,
          holderCardId: cardId,
          payingCardId: cardId,
          tokenHash: hashToken(token),
          status: 'active',
          requestId: null,
          expiresAt: addSeconds(now, TOKEN_LIFETIME_SECONDS),
        }),
      ]);
    },
  });
}
