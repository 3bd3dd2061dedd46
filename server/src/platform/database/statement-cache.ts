import { hash } from 'node:crypto';

// Each prepared statement takes memory in every PostgreSQL backend that has run it.
const MAX_PREPARED_STATEMENTS = 300;
// A mixed batch often has a shape that never comes again, and must not use up a name.
const USES_BEFORE_PREPARING = 4;
const MAX_COUNTED_SHAPES = 1_000;

interface Statement {
  text: string;
  name?: string;
}

const statementsByShape = new Map<string, Statement>();
const useCountsByShape = new Map<string, number>();

function countUse(shape: string): number {
  if (useCountsByShape.size >= MAX_COUNTED_SHAPES) useCountsByShape.clear();
  const useCount = (useCountsByShape.get(shape) ?? 0) + 1;
  useCountsByShape.set(shape, useCount);
  return useCount;
}

function numberPlaceholders(sql: string): string {
  let placeholderCount = 0;
  return sql.replaceAll('?', () => `$${(placeholderCount += 1)}`);
}

/** Gives the statement of a frequent `shape` a name, so that PostgreSQL plans it only once. */
export function getStatement(shape: string, buildSql: () => string): Statement {
  const preparedStatement = statementsByShape.get(shape);
  if (preparedStatement) return preparedStatement;
  const text = numberPlaceholders(buildSql());
  const isCacheFull = statementsByShape.size >= MAX_PREPARED_STATEMENTS;
  if (isCacheFull || countUse(shape) < USES_BEFORE_PREPARING) return { text };
  const statement = { text, name: hash('sha1', text) };
  statementsByShape.set(shape, statement);
  return statement;
}
