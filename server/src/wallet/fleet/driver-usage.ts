import type { PeriodAmounts } from '@fuel-card/domain/driver-rules';
import { DateTime } from 'luxon';
import { queryRows, type Database } from '../../platform/database/connection.ts';
import type { DriverRow } from '../../tables/drivers.ts';

// Summed from the sales themselves, so that no counter can miss a correction, a void or a lapse.
const SELECT_USAGE = `
  select coalesce(sum(used_uv) filter (where created_at >= :dayStart), 0)::bigint as day,
    coalesce(sum(used_uv) filter (where created_at >= :weekStart), 0)::bigint as week,
    coalesce(sum(used_uv) filter (where created_at >= :monthStart), 0)::bigint as month
  from (
    select created_at, case status when 'authorized' then ceiling_uv else net_amount_uv end as used_uv
    from net_sales
    where holder_card_id = :holderCardId and paying_card_id = :ownerCardId
      and holder_card_id <> paying_card_id and status in ('authorized', 'paid', 'in_review')
      and created_at >= least(:weekStart ::timestamptz, :monthStart ::timestamptz)
  ) sales`;

/** What the driver has spent or holds since the start of the day, week and month of `instant`. */
export async function readDriverUsage(
  database: Database,
  { holderCardId, ownerCardId }: DriverRow,
  { instant, timeZone }: { instant: Date; timeZone: string },
): Promise<PeriodAmounts> {
  const localTime = DateTime.fromJSDate(instant, { zone: timeZone });
  const [usedUv] = (await queryRows<PeriodAmounts>(database, SELECT_USAGE, {
    holderCardId,
    ownerCardId,
    dayStart: localTime.startOf('day').toJSDate(),
    weekStart: localTime.startOf('week').toJSDate(),
    monthStart: localTime.startOf('month').toJSDate(),
  })) as [PeriodAmounts];
  return usedUv;
}
