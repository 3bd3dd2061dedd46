import { CORRECTION_WINDOW_HOURS } from '@fuel-card/domain/payment-request';
import { RefusalError } from '@fuel-card/domain/refusal';
import { addSeconds, HOUR_SECONDS } from '@fuel-card/domain/time';
import { CURSOR_PAGE_ROW_LIMIT, toCursorPage } from '../../http/cursor-page.ts';
import type { List } from '../../http/endpoint.ts';
import { queryRows } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import type { PaymentRequestRow } from '../../tables/payment-requests.ts';
import type { SaleCorrectionRow } from '../../tables/sale-corrections.ts';
import { toPaymentRequest } from '../../wallet/sale.ts';
import type { Sale, SalesQuery, SaleSummary } from './contract.ts';
import { isWithinCorrectionWindow, toSaleCorrection } from './correct-sale.ts';

interface SaleRow extends PaymentRequestRow {
  attendantName: string;
  terminalName: string;
  shiftNumber: number;
  netAmountUv: number;
  netLitres: string;
  soldAt: Date;
}

const SELECT_STATION_SALES = `
  select sales.*, attendants.name as attendant_name, terminals.name as terminal_name,
    shifts.number as shift_number,
    coalesce((select created_at from transactions where id = transaction_id), sales.created_at) as sold_at
  from shifts
  join net_sales sales on sales.shift_id = shifts.id
  join attendants on attendants.id = sales.attendant_id
  join terminals on terminals.id = sales.terminal_id
  where shifts.station_id = :stationId`;

// Ids are UUID version 7, so they sort by time.
const SELECT_RECENT_SALES = `${SELECT_STATION_SALES}
  and (closed_at is null or closed_at > :closedAfter)
  and status not in ('declined', 'cancelled', 'expired', 'voided')
  and (not :isInProgress or status in ('pending', 'authorized'))
  and (:cursor::uuid is null or sales.id < :cursor)
  and strpos(coalesce(right(transaction_id::text, 12), ''), :receiptNumber) > 0
  order by sales.id desc limit ${CURSOR_PAGE_ROW_LIMIT}`;

const SELECT_CORRECTIONS = `
  select corrections.*, attendants.name as supervisor_name,
    lag(net_amount_uv, 1, :amountUv::bigint) over (order by net_amount_uv desc) - net_amount_uv as refund_uv
  from sale_corrections corrections join attendants on attendants.id = supervisor_id
  where request_id = :saleId order by net_amount_uv desc`;

function toSaleSummary(row: SaleRow, now: Date): SaleSummary {
  const { status, attendantName, terminalName, shiftNumber, netAmountUv, netLitres, soldAt } = row;
  return {
    ...toPaymentRequest(row, now),
    attendantName,
    terminalName,
    shiftNumber,
    netAmountUv,
    netLitres,
    isCorrectable: status === 'paid' && netAmountUv > 0 && isWithinCorrectionWindow(soldAt, now),
    soldAt: soldAt.toISOString(),
  };
}

/** The paid and unfinished sales of the shifts that may hold a correctable one, newest first. */
export async function listRecentSales(
  stationId: string,
  { receiptNumber = '', isInProgress = false, cursor }: SalesQuery,
  { database, clock }: Services,
): Promise<List<SaleSummary>> {
  const now = clock.now();
  const closedAfter = addSeconds(now, -CORRECTION_WINDOW_HOURS * HOUR_SECONDS);
  const bindings = { stationId, closedAfter, receiptNumber, isInProgress, cursor: cursor ?? null };
  const rows = await queryRows<SaleRow>(database, SELECT_RECENT_SALES, bindings);
  return toCursorPage(rows, { toItem: (row) => toSaleSummary(row, now), toCursor: ({ id }) => id });
}

export async function readSale(
  saleId: string,
  stationId: string,
  { database, clock }: Services,
): Promise<Sale> {
  const sql = `${SELECT_STATION_SALES} and sales.id = :saleId`;
  const [sale] = await queryRows<SaleRow>(database, sql, { stationId, saleId });
  if (!sale) throw new RefusalError({ code: 'not_found' });
  const corrections = await queryRows<
    SaleCorrectionRow & { supervisorName: string; refundUv: number }
  >(database, SELECT_CORRECTIONS, { saleId, amountUv: sale.amountUv });
  return { ...toSaleSummary(sale, clock.now()), corrections: corrections.map(toSaleCorrection) };
}
