import { getInvitationCutoff } from '@fuel-card/domain/driver-rules';
import { addMonths, type Month } from '@fuel-card/domain/month';
import { range } from 'es-toolkit';
import { queryRows } from '../../../platform/database/connection.ts';
import type { Services } from '../../../services.ts';
import type { DriverExceptionRow } from '../../../tables/driver-exceptions.ts';
import type { DriverRow } from '../../../tables/drivers.ts';
import type { FleetOverview, Spend } from '../contract.ts';
import { getDriverStatus } from '../driver-status.ts';
import { toDriverException } from '../exceptions/exception.ts';

const MONTH_COUNT = 12;

// The figures come from `fleet_totals`, so their cost does not grow with the number of sales.
const SPEND_COLUMNS = `coalesce(sale_count, 0) as sale_count,
  trim_scale(coalesce(litres, 0)) as litres, coalesce(amount_uv, 0) as amount_uv`;

const SELECT_MONTHS = `
  select month, sum(sale_count) as sale_count, trim_scale(sum(litres)) as litres,
    sum(amount_uv)::bigint as amount_uv
  from fleet_totals
  where card_id = :cardId and subject_type = 'driver' and month between :firstMonth and :month
  group by month`;

const SELECT_DRIVERS = `
  select id, name, status, invited_at, ${SPEND_COLUMNS}
  from drivers left join fleet_totals
    on card_id = :cardId and subject_type = 'driver' and month = :month and subject_id = id
  where owner_card_id = :cardId and (
    status in ('active', 'frozen') or (status = 'invited' and invited_at > :listedSince) or sale_count > 0
  )
  order by amount_uv desc, name, id`;

const SELECT_VEHICLES = `
  select id, label as plate, removed_at is not null as is_removed, ${SPEND_COLUMNS}
  from vehicles left join fleet_totals totals
    on totals.card_id = :cardId and subject_type = 'vehicle' and month = :month and subject_id = id
  where vehicles.card_id = :cardId and plate_key is not null and (removed_at is null or sale_count > 0)
  order by amount_uv desc, label, id`;

const COUNT_WARNINGS = `
  select count(*) from refuels
  where card_id = :cardId and month = :month and is_company and warnings <> '[]'`;

const SELECT_EXCEPTIONS = `
  select exceptions.*, name as driver_name
  from driver_exceptions exceptions join drivers on drivers.id = driver_id
  where owner_card_id = :cardId and drivers.status = 'active'
    and exceptions.status = 'requested' and expires_at > :now
  order by expires_at`;

type DriverSpendRow = Spend & Pick<DriverRow, 'id' | 'name' | 'status' | 'invitedAt'>;

export async function readOverview(
  cardId: string,
  month: Month,
  { database, clock }: Services,
): Promise<FleetOverview> {
  const now = clock.now();
  const firstMonth = addMonths(month, 1 - MONTH_COUNT);
  // An expired invitation stays listed for as long as it was open.
  const listedSince = getInvitationCutoff(getInvitationCutoff(now));
  const bindings = { cardId, month, firstMonth, listedSince, now };
  const [totals, drivers, vehicles, [warnings], exceptions] = await Promise.all([
    queryRows<FleetOverview['months'][number]>(database, SELECT_MONTHS, bindings),
    queryRows<DriverSpendRow>(database, SELECT_DRIVERS, bindings),
    queryRows<FleetOverview['vehicles'][number]>(database, SELECT_VEHICLES, bindings),
    queryRows<{ count: number }>(database, COUNT_WARNINGS, bindings),
    queryRows<DriverExceptionRow & { driverName: string }>(database, SELECT_EXCEPTIONS, bindings),
  ]);
  return {
    month,
    months: range(MONTH_COUNT).map((index) => {
      const empty = { month: addMonths(firstMonth, index), saleCount: 0, litres: '0', amountUv: 0 };
      return totals.find((total) => total.month === empty.month) ?? empty;
    }),
    drivers: drivers.map(({ invitedAt, status, ...driver }) => ({
      ...driver,
      status: getDriverStatus({ status, invitedAt }, now),
    })),
    vehicles,
    warningCount: warnings?.count ?? 0,
    exceptions: exceptions.map((row) => ({
      ...toDriverException(row, now),
      driverName: row.driverName,
    })),
  };
}
