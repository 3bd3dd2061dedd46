import type { Period } from '@fuel-card/domain/period';
import { readAccountTotals } from '../../../ledger/account-totals.ts';
import { queryRows, type Database } from '../../../platform/database/connection.ts';
import type { Services } from '../../../services.ts';
import type { StationDue } from '../contract.ts';

interface StationPayouts extends Pick<
  StationDue,
  'id' | 'name' | 'city' | 'payoutsUv' | 'isAwaitingApproval'
> {
  laterPayoutsUv: number;
}

function listStationPayouts(
  database: Database,
  { firstDay, lastDay }: Period,
  timeZone: string,
): Promise<StationPayouts[]> {
  return queryRows<StationPayouts>(
    database,
    `select id, name, city, coalesce(payouts_uv, 0) as payouts_uv,
       coalesce(later_payouts_uv, 0) as later_payouts_uv,
       id in (select subject_id from approvals where status = 'pending') as is_awaiting_approval
     from stations left join (
       select subject_id, sum(amount_uv) filter (where decided_at < period_end)::bigint as payouts_uv,
         sum(amount_uv) filter (where decided_at >= period_end)::bigint as later_payouts_uv
       from approvals, timezone(:timeZone, cast(:lastDay as date) + interval '1 day') period_end
       where kind = 'payout' and status = 'approved'
         and decided_at >= timezone(:timeZone, cast(:firstDay as timestamp))
       group by subject_id
     ) payouts on subject_id = id`,
    { firstDay, lastDay, timeZone },
  );
}

/** The stations that have a balance or a movement in `period`, by name. */
export async function listStationDues(
  period: Period,
  { database, config }: Services,
): Promise<StationDue[]> {
  const { timeZone } = config.network;
  const { totals, stations } = await database.transaction(
    async (snapshot) => ({
      totals: await readAccountTotals(snapshot, period, timeZone),
      stations: await listStationPayouts(snapshot, period, timeZone),
    }),
    { isolationLevel: 'repeatable read', readOnly: true },
  );
  const totalsByAccount = new Map(totals.map((account) => [account.accountId, account]));

  const dues = stations.flatMap(({ laterPayoutsUv, ...station }) => {
    const account = totalsByAccount.get(station.id);
    if (!account) return [];
    const { openingUv, creditUv, debitUv, closingUv, currentUv } = account;
    if (openingUv === 0 && creditUv === 0 && debitUv === 0) return [];
    // A later correction can leave the station owed less today than at the period's end.
    const payableUv = Math.max(0, Math.min(closingUv - laterPayoutsUv, currentUv));
    const refundsUv = debitUv - station.payoutsUv;
    return { ...station, openingUv, salesUv: creditUv, refundsUv, closingUv, payableUv };
  });
  return dues.sort((first, second) => first.name.localeCompare(second.name));
}
