import type { EmptyResponse } from '../../../http/endpoint.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { lockRow, readWithQuery } from '../../../operations/row-requests.ts';
import { writeWithQuery } from '../../../platform/database/row-writes.ts';
import { cardsTable } from '../../../tables/cards.ts';
import type { TopUpRow } from '../../../tables/top-ups.ts';
import { sendSupportNotice } from '../notices.ts';
import { findReport } from './read-reports.ts';

/** Answers a report without a credit. A later success still credits the top-up. */
export function closeReport({ id, cardId }: TopUpRow, answer: string): Operation<EmptyResponse> {
  return defineOperation({
    name: 'close-top-up-report',
    rows: {
      card: lockRow(cardsTable, cardId),
      report: readWithQuery((database) => findReport(database, id)),
    },
    decide({ report }, now) {
      if (!report) return refuseOperation({ code: 'not_found' });
      if (report.status !== 'open')
        return refuseOperation({ code: 'conflict', reason: 'report_closed' });
      return acceptOperation({}, [
        writeWithQuery((database) =>
          database('topUpReports').where({ id }).update({ answer, closedAt: now }),
        ),
        sendSupportNotice(cardId, 'reportClosed', now, `/transactions/${id}`),
      ]);
    },
  });
}
