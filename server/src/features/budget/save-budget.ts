import type { Budget } from '@fuel-card/domain/budget';
import { checkPin, type PinAttempt } from '../../card/pin.ts';
import { acceptOperation, defineOperation, type Operation } from '../../operations/operation.ts';
import { lockRow } from '../../operations/row-requests.ts';
import { cardsTable, updateCard } from '../../tables/cards.ts';

export function saveBudget(
  cardId: string,
  budget: Budget,
  pinAttempt: PinAttempt,
): Operation<Budget> {
  return defineOperation({
    name: 'save-budget',
    rows: { card: lockRow(cardsTable, cardId) },
    decide({ card }, now) {
      const pinCheck = checkPin(card, pinAttempt, now);
      if (pinCheck.outcome === 'refused') return pinCheck;
      const { monthlyLimitUv, perTxLimitUv, mode } = budget;
      return acceptOperation(budget, [
        ...pinCheck.writes,
        updateCard(cardId, { monthlyLimitUv, perTxLimitUv, budgetMode: mode }),
      ]);
    },
  });
}
