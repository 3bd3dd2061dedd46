import { accountTotalsSummary } from '../../ledger/account-totals.ts';
import type { AuditCheck } from '../../ledger/audit.ts';
import { createSummaryAuditCheck } from '../../ledger/summaries.ts';

export const booksAuditChecks: AuditCheck[] = [
  createSummaryAuditCheck(accountTotalsSummary),
  {
    name: 'approved-amounts',
    violation: 'An adjustment, payout or refund moved another amount than was approved',
    sql: `select id as approval_id, status, amount_uv, moved from approvals left join (
        select posting_id, sum(abs(amount)) as moved from ledger_entries
        where account_type in ('bank', 'adjustments') group by posting_id
      ) sums on posting_id = id
      where kind in ('adjustment', 'payout', 'refund')
        and moved is distinct from case when status = 'approved' then abs(amount_uv) end`,
  },
  {
    name: 'unapproved-postings',
    violation: 'Money left for the bank, or a card was adjusted, with no granted approval',
    sql: `select posting_id from (
        select posting_id from ledger_entries where account_type = 'bank'
        union select id from transactions where type = 'adjustment' and status = 'succeeded'
      ) postings
      where not exists (select from approvals where id = posting_id and status = 'approved')`,
  },
  {
    name: 'review-corrections',
    violation: "A review item's correction differs from its entries on the operator",
    sql: `select id as review_item_id, correction_uv, collected from review_items left join (
        select posting_id, -sum(amount) as collected from ledger_entries
        where account_type = 'operator' group by posting_id
      ) sums on posting_id = approval_id
      where correction_uv <> coalesce(collected, 0)`,
  },
  {
    name: 'paid-refunds',
    violation: 'A refund was paid with no granted approval, or still has its payee',
    sql: `select id as refund_id from refunds
      where status = 'paid' and payee_phone is not null
        or status in ('approved', 'paid') and not exists (
          select from approvals
          where subject_id = refunds.id and kind = 'refund' and approvals.status = 'approved'
        )`,
  },
];
