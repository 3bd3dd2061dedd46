import { queryRows } from '@fuel-card/server/platform/database/connection';
import type { Rig } from '../rig.ts';
import { DRIVER_DAILY_LIMIT_UV } from '../workload/companies.ts';

export async function findExceededDriverLimits({ database }: Rig): Promise<string[]> {
  const rows = await queryRows<{ description: string }>(
    database,
    `select concat_ws(' ', holder_card_id, 'spent', sum(net_amount_uv), 'UV in a day') as description
     from net_sales join cards on cards.id = paying_card_id
     where holder_card_id <> paying_card_id and net_sales.status = 'paid'
     group by holder_card_id, date_trunc('day', created_at, time_zone)
     having sum(net_amount_uv) > ?`,
    [DRIVER_DAILY_LIMIT_UV],
  );
  return rows.map(({ description }) => description);
}
