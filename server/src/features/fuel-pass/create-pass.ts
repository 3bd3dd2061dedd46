import { randomUUIDv7 } from 'node:crypto';
import {
  MAX_OPEN_PASSES,
  MAX_PASS_SENDS_PER_DAY,
  PASS_LIFETIME_DAYS,
} from '@fuel-card/domain/pass';
import type { Refusal } from '@fuel-card/domain/refusal';
import { addSeconds, DAY_SECONDS } from '@fuel-card/domain/time';
import { authorizeDebit } from '../../card/debit.ts';
import { placeHold } from '../../card/holds.ts';
import type { PinAttempt } from '../../card/pin.ts';
import { sendBudgetAlert } from '../../card/spend.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockRow, readRow, readRows, readWithQuery } from '../../operations/row-requests.ts';
import type { Config } from '../../platform/config.ts';
import type { Database } from '../../platform/database/connection.ts';
import { insertRow } from '../../platform/database/row-writes.ts';
import { countQuotaDelaySeconds } from '../../platform/quota-delay.ts';
import { hashToken } from '../../platform/secrets.ts';
import { cardsTable, type CardRow } from '../../tables/cards.ts';
import { activePassesByCard, passesTable, type PassRow } from '../../tables/passes.ts';
import { usersTable } from '../../tables/users.ts';
import { queuePassMessage, sendPassNotice } from '../../wallet/pass-writes.ts';
import type { CreatedPass } from './contract.ts';
import { derivePassCode, derivePassToken, hashPassCode } from './pass-secret.ts';
import { toCreatedPass } from './read-passes.ts';

interface PassRequest {
  amountUv: number;
  recipientPhone: string | undefined;
  pinAttempt: PinAttempt;
}

/** Newest first. */
async function listRecentSendTimes(database: Database, cardId: string): Promise<Date[]> {
  const passes = await database<PassRow>('passes')
    .where({ cardId })
    .whereNotNull('smsStatus')
    .orderBy('createdAt', 'desc')
    .limit(MAX_PASS_SENDS_PER_DAY)
    .select('createdAt');
  return passes.map(({ createdAt }) => createdAt);
}

function findLimitRefusal(
  { amountUv, recipientPhone }: PassRequest,
  { activePasses, sendTimes }: { activePasses: PassRow[]; sendTimes: Date[] },
  { maxPassUv }: Config,
  now: Date,
): Refusal | undefined {
  if (amountUv > maxPassUv) {
    return { code: 'limit_reached', reason: 'max_pass', figures: { maxAmountUv: maxPassUv } };
  }
  if (activePasses.length >= MAX_OPEN_PASSES) {
    return { code: 'limit_reached', reason: 'open_passes' };
  }
  if (!recipientPhone) return undefined;
  const oldestCounted = sendTimes[MAX_PASS_SENDS_PER_DAY - 1];
  const retryAfterSeconds = countQuotaDelaySeconds(oldestCounted, DAY_SECONDS, now);
  if (retryAfterSeconds === 0) return undefined;
  return { code: 'rate_limited', reason: 'daily_passes', retryAfterSeconds };
}

/** Holds the pass's amount, after the same checks as a debit of that amount. */
export function createPass(
  cardIds: Pick<CardRow, 'id' | 'userId'>,
  request: PassRequest,
  config: Config,
): Operation<CreatedPass> {
  const { amountUv, recipientPhone, pinAttempt } = request;
  return defineOperation({
    name: 'create-pass',
    rows: {
      card: lockRow(cardsTable, cardIds.id),
      user: readRow(usersTable, cardIds.userId),
      activePasses: readRows(activePassesByCard, cardIds.id),
      sendTimes: readWithQuery((database) => listRecentSendTimes(database, cardIds.id)),
    },
    decide(rows, now) {
      const { card, user } = rows;
      const limitRefusal = findLimitRefusal(request, rows, config, now);
      if (limitRefusal) return refuseOperation(limitRefusal);
      // The holder's number goes with a kept pass's digits, and names the sender of an SMS.
      if (!user.phone) return refuseOperation({ code: 'conflict', reason: 'phone_missing' });

      const draft = { type: 'fuel' as const, amountUv: -amountUv, spendUv: amountUv };
      const debit = authorizeDebit({ holderCard: card, payingCard: card, pinAttempt, draft }, now);
      if (debit.outcome === 'refused') return debit;

      const id = randomUUIDv7();
      const bearerPhone = recipientPhone ?? user.phone;
      const pass: PassRow = {
        id,
        cardId: card.id,
        amountUv,
        status: 'open',
        sessionId: pinAttempt.session.id,
        bearerPhone,
        smsStatus: recipientPhone ? 'pending' : null,
        tokenHash: hashToken(derivePassToken(id, config)),
        codeHash: hashPassCode(bearerPhone, derivePassCode(id, config), config),
        isRevoked: false,
        transactionId: null,
        createdAt: now,
        expiresAt: addSeconds(now, PASS_LIFETIME_DAYS * DAY_SECONDS),
        closedAt: null,
      };
      return acceptOperation(toCreatedPass(pass), [
        ...debit.writes,
        ...placeHold(id, debit.result),
        insertRow(passesTable, pass),
        ...sendBudgetAlert(card, debit.result.month, amountUv, now),
        sendPassNotice(pass, debit.result.isOverBudget ? 'createdOverBudget' : 'created', now),
        ...(recipientPhone ? [queuePassMessage(pass, 'code', now)] : []),
      ]);
    },
  });
}
