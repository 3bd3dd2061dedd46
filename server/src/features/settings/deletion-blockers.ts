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

const SELECT_BLOCKERS = Object.entries(BLOCKER_QUERIES)
  .map(([blocker, sql]) => `select '${blocker}' as blocker where exists (${sql})`)
  .join(' union all ');

export async function listDeletionBlockers(
  database: Database,
  cardId: string,
): Promise<DeletionBlocker[]> {
  const rows = await queryRows<{ blocker: DeletionBlocker }>(database, SELECT_BLOCKERS, { cardId });
  return rows.map(({ blocker }) => blocker);
}
