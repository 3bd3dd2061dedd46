import { RECOVERY_WAIT_HOURS } from '@fuel-card/domain/support';
import type { AuditCheck } from '../../ledger/audit.ts';
import { OPPOSITE_SIDE_SQL } from '../../wallet/opposite-side-sql.ts';

export const supportAuditChecks: AuditCheck[] = [
  {
    name: 'transfer-returns',
    violation: 'A returned amount did not go to the other side of the transfer that it reverses',
    sql: `select side.id as transaction_id from transactions side
      left join transactions original on original.id = side.reverses_transaction_id
      left join ${OPPOSITE_SIDE_SQL} opposite
        on opposite.type in ('transfer_return_out', 'transfer_return_in') and opposite.status = 'succeeded'
      where side.type in ('transfer_return_out', 'transfer_return_in') and side.status = 'succeeded'
        and (opposite.reverses_transaction_id::text, opposite.card_id, opposite.amount_uv)
          is distinct from (original.external_ref, original.counterparty_card_id, -side.amount_uv)`,
  },
  {
    name: 'transfer-reversals',
    violation: 'A transfer reversal moved another amount than was approved',
    sql: `select id as approval_id from approvals left join transactions using (id)
      where kind = 'transfer-reversal' and transactions.amount_uv
        is distinct from case when approvals.status = 'approved' then approvals.amount_uv end`,
  },
  {
    name: 'pin-recoveries',
    violation: 'A recovery request was completed without an identity check and the full wait',
    sql: `select id as recovery_request_id from recovery_requests
      where status = 'completed' and (
        approved_by is not null and closed_at >= approved_at + interval '${RECOVERY_WAIT_HOURS} hours'
      ) is not true`,
  },
];
