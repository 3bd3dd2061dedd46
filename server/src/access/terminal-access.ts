import { randomUUID } from 'node:crypto';
import { RefusalError } from '@fuel-card/domain/refusal';
import type { Access, Caller } from '../http/route.ts';
import type { Database } from '../platform/database/connection.ts';
import { createRandomToken, hashToken } from '../platform/secrets.ts';
import { attendantsTable, type AttendantRow } from '../tables/attendants.ts';
import { terminalByCredentialHash, type TerminalRow } from '../tables/terminals.ts';

const CREDENTIAL_PREFIX = 'terminal_';

export interface TerminalCaller extends Caller {
  terminal: TerminalRow;
}

export interface AttendantCaller extends TerminalCaller {
  attendant: AttendantRow;
}

export function isTerminalCredential(token: string): boolean {
  return token.startsWith(CREDENTIAL_PREFIX);
}

export const terminalAccess: Access<TerminalCaller> = {
  callerKinds: ['terminal'],
  async authenticate(token, { loader, rateLimits }) {
    const terminal = await loader.findRow(terminalByCredentialHash, hashToken(token));
    if (!terminal || terminal.revokedAt) throw new RefusalError({ code: 'unauthenticated' });
    await rateLimits.countSessionRequest(terminal.id);
    return { id: terminal.id, terminal };
  },
};

/** A terminal on which an attendant or a supervisor is signed in. */
export const attendantAccess: Access<AttendantCaller> = {
  callerKinds: ['terminal'],
  async authenticate(token, services) {
    const caller = await terminalAccess.authenticate(token, services);
    const { attendantId } = caller.terminal;
    if (!attendantId) throw new RefusalError({ code: 'forbidden', reason: 'not_signed_in' });
    const attendant = await services.loader.getRow(attendantsTable.byId, attendantId);
    return { ...caller, attendant };
  },
};

export function requireSupervisor({ role }: AttendantRow): void {
  if (role !== 'supervisor') {
    throw new RefusalError({ code: 'forbidden', reason: 'supervisor_required' });
  }
}

/** A terminal on which a supervisor is signed in. */
export const supervisorAccess: Access<AttendantCaller> = {
  callerKinds: ['terminal'],
  async authenticate(token, services) {
    const caller = await attendantAccess.authenticate(token, services);
    requireSupervisor(caller.attendant);
    return caller;
  },
};

/** Only the credential's hash is stored, so this is the one time that it can be read. */
export async function registerTerminal(
  database: Database,
  terminal: Pick<TerminalRow, 'stationId' | 'name' | 'createdAt'>,
): Promise<{ id: string; credential: string }> {
  const id = randomUUID();
  const credential = CREDENTIAL_PREFIX + createRandomToken();
  await database('terminals').insert({ ...terminal, id, credentialHash: hashToken(credential) });
  return { id, credential };
}
