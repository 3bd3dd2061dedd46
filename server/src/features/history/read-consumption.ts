import { addMonths } from '@fuel-card/domain/month';
import { range } from 'es-toolkit';
import { getCardMonth } from '../../card/spend.ts';
import { queryRows } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import { cardsTable } from '../../tables/cards.ts';
import type { MonthConsumption } from './contract.ts';

// spend_month is never later than month, so the indexed month can bound the scan.
const SELECT_CONSUMPTION = `
  select spend_month as month,
    trim_scale(coalesce(sum(case type when 'fuel' then litres else -litres end), 0)) as litres,
    sum(spend_uv)::bigint as amount_uv,
    count(*) filter (where type = 'fuel' and reversed_uv < spend_uv) as sale_count
  from transactions
  where card_id = ? and month >= ? and type in ('fuel', 'fuel_correction') and status = 'succeeded'
  group by spend_month`;

export async function readConsumption(
  cardId: string,
  monthCount: number,
  { database, loader, clock }: Services,
): Promise<MonthConsumption[]> {
  const card = await loader.getRow(cardsTable.byId, cardId);
  const firstMonth = addMonths(getCardMonth(card, clock.now()), 1 - monthCount);
  const rows = await queryRows<MonthConsumption>(database, SELECT_CONSUMPTION, [
    cardId,
    firstMonth,
  ]);
  return range(monthCount).map((index) => {
    const month = addMonths(firstMonth, index);
    return (
      rows.find((row) => row.month === month) ?? { month, litres: '0', amountUv: 0, saleCount: 0 }
    );
  });
}
