import { randomUUIDv7 } from 'node:crypto';
import { SHORT_CODE_LENGTH } from '@fuel-card/domain/payment-request';
import { addSeconds, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { checkPin, type PinAttempt } from '../../card/pin.ts';
import { wakeWaiters } from '../../notices/notice-writes.ts';
import { acceptOperation, defineOperation, type Operation } from '../../operations/operation.ts';
import { lockOwnedRows, lockRow } from '../../operations/row-requests.ts';
import type { Config } from '../../platform/config.ts';
import { insertRow, updateRow } from '../../platform/database/row-writes.ts';
import { createRandomDigits, createRandomToken, hashToken } from '../../platform/secrets.ts';
import { cardsTable } from '../../tables/cards.ts';
import { pendingRequestsByHolder } from '../../tables/payment-requests.ts';
import {
  activeTokensByHolder,
  paymentTokensTable,
  type PaymentTokenRow,
} from '../../tables/payment-tokens.ts';
import { updateRequest } from '../../wallet/sale.ts';
import type { PaymentToken } from './contract.ts';
import { hashShortCode } from './short-code.ts';

const TOKEN_LIFETIME_SECONDS = 5 * MINUTE_SECONDS;

/** Its result holds the token, so it runs without an idempotency key, which would store it. */
export function issuePaymentToken(
  { holderCardId, payingCardId }: Pick<PaymentTokenRow, 'holderCardId' | 'payingCardId'>,
  pinAttempt: PinAttempt,
  config: Config,
): Operation<PaymentToken> {
  return defineOperation({
    name: 'issue-payment-token',
    rows: {
      card: lockRow(cardsTable, holderCardId),
      activeTokens: lockOwnedRows(activeTokensByHolder, holderCardId),
      pendingRequests: lockOwnedRows(pendingRequestsByHolder, holderCardId),
    },
    decide({ card, activeTokens, pendingRequests }, now) {
      const pinCheck = checkPin(card, pinAttempt, now);
      if (pinCheck.outcome === 'refused') return pinCheck;

      const id = randomUUIDv7();
      const token = createRandomToken();
      // A collision with an active short code violates a unique index, and the runner retries.
      const shortCode = createRandomDigits(SHORT_CODE_LENGTH);
      return acceptOperation({ id, token, shortCode, expiresInSeconds: TOKEN_LIFETIME_SECONDS }, [
        ...pinCheck.writes,
        ...activeTokens.flatMap((previous) => [
          updateRow(paymentTokensTable, previous.id, { status: 'replaced' }),
          wakeWaiters(previous.id),
        ]),
        ...pendingRequests.flatMap((request) => updateRequest(request, { status: 'cancelled' })),
        insertRow(paymentTokensTable, {
          id,
          holderCardId,
          payingCardId,
          tokenHash: hashToken(token),
          shortCodeHash: hashShortCode(shortCode, config),
          status: 'active',
          requestId: null,
          expiresAt: addSeconds(now, TOKEN_LIFETIME_SECONDS),
        }),
      ]);
    },
  });
}
