import type { AuditCheck } from '../../ledger/audit.ts';
import { OPPOSITE_SIDE_SQL } from '../../wallet/opposite-side-sql.ts';

export const transferAuditChecks: AuditCheck[] = [
  {
    name: 'transfers',
    violation: "A transfer's external_ref does not name an opposite transaction that names it back",
    sql: `select side.id as transaction_id from transactions side
      left join ${OPPOSITE_SIDE_SQL} opposite
        on opposite.type in ('transfer_out', 'transfer_in') and opposite.status = 'succeeded'
      where side.type in ('transfer_out', 'transfer_in') and side.status = 'succeeded'
        and (opposite.external_ref, opposite.card_id, opposite.amount_uv)
          is distinct from (side.id::text, side.counterparty_card_id, -side.amount_uv)`,
  },
];
