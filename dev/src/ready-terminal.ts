import { listAttendants } from '@fuel-card/server/access/attendants';
import { registerTerminal } from '@fuel-card/server/access/terminal-access';
import type { Config } from '@fuel-card/server/platform/config';
import { createScryptHash } from '@fuel-card/server/platform/scrypt-hash';
import type { Services } from '@fuel-card/server/services';
import type { AttendantRow } from '@fuel-card/server/tables/attendants';

export const DEMO_ATTENDANT = { name: 'Koffi Agbo', role: 'attendant', pin: '1357' } as const;
export const DEMO_SUPERVISOR = { name: 'Mariam Sanni', role: 'supervisor', pin: '2468' } as const;

type Dependencies = Pick<Services, 'database' | 'config' | 'clock'>;

// scrypt is slow, and the demo network has the same two PINs at each of its stations.
const pinHashes = new Map<string, Promise<string>>();

export function getPinHash(pin: string, config: Config): Promise<string> {
  const cacheKey = `${config.pinPepper}:${pin}`;
  const pinHash = pinHashes.get(cacheKey) ?? createScryptHash(pin, config);
  pinHashes.set(cacheKey, pinHash);
  return pinHash;
}

async function ensureAttendant(
  stationId: string,
  { name, role, pin }: Pick<AttendantRow, 'name' | 'role'> & { pin: string },
  { database, config, clock }: Dependencies,
): Promise<string> {
  const pinHash = await getPinHash(pin, config);
  await database('attendants')
    .insert({ stationId, name, role, pinHash, hasTemporaryPin: false, createdAt: clock.now() })
    .onConflict()
    .ignore();
  const attendant = (await listAttendants(stationId, database)).find((row) => row.name === name);
  if (!attendant) throw new Error(`Station ${stationId} has no attendant named ${name}`);
  return attendant.id;
}

export interface ReadyTerminal {
  id: string;
  credential: string;
  stationId: string;
  attendantId: string;
  supervisorId: string;
  shiftId: string;
}

/** A paired terminal, with `DEMO_ATTENDANT` signed in and a shift open. */
export async function createReadyTerminal(
  { stationId, name }: { stationId: string; name: string },
  dependencies: Dependencies,
): Promise<ReadyTerminal> {
  const { database, clock } = dependencies;
  const attendantId = await ensureAttendant(stationId, DEMO_ATTENDANT, dependencies);
  const supervisorId = await ensureAttendant(stationId, DEMO_SUPERVISOR, dependencies);
  const now = clock.now();
  const { id, credential } = await registerTerminal(database, { stationId, name, createdAt: now });
  const shiftId = crypto.randomUUID();
  await database('shifts').insert({
    id: shiftId,
    stationId,
    terminalId: id,
    number: 1,
    openedBy: attendantId,
    openedAt: now,
  });
  await database('terminals').where({ id }).update({ attendantId, shiftId });
  return { id, credential, stationId, attendantId, supervisorId, shiftId };
}
