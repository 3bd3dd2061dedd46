import { queryRows, type Database } from '../../platform/database/connection.ts';
import type { DeletionBlocker } from './contract.ts';

/** An account cannot be deleted while one of these selects a row. A payable refund is no obstacle. */
const BLOCKER_QUERIES: Record<DeletionBlocker, string> = {
  held_funds: `select from cards where id = :cardId and held_uv > 0`,
  balance: `select from cards where id = :cardId and balance_uv > held_uv`,
  pending_top_up: `select from top_ups where card_id = :cardId and status = 'pending'`,
  pending_payment: `select from payment_requests
    where status = 'pending' and (holder_card_id = :cardId or paying_card_id = :cardId)`,
  late_charge: `select from review_items
    where card_id = :cardId and kind = 'late_charge' and settled_at is null`,
  open_order: `select from orders where card_id = :cardId and status in ('placed', 'ready')`,
  open_report: `select from top_up_report_states where card_id = :cardId and status = 'open'`,
  refund_without_payee: `select from refunds
    where card_id = :cardId and status = 'pending' and payee_phone is null`,
};

export async function listDeletionBlockers(
  database: Database,
  cardId: string,
): Promise<DeletionBlocker[]> {
  const blockers: DeletionBlocker[] = [];
  for (const [blocker, sql] of Object.entries(BLOCKER_QUERIES)) {
    const rows = await queryRows(database, `${sql} limit 1`, { cardId });
    if (rows.length > 0) blockers.push(blocker as DeletionBlocker);
  }
  return blockers;
}
