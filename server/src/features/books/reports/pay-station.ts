import { financeAccess } from '../../../access/staff-access.ts';
import { amountSchema, uuidSchema } from '../../../http/schemas.ts';
import { readBalanceUv } from '../../../ledger/account-totals.ts';
import { BANK_ACCOUNT, getStationAccount } from '../../../ledger/accounts.ts';
import { postToLedger } from '../../../ledger/ledger.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
} from '../../../operations/operation.ts';
import { lockRow, readWithQuery } from '../../../operations/row-requests.ts';
import { stationsTable } from '../../../tables/stations.ts';
import type { ApprovalKind } from '../../../wallet/approvals/approval-kind.ts';

export const payoutKind: ApprovalKind<'payout'> = {
  name: 'payout',
  summary: 'pay a station what it is owed',
  requesterAccess: financeAccess,
  detailSchemas: { stationId: uuidSchema.required(), amountUv: amountSchema.required() },
  createOperation({ stationId, amountUv }, approval, { config }) {
    const account = getStationAccount(stationId);
    return defineOperation({
      name: 'pay-station',
      rows: {
        // Sales never lock their station, so this lock queues only other payouts.
        station: lockRow(stationsTable, stationId),
        owedUv: readWithQuery((database) =>
          readBalanceUv(database, account, config.network.timeZone),
        ),
      },
      decide({ station, owedUv }) {
        if (amountUv > owedUv) {
          return refuseOperation({
            code: 'conflict',
            reason: 'more_than_owed',
            figures: { owedUv },
          });
        }
        return acceptOperation({ subjectId: stationId, subjectName: station.name, amountUv }, [
          postToLedger({
            id: approval.id,
            movements: [{ unit: 'uv', amount: amountUv, from: account, to: BANK_ACCOUNT }],
          }),
        ]);
      },
    });
  },
};
