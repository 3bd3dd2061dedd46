import type { Knex } from 'knex';
import { createPairingCode } from '../../access/pairing-codes.ts';
import { insertStaffLog } from '../../access/staff-log.ts';
import { readItem } from '../../http/read-page.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import type { PairingCode, Terminal } from './contract.ts';
import { describeAction, readRecord } from './records.ts';
import { stationType } from './stations.ts';

export function selectTerminals(database: Database): Knex.QueryBuilder {
  return database('terminals')
    .join('stations', 'stations.id', 'terminals.stationId')
    .select('terminals.id', 'terminals.name', 'terminals.createdAt', 'terminals.revokedAt')
    .select('stations.id as stationId', 'stations.name as stationName');
}

export function issuePairingCode(
  staffId: string,
  { stationId, terminalName }: { stationId: string; terminalName: string },
  services: Services,
): Promise<PairingCode> {
  return services.database.transaction(async (database) => {
    const station = await readRecord(stationType, stationId, database);
    const pairing = await createPairingCode({ stationId, terminalName }, { ...services, database });
    const action = describeAction(staffId, 'pairing_code_issued', station, { terminalName });
    await insertStaffLog(database, action, services.clock.now());
    return { code: pairing.code, expiresAt: pairing.expiresAt.toISOString() };
  });
}

export function revokeTerminal(staffId: string, id: string, services: Services): Promise<void> {
  return services.database.transaction(async (database) => {
    const now = services.clock.now();
    const terminal = await readItem<Terminal>(database, selectTerminals(database), id);
    const rowCount = await database('terminals')
      .where({ id, revokedAt: null })
      .update({ revokedAt: now });
    if (rowCount === 0) return;
    const details = { stationName: terminal.stationName };
    await insertStaffLog(
      database,
      describeAction(staffId, 'terminal_revoked', terminal, details),
      now,
    );
  });
}
