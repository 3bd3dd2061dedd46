import { randomUUID } from 'node:crypto';
import { RefusalError } from '@fuel-card/domain/refusal';
import type { Access, Caller } from '../http/route.ts';
import type { Database } from '../platform/database/connection.ts';
import { createRandomToken, hashToken } from '../platform/secrets.ts';
import { terminalByCredentialHash, type TerminalRow } from '../tables/terminals.ts';

const CREDENTIAL_PREFIX = 'terminal_';

export interface TerminalCaller extends Caller {
  terminal: TerminalRow;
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
