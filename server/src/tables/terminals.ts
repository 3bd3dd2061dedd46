import { defineSelector, defineTable } from '../platform/database/table.ts';

export interface TerminalRow {
  id: string;
  stationId: string;
  name: string;
  credentialHash: string;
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
    createdAt: 'timestamptz',
    revokedAt: 'timestamptz',
  },
  mutableFields: [],
});

export const terminalByCredentialHash = defineSelector(terminalsTable, 'credentialHash');
