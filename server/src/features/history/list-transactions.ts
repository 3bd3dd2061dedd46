import { TYPES_BY_CATEGORY } from '@fuel-card/domain/history';
import type { Transaction } from '@fuel-card/domain/transaction';
import Joi from 'joi';
import { readCursorPage } from '../../http/cursor-page.ts';
import type { List } from '../../http/endpoint.ts';
import type { Database } from '../../platform/database/connection.ts';
import { toTransaction, type TransactionRow } from '../../tables/transactions.ts';
import type { HistoryQuery } from './contract.ts';

export const historyCursorSchema = Joi.string().pattern(/^\d{4}-\d{2}_\d{1,15}$/);

function toCursor({ month, sequence }: TransactionRow & { sequence: number }): string {
  return `${month}_${sequence}`;
}

/** The cursor is a position in the card's index, so a deep page costs what the first one does. */
export function listTransactions(
  database: Database,
  cardId: string,
  { type, category, month, cursor }: HistoryQuery,
): Promise<List<Transaction>> {
  const query = database('transactions')
    .where({ cardId })
    .orderBy('month', 'desc')
    .orderBy('sequence', 'desc');
  if (type) query.where({ type });
  if (category) query.whereIn('type', TYPES_BY_CATEGORY[category]);
  if (month) query.where({ month });
  if (cursor) query.whereRaw('(month, sequence) < (?, ?)', cursor.split('_'));
  return readCursorPage(query, { toItem: toTransaction, toCursor });
}
