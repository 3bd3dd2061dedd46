import { hash } from 'node:crypto';

// Each prepared statement takes memory in every PostgreSQL backend that has run it.
const MAX_PREPARED_STATEMENTS = 200;

interface Statement {
  sql: string;
  name?: string;
}

const statementsByShape = new Map<string, Statement>();

/** Builds the statement for `shape` once, and names it so that PostgreSQL plans it once. */
export function getStatement(shape: string, buildSql: () => string): Statement {
  const cachedStatement = statementsByShape.get(shape);
  if (cachedStatement) return cachedStatement;
  const sql = buildSql();
  if (statementsByShape.size >= MAX_PREPARED_STATEMENTS) return { sql };
  const statement = { sql, name: hash('sha1', sql) };
  statementsByShape.set(shape, statement);
  return statement;
}
