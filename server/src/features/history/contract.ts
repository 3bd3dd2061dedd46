import type { HistoryCategory, StatementFormat } from '@fuel-card/domain/history';
import type { Month } from '@fuel-card/domain/month';
import type { Transaction, TransactionType } from '@fuel-card/domain/transaction';
import type { FileResponse, IdParams, List } from '../../http/endpoint.ts';

export interface HistoryQuery {
  type?: TransactionType;
  category?: HistoryCategory;
  month?: Month;
  cursor?: string;
}

/** The fuel bought in a month, net of corrections. */
export interface MonthConsumption {
  month: Month;
  litres: string;
  amountUv: number;
  saleCount: number;
}

export interface HistoryApi {
  /** Newest first. */
  'GET /transactions': { query: HistoryQuery; response: List<Transaction> };
  'GET /transactions/:id': { params: IdParams; response: Transaction };
  /** The last `monthCount` months (12, at most 24), oldest first, empty ones included. */
  'GET /consumption': { query: { monthCount?: number }; response: List<MonthConsumption> };
  /** In the holder's language. Too long a month is `limit_reached` with the reason `statement_lines`. */
  'GET /statement': { query: { month: Month; format: StatementFormat }; response: FileResponse };
}
