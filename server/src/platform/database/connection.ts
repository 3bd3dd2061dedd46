import { camelCase, mapKeys, memoize } from 'es-toolkit';
import knex, { type Knex } from 'knex';
import pg from 'pg';
import type { Logger } from '../logger.ts';
import { SOCKET_OPTIONS } from './socket-options.ts';

/** A pool or a transaction. Identifiers are camelCase in TypeScript and snake_case in SQL. */
export type Database = Knex;

const ACQUIRE_TIMEOUT_MS = 5_000;

// Compiling a query takes longer than running any of ours.
const COMMON_SETTINGS = ['jit=off'];

export interface PoolOptions {
  poolSize: number;
  statementTimeoutMs?: number;
  /** Receives the pool's warnings. A query that they affect also rejects. */
  logger?: Logger;
}

function parseSafeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError('bigint exceeds Number.MAX_SAFE_INTEGER');
  return value;
}

const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.INT8, parseSafeInteger);
// pg would read a date as midnight in the process's time zone.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);

export function toColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

const toFieldName = memoize((columnName: string) => camelCase(columnName));

function renameColumns(row: unknown): unknown {
  if (typeof row !== 'object' || row === null || row instanceof Date) return row;
  return mapKeys(row as Record<string, unknown>, (_, columnName) => toFieldName(columnName));
}

export const KNEX_CONFIG: Knex.Config = {
  client: 'pg',
  // Keeps bound values out of error messages.
  compileSqlOnError: false,
  wrapIdentifier: (identifier, quote) => quote(toColumnName(identifier)),
  postProcessResponse: (result: unknown) =>
    Array.isArray(result) ? result.map(renameColumns) : renameColumns(result),
};

/** Each of `settings` is a PostgreSQL parameter, as `name=value`. */
export function createClientConfig(
  url: string,
  { statementTimeoutMs }: PoolOptions,
  settings: string[] = [],
): pg.ClientConfig {
  return {
    ...SOCKET_OPTIONS,
    connectionString: url,
    types: typeParsers,
    options: [...COMMON_SETTINGS, ...settings].map((setting) => `-c ${setting}`).join(' '),
    statement_timeout: statementTimeoutMs,
    // A frozen process must not keep its row locks.
    idle_in_transaction_session_timeout: statementTimeoutMs,
  };
}

export function connectDatabase(url: string, options: PoolOptions): Database {
  const logWarning = (message: string): void =>
    options.logger?.warn({ error: new Error(message) }, 'knex');
  return knex({
    ...KNEX_CONFIG,
    log: { warn: logWarning, error: logWarning },
    connection: createClientConfig(url, options) as Knex.PgConnectionConfig,
    pool: { min: 0, max: options.poolSize },
    acquireConnectionTimeout: ACQUIRE_TIMEOUT_MS,
  });
}

/** Runs raw SQL and returns its rows with camelCase fields. `statementName` prepares it. */
export async function queryRows<Row>(
  database: Database,
  sql: string,
  bindings: readonly Knex.RawBinding[] | Knex.ValueDict = [],
  statementName?: string,
): Promise<Row[]> {
  const result = await database
    .raw<{ rows: unknown[] }>(sql, bindings)
    .options({ name: statementName });
  return result.rows.map(renameColumns) as Row[];
}
