import { defineSelector, defineTable } from '../platform/database/table.ts';

export interface TerminalRow {
  id: string;
  stationId: string;
  name: string;
  credentialHash: string;
  /** Who is signed in. */
  attendantId: string | null;
  /** The open shift. */
  shiftId: string | null;
  /** The wrong codes of the window that ends at `wrongCodesResetAt`. */
  wrongCodeCount: number;
  wrongCodesResetAt: Date | null;
  createdAt: Date;
  revokedAt: Date | null;
}

export const terminalsTable = defineTable<TerminalRow>()({
  name: 'terminals',
  columns: {
    id: 'uuid',
    stationId: 'uuid',
    name: 'text',
    credentialHash: 'text',
    attendantId: 'uuid',
    shiftId: 'uuid',
    wrongCodeCount: 'integer',
    wrongCodesResetAt: 'timestamptz',
    createdAt: 'timestamptz',
    revokedAt: 'timestamptz',
  },
  mutableFields: ['attendantId', 'shiftId', 'wrongCodeCount', 'wrongCodesResetAt'],
});

export const terminalByCredentialHash = defineSelector(terminalsTable, 'credentialHash');
