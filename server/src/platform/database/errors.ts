import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
}

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout); a read-only standby.
const UNAVAILABLE_STATE = /^(?:08|53|57|25006)/;
const NETWORK_ERROR_CODE = /^E(?:CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN)/;
// pg and knex give their connection errors no code.
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|is not queryable|timeout (?:expired|exceeded)|Timeout acquiring a connection|Transaction query already complete/;

// SQLSTATE class 28 (an unknown role or a wrong password), and an unknown database.
const LOGIN_FAILURE_STATE = /^(?:28|3D000)/;

export function isLoginFailure(error: unknown): boolean {
  return error instanceof pg.DatabaseError && LOGIN_FAILURE_STATE.test(error.code ?? '');
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_STATE.test(error.code ?? '');
  const { code = '', message = '' } = (error ?? {}) as { code?: string; message?: string };
  return NETWORK_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message);
}
