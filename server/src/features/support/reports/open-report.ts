import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { lockRow, readRow } from '../../../operations/row-requests.ts';
import { writeWithQuery } from '../../../platform/database/row-writes.ts';
import { cardsTable } from '../../../tables/cards.ts';
import { topUpsTable } from '../../../tables/top-ups.ts';

export function openReport(
  id: string,
  cardId: string,
  operatorReference: string | undefined,
): Operation<undefined> {
  return defineOperation({
    name: 'open-top-up-report',
    rows: { card: lockRow(cardsTable, cardId), topUp: readRow(topUpsTable, id) },
    decide({ card, topUp }, now) {
      if (topUp.cardId !== cardId) return refuseOperation({ code: 'not_found' });
      // The account was deleted meanwhile, and the report would outlive the erasure.
      if (card.status === 'closed') return refuseOperation({ code: 'unauthenticated' });
      if (topUp.status === 'succeeded')
        return refuseOperation({ code: 'conflict', reason: 'already_credited' });
      const report = { id, cardId, operatorReference, createdAt: now };
      return acceptOperation(undefined, [
        writeWithQuery((database) =>
          database('topUpReports').insert(report).onConflict('id').ignore(),
        ),
      ]);
    },
  });
}
