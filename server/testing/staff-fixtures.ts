import { randomUUID } from 'node:crypto';
import { openStaffSession } from '../src/access/staff-access.ts';
import { createStaffMember, setStaffCredentials } from '../src/access/staff-accounts.ts';
import { createTotpSecret, generateTotpCode } from '../src/access/staff-totp.ts';
import { createHttpClient } from './http-client.ts';

export const STAFF_PASSWORD = 'correct horse battery';

/** An enrolled, signed-in staff member. `server` needs `url`, `database`, `config` and `clock`. */
export async function createStaff(server, role = 'admin', fields = {}) {
  const { database, config, clock } = server;
  const identity = {
    email: `${randomUUID()}@example.com`,
    fullName: 'Koffi Mensah',
    role,
    ...fields,
  };
  const credentials = { password: STAFF_PASSWORD, totpSecret: createTotpSecret() };
  const id = await createStaffMember(database, identity, clock.now());
  await setStaffCredentials(database, id, credentials, config);
  const client = createHttpClient(server.url, await openStaffSession(database, id, clock.now()));
  return {
    ...client,
    ...identity,
    ...credentials,
    id,
    patch: (path, body) => client.send('PATCH', path, body),
  };
}

/** Signs in with the member's own credentials and the current code, unless `overrides` differ. */
export function signInStaff(server, { email, password, totpSecret }, overrides = {}) {
  const code = generateTotpCode(totpSecret, server.clock.now());
  return server.anonymous.post('/staff/session', { email, password, code, ...overrides });
}

/** The member's log entries, newest first. */
export function listStaffLog(server, staff) {
  return server.database('staffLog').where({ staffId: staff.id }).orderBy('sequence', 'desc');
}
