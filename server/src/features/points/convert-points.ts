import { calculatePointsValueUv } from '@fuel-card/domain/points';
import { findConversionProblem } from '@fuel-card/domain/points-conversion';
import type { Transaction } from '@fuel-card/domain/transaction';
import { authorizeDebit, refuseDebit } from '../../card/debit.ts';
import type { PinAttempt } from '../../card/pin.ts';
import { recordTransaction, type TransactionDraft } from '../../card/transactions.ts';
import { getCardAccount, LOYALTY_ACCOUNT } from '../../ledger/accounts.ts';
import { postToLedger } from '../../ledger/ledger.ts';
import {
  acceptOperation,
  appendWrites,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockRow, readRow } from '../../operations/row-requests.ts';
import { cardsTable } from '../../tables/cards.ts';
import { POINTS_RULE_ID, pointsRuleTable } from '../../tables/points-rule.ts';
import { toTransaction } from '../../tables/transactions.ts';
import type { Conversion } from './contract.ts';

export function convertPoints(
  cardId: string,
  { points, amountUv }: Conversion,
  pinAttempt: PinAttempt,
): Operation<Transaction> {
  return defineOperation({
    name: 'convert-points',
    rows: { card: lockRow(cardsTable, cardId), rule: readRow(pointsRuleTable, POINTS_RULE_ID) },
    decide({ card, rule }, now) {
      const { uvPerPoint, minConvert } = rule;
      const figures = {
        amountUv: calculatePointsValueUv(points, uvPerPoint),
        uvPerPoint,
        minConvert,
      };
      const problem = findConversionProblem(points, rule);
      if (problem) {
        return refuseOperation({ code: 'invalid_request', fields: { points: problem }, figures });
      }
      if (amountUv !== figures.amountUv) {
        return refuseOperation({ code: 'figures_changed', figures });
      }

      const draft: TransactionDraft = {
        type: 'points_conversion',
        amountUv,
        pointsConverted: points,
        uvPerPoint,
      };
      const debit = { holderCard: card, payingCard: card, pinAttempt, draft };
      const authorization = authorizeDebit(debit, now);
      if (authorization.outcome === 'refused') return authorization;
      if (points > card.pointsBalance) {
        const refusal = refuseDebit(debit, { code: 'insufficient_balance', reason: 'points' }, now);
        return appendWrites(refusal, authorization.writes);
      }

      const transaction = authorization.result;
      const cardAccount = getCardAccount(cardId);
      return acceptOperation(toTransaction(transaction), [
        ...authorization.writes,
        postToLedger({
          id: transaction.id,
          movements: [
            { unit: 'points', amount: points, from: cardAccount, to: LOYALTY_ACCOUNT },
            { unit: 'uv', amount: amountUv, from: LOYALTY_ACCOUNT, to: cardAccount },
          ],
        }),
        ...recordTransaction(card, transaction),
      ]);
    },
  });
}
