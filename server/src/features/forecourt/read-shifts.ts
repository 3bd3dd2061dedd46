import type { FuelType } from '@fuel-card/domain/fuel';
import { RefusalError } from '@fuel-card/domain/refusal';
import { queryRows, type Database } from '../../platform/database/connection.ts';
import type { ShiftRow } from '../../tables/shifts.ts';
import type { SalesTotal, Shift, ShiftReport } from './contract.ts';

const MAX_SHIFT_COUNT = 60;

interface NamedShiftRow extends ShiftRow {
  terminalName: string;
  openedByName: string;
  closedByName: string | null;
}

/** The total of one fuel, of one attendant or, with neither, of the whole shift. */
interface TotalRow
  extends SalesTotal, Pick<ShiftReport, 'correctionCount' | 'correctedUv' | 'inReviewUv'> {
  fuelType: FuelType | null;
  attendantName: string | null;
}

const SELECT_STATION_SHIFTS = `
  select shifts.*, terminals.name as terminal_name,
    openers.name as opened_by_name, closers.name as closed_by_name
  from shifts
  join terminals on terminals.id = terminal_id
  join attendants openers on openers.id = opened_by
  left join attendants closers on closers.id = closed_by
  where shifts.station_id = :stationId`;

// One statement, so that all the totals come from the same snapshot. The whole shift sorts first.
const SELECT_TOTALS = `
  select fuel_type, attendant_name,
    count(*) filter (where is_settled and net_amount_uv > 0) as sale_count,
    trim_scale(coalesce(sum(net_litres) filter (where is_settled), 0)) as litres,
    coalesce(sum(net_amount_uv) filter (where is_settled), 0)::bigint as amount_uv,
    coalesce(sum(correction_count), 0)::bigint as correction_count,
    coalesce(sum(amount_uv - net_amount_uv), 0)::bigint as corrected_uv,
    coalesce(sum(amount_uv) filter (where not is_settled), 0)::bigint as in_review_uv
  from (
    select net_sales.*, attendants.name as attendant_name, status <> 'in_review' as is_settled
    from net_sales join attendants on attendants.id = attendant_id
    where shift_id = :shiftId and status in ('paid', 'written_off', 'in_review')
  ) sales
  group by grouping sets ((), (fuel_type), (attendant_name))
  order by fuel_type desc nulls first, attendant_name nulls first`;

function toShift(row: NamedShiftRow): Shift {
  return {
    id: row.id,
    number: row.number,
    terminalName: row.terminalName,
    openedByName: row.openedByName,
    openedAt: row.openedAt.toISOString(),
    closedByName: row.closedByName ?? undefined,
    closedAt: row.closedAt?.toISOString(),
  };
}

function toSalesTotal({ saleCount, litres, amountUv }: TotalRow): SalesTotal {
  return { saleCount, litres, amountUv };
}

/** The open shifts, then the most recently closed. */
export async function listShifts(stationId: string, database: Database): Promise<Shift[]> {
  const sql = `${SELECT_STATION_SHIFTS}
    order by closed_at desc nulls first, number desc limit ${MAX_SHIFT_COUNT}`;
  return (await queryRows<NamedShiftRow>(database, sql, { stationId })).map(toShift);
}

/** Another station's shift is `not_found`. */
export async function getStationShift(
  shiftId: string,
  stationId: string,
  database: Database,
): Promise<NamedShiftRow> {
  const sql = `${SELECT_STATION_SHIFTS} and shifts.id = :shiftId`;
  const [shift] = await queryRows<NamedShiftRow>(database, sql, { stationId, shiftId });
  if (!shift) throw new RefusalError({ code: 'not_found' });
  return shift;
}

export async function readShiftReport(
  shift: NamedShiftRow,
  database: Database,
): Promise<ShiftReport> {
  const rows = await queryRows<TotalRow>(database, SELECT_TOTALS, { shiftId: shift.id });
  const [total] = rows as [TotalRow];
  return {
    ...toShift(shift),
    total: toSalesTotal(total),
    byFuel: rows.flatMap((row) =>
      row.fuelType ? { fuelType: row.fuelType, ...toSalesTotal(row) } : [],
    ),
    byAttendant: rows.flatMap((row) =>
      row.attendantName ? { attendantName: row.attendantName, ...toSalesTotal(row) } : [],
    ),
    correctionCount: total.correctionCount,
    correctedUv: total.correctedUv,
    inReviewUv: total.inReviewUv,
  };
}
