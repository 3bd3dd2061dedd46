import { queryRows } from '@fuel-card/server/platform/database/connection';
import type { Rig } from '../rig.ts';

// A payment of another amount waits in a review item, until staff post it under their approval.
const SELECT_BOOKED_AMOUNTS = `
  select reference, sum(amount)::bigint as amount from (
    select coalesce(reference, posting_id::text) as reference, -amount as amount
    from ledger_entries left join review_items on approval_id = posting_id
    where account_type = 'operator'
    union all
    select reference, (details->>'amount')::bigint
    from review_items where kind = 'amount_mismatch' and settled_at is null
  ) amounts group by reference`;

/** Compares, for each reference, what the gateway collected with what the books account for. */
export async function findGatewayViolations({ database, gateway }: Rig): Promise<string[]> {
  const rows = await queryRows<{ reference: string; amount: number }>(
    database,
    SELECT_BOOKED_AMOUNTS,
  );
  const bookedAmounts = new Map(rows.map(({ reference, amount }) => [reference, amount]));
  const violations = gateway.repeatedReferences.map((reference) => `${reference}: charged twice`);
  for (const reference of new Set([...gateway.collections.keys(), ...bookedAmounts.keys()])) {
    const collection = gateway.collections.get(reference);
    const collectedAmount = collection?.status === 'succeeded' ? collection.amount : 0;
    const bookedAmount = bookedAmounts.get(reference) ?? 0;
    if (collectedAmount !== bookedAmount) {
      violations.push(`${reference}: collected ${collectedAmount}, booked ${bookedAmount}`);
    }
  }
  return violations;
}
