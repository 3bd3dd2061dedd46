import { acceptOperation, defineOperation, type Operation } from '../../operations/operation.ts';
import { lockRow } from '../../operations/row-requests.ts';
import { cardsTable, updateCard } from '../../tables/cards.ts';
import type { Preferences } from './contract.ts';

export function savePreferences(
  cardId: string,
  changes: Partial<Preferences>,
): Operation<Preferences> {
  return defineOperation({
    name: 'save-preferences',
    rows: { card: lockRow(cardsTable, cardId) },
    decide({ card }) {
      const { language = card.language, timeZone = card.timeZone } = changes;
      return acceptOperation({ language, timeZone }, [updateCard(cardId, { language, timeZone })]);
    },
  });
}
