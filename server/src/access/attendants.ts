import { findPinWeakness, PIN_LENGTH } from '@fuel-card/domain/pin';
import { RefusalError } from '@fuel-card/domain/refusal';
import type { Database } from '../platform/database/connection.ts';
import { createScryptHash } from '../platform/scrypt-hash.ts';
import { createRandomDigits } from '../platform/secrets.ts';
import type { Services } from '../services.ts';
import type { AttendantRow } from '../tables/attendants.ts';

const MAX_ATTENDANTS_PER_STATION = 100;

type Dependencies = Pick<Services, 'database' | 'config' | 'clock'>;

/** Only the PIN's hash is stored, so this is the one time that it can be read. */
interface IssuedPin {
  id: string;
  temporaryPin: string;
}

function createTemporaryPin(): string {
  const pin = createRandomDigits(PIN_LENGTH);
  return findPinWeakness(pin) ? createTemporaryPin() : pin;
}

export function listAttendants(stationId: string, database: Database): Promise<AttendantRow[]> {
  return database<AttendantRow>('attendants').where({ stationId, removedAt: null }).orderBy('name');
}

export async function createAttendant(
  { stationId, name, role }: Pick<AttendantRow, 'stationId' | 'name' | 'role'>,
  { database, config, clock }: Dependencies,
): Promise<IssuedPin> {
  if ((await listAttendants(stationId, database)).length >= MAX_ATTENDANTS_PER_STATION) {
    throw new RefusalError({ code: 'limit_reached', reason: 'too_many_attendants' });
  }
  const temporaryPin = createTemporaryPin();
  const pinHash = await createScryptHash(temporaryPin, config);
  const [attendant] = await database<AttendantRow>('attendants')
    .insert({ stationId, name, role, pinHash, hasTemporaryPin: true, createdAt: clock.now() })
    .onConflict()
    .ignore()
    .returning('id');
  if (!attendant) throw new RefusalError({ code: 'conflict', reason: 'name_taken' });
  return { id: attendant.id, temporaryPin };
}

function updateAndSignOut(
  attendantId: string,
  changes: Partial<AttendantRow>,
  database: Database,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const rowCount = await transaction<AttendantRow>('attendants')
      .where({ id: attendantId, removedAt: null })
      .update(changes);
    if (rowCount === 0) throw new RefusalError({ code: 'not_found' });
    await transaction('terminals').where({ attendantId }).update({ attendantId: null });
  });
}

/** Also ends a lockout, and signs the attendant out of every terminal. */
export async function resetAttendantPin(
  attendantId: string,
  { database, config }: Dependencies,
): Promise<IssuedPin> {
  const temporaryPin = createTemporaryPin();
  const pinHash = await createScryptHash(temporaryPin, config);
  const changes = { pinHash, hasTemporaryPin: true, failedPinCount: 0, blockedUntil: null };
  await updateAndSignOut(attendantId, changes, database);
  return { id: attendantId, temporaryPin };
}

export function removeAttendant(
  attendantId: string,
  { database, clock }: Dependencies,
): Promise<void> {
  return updateAndSignOut(attendantId, { removedAt: clock.now() }, database);
}
