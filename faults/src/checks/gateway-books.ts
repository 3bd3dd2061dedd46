import { queryRows } from '@fuel-card/server/platform/database/connection';
import type { Rig } from '../rig.ts';

/** Compares, for each reference, what the gateway collected with the ledger's operator accounts. */
export async function findGatewayViolations({ database, gateway }: Rig): Promise<string[]> {
  const rows = await queryRows<{ reference: string; amount: number }>(
    database,
    `select posting_id as reference, -sum(amount)::bigint as amount
     from ledger_entries where account_type = 'operator' group by posting_id`,
  );
  const postedAmounts = new Map(rows.map(({ reference, amount }) => [reference, amount]));
  const violations = gateway.repeatedReferences.map((reference) => `${reference}: charged twice`);
  for (const reference of new Set([...gateway.collections.keys(), ...postedAmounts.keys()])) {
    const collection = gateway.collections.get(reference);
    const collectedAmount = collection?.status === 'succeeded' ? collection.amount : 0;
    const postedAmount = postedAmounts.get(reference) ?? 0;
    if (collectedAmount !== postedAmount) {
      violations.push(`${reference}: collected ${collectedAmount}, posted ${postedAmount}`);
    }
  }
  return violations;
}
