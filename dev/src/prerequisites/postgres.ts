import { ConfigError } from '@fuel-card/server/platform/config';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

// SQLSTATE codes, which unlike the messages do not depend on the server's language.
const INVALID_AUTHORIZATION = '28000';
const INVALID_PASSWORD = '28P01';
const UNKNOWN_DATABASE = '3D000';

function isUnknownDatabase(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE;
}

/** Returns one line that says what to do. */
function diagnoseConnectionError(error: unknown, { host, port, user = '' }: pg.Client): string {
  const { code = '', message } = error as NodeJS.ErrnoException;
  const server = `PostgreSQL at ${host}:${port}`;
  const createRoleCommand = `sudo -u postgres createuser --createdb --pwprompt ${user}`;
  // Without a password, pg fails the SASL exchange itself, with no SQLSTATE.
  if (code === INVALID_PASSWORD || message.startsWith('SASL')) {
    // A server that asks for passwords does not reveal whether the role exists.
    return `${server} wants a password: set DATABASE_URL=postgres://${user}:PASSWORD@${host}:${port}/fuel_card and, if the role does not exist yet, run: ${createRoleCommand}`;
  }
  if (code === INVALID_AUTHORIZATION) {
    return `${server} refused the connection (${message}): name another role in DATABASE_URL, or run: ${createRoleCommand}`;
  }
  return `${server} is unreachable (${message || code}): start it, or set DATABASE_URL to a running server.`;
}

async function withClient(
  url: string,
  run: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: unknown) => {
      if (isUnknownDatabase(error)) throw error;
      throw new ConfigError([diagnoseConnectionError(error, client)]);
    });
    await run(client);
  } finally {
    await client.end();
  }
}

function getMaintenanceUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  return url.href;
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await withClient(databaseUrl, (client) => client.query('select 1'));
    return true;
  } catch (error) {
    if (isUnknownDatabase(error)) return false;
    throw error;
  }
}

export function requireCreateDatabasePrivilege(databaseUrl: string): Promise<void> {
  return withClient(getMaintenanceUrl(databaseUrl), async (client) => {
    const { rowCount } = await client.query(
      'select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)',
    );
    if (rowCount === 1) return;
    const role = pg.escapeIdentifier(client.user ?? '');
    throw new ConfigError([
      `PostgreSQL role ${role} may not create a database. Run: sudo -u postgres psql -c 'alter role ${role} createdb'`,
    ]);
  });
}

/** Concurrent calls create the database once. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await hasDatabase(databaseUrl)) return;
  await requireCreateDatabasePrivilege(databaseUrl);
  const name = new pg.Client(databaseUrl).database ?? '';
  await withClient(getMaintenanceUrl(databaseUrl), async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    if (await hasDatabase(databaseUrl)) return;
    await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}
