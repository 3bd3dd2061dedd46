import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import pg from 'pg';

const runProgram = promisify(execFile);

const COMMON_OPTIONS = ['--no-owner', '--no-privileges', '--exclude-schema=stand_ins'];
const HEADER_COMMENT_PATTERN = /^--\n-- .*\n--\n+|^-- Dumped .*\n+/gm;
/** Only psql accepts `\restrict`, and PostgreSQL before 17 has no `transaction_timeout`. */
const UNPORTABLE_LINE_PATTERN = /^(\\(un)?restrict \w+|SET transaction_timeout = 0;)\n+/gm;

async function runPgDump(databaseUrl, options) {
  const { stdout } = await runProgram('pg_dump', [...COMMON_OPTIONS, ...options, databaseUrl], {
    maxBuffer: Infinity,
  });
  return stdout.replace(HEADER_COMMENT_PATTERN, '').replace(UNPORTABLE_LINE_PATTERN, '');
}

/** The schema and the data, pg-boss's included, as plain SQL. */
export function dumpDatabase(databaseUrl) {
  return runPgDump(databaseUrl, ['--column-inserts', '--rows-per-insert=1000']);
}

/** The schema that the migrations create. pg-boss migrates its own. */
export function dumpSchema(databaseUrl) {
  return runPgDump(databaseUrl, ['--schema-only', '--exclude-schema=pgboss']);
}

/** Replaces everything in a test database with `sql`, except the stand-ins' tables. */
export async function restoreDump(databaseUrl, sql) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query('drop schema public, pgboss cascade; create schema public');
    await client.query(sql);
  } finally {
    await client.end();
  }
}
