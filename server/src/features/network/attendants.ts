import type { Knex } from 'knex';
import { createAttendant, removeAttendant, resetAttendantPin } from '../../access/attendants.ts';
import { insertStaffLog } from '../../access/staff-log.ts';
import { readItem } from '../../http/read-page.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import type { AttendantRow } from '../../tables/attendants.ts';
import type { IssuedPin } from './contract.ts';
import { describeAction, readRecord } from './records.ts';
import { stationType } from './stations.ts';

export function selectAttendants(database: Database): Knex.QueryBuilder {
  return database('attendants')
    .where({ removedAt: null })
    .select('id', 'stationId', 'name', 'role', 'hasTemporaryPin');
}

async function logAttendantAction(
  staffId: string,
  actionName: string,
  attendantId: string,
  { database, clock }: Services,
): Promise<void> {
  const attendant = await readItem<AttendantRow>(database, database('attendants'), attendantId);
  const station = await readRecord(stationType, attendant.stationId, database);
  const action = describeAction(staffId, actionName, attendant, { stationName: station.name });
  await insertStaffLog(database, action, clock.now());
}

export function addSupervisor(
  staffId: string,
  { stationId, name }: { stationId: string; name: string },
  services: Services,
): Promise<IssuedPin> {
  return services.database.transaction(async (database) => {
    const station = await readRecord(stationType, stationId, database);
    const supervisor = { stationId: station.id, name, role: 'supervisor' } as const;
    const issuedPin = await createAttendant(supervisor, { ...services, database });
    await logAttendantAction(staffId, 'supervisor_added', issuedPin.id, { ...services, database });
    return issuedPin;
  });
}

export function reissueAttendantPin(
  staffId: string,
  id: string,
  services: Services,
): Promise<IssuedPin> {
  return services.database.transaction(async (database) => {
    await logAttendantAction(staffId, 'attendant_pin_reset', id, { ...services, database });
    return resetAttendantPin(id, { ...services, database });
  });
}

export function removeFromStation(staffId: string, id: string, services: Services): Promise<void> {
  return services.database.transaction(async (database) => {
    await logAttendantAction(staffId, 'attendant_removed', id, { ...services, database });
    await removeAttendant(id, { ...services, database });
  });
}
