const UUID_PATTERN = '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$';

/**
 * A lateral subquery for the transaction that `side.external_ref` names. The LIMIT keeps the planner
 * on the primary key: a plain join could compare every pair.
 */
export const OPPOSITE_SIDE_SQL = `lateral (
  select * from transactions where id = substring(side.external_ref from '${UUID_PATTERN}')::uuid limit 1
)`;
