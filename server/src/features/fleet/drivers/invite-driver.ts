import { randomUUIDv7 } from 'node:crypto';
import { MAX_DRIVERS } from '@fuel-card/domain/driver-rules';
import type { Refusal } from '@fuel-card/domain/refusal';
import { DAY_SECONDS } from '@fuel-card/domain/time';
import { findPumpOnlyRefusal } from '../../../card/debit.ts';
import { checkPin, type PinAttempt } from '../../../card/pin.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { lockRow, readWithQuery } from '../../../operations/row-requests.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { insertRow, writeWithQuery } from '../../../platform/database/row-writes.ts';
import { countQuotaDelaySeconds } from '../../../platform/quota-delay.ts';
import { cardsTable, type CardRow } from '../../../tables/cards.ts';
import { driversTable, type DriverRow } from '../../../tables/drivers.ts';
import type { InvitationInput } from '../contract.ts';
import { getDriverStatus } from '../driver-status.ts';
import { DRIVER_TEXTS } from '../notice-texts.ts';
import { notifyDriver } from '../notify-driver.ts';

// In any 24 hours. Each invitation costs the network an SMS, and disturbs its recipient.
const MAX_INVITATIONS_PER_OWNER = 100;
const MAX_INVITATIONS_PER_NUMBER = 2;

type KnownDriver = Pick<DriverRow, 'phone' | 'status' | 'invitedAt'>;

/** The company's drivers and its latest invitations, withdrawn ones included. Oldest first. */
async function listKnownDrivers(database: Database, ownerCardId: string): Promise<KnownDriver[]> {
  const latestIds = database('drivers')
    .select('id')
    .where({ ownerCardId })
    .orderBy('invitedAt', 'desc')
    .limit(MAX_INVITATIONS_PER_OWNER);
  return database<DriverRow>('drivers')
    .select('phone', 'status', 'invitedAt')
    .where({ ownerCardId })
    .whereRaw(`(status <> 'removed' or id in ?)`, [latestIds])
    .orderBy('invitedAt');
}

async function findCardId(database: Database, phone: string): Promise<string | null> {
  const card = await database('cards')
    .join('users', 'users.id', 'userId')
    .where({ phone })
    .first<{ id: string } | undefined>('cards.id');
  return card?.id ?? null;
}

function findInvitationRefusal(
  card: CardRow,
  drivers: KnownDriver[],
  phone: string,
  now: Date,
): Refusal | undefined {
  // Whoever took over an account by a PIN reset must not leave a driver behind in it.
  const pumpOnlyRefusal = findPumpOnlyRefusal(card, now);
  if (pumpOnlyRefusal) return pumpOnlyRefusal;
  const currentDrivers = drivers.filter(
    (driver) => !['removed', 'expired'].includes(getDriverStatus(driver, now)),
  );
  if (currentDrivers.some((driver) => driver.phone === phone)) {
    return { code: 'conflict', reason: 'already_invited' };
  }
  if (currentDrivers.length >= MAX_DRIVERS) {
    return { code: 'limit_reached', reason: 'drivers', figures: { limit: MAX_DRIVERS } };
  }
  const oldestCountedInvitations = [
    drivers.at(-MAX_INVITATIONS_PER_OWNER),
    drivers.filter((driver) => driver.phone === phone).at(-MAX_INVITATIONS_PER_NUMBER),
  ];
  for (const invitation of oldestCountedInvitations) {
    const retryAfterSeconds = countQuotaDelaySeconds(invitation?.invitedAt, DAY_SECONDS, now);
    if (retryAfterSeconds)
      return { code: 'rate_limited', reason: 'invitations', retryAfterSeconds };
  }
  return undefined;
}

/** The rules come with the invitation, so that a driver is never without them. */
export function inviteDriver(
  ownerCardId: string,
  input: InvitationInput,
  pinAttempt: PinAttempt,
): Operation<DriverRow> {
  const { phone } = input;
  return defineOperation({
    name: 'invite-driver',
    rows: {
      card: lockRow(cardsTable, ownerCardId),
      drivers: readWithQuery((database) => listKnownDrivers(database, ownerCardId)),
      inviteeCardId: readWithQuery((database) => findCardId(database, phone)),
    },
    decide({ card, drivers, inviteeCardId }, now) {
      const pinCheck = checkPin(card, pinAttempt, now);
      if (pinCheck.outcome === 'refused') return pinCheck;
      const refusal = findInvitationRefusal(card, drivers, phone, now);
      if (refusal) return refuseOperation(refusal, pinCheck.writes);

      const driver: DriverRow = {
        ...input,
        id: randomUUIDv7(),
        ownerCardId,
        holderCardId: null,
        status: 'invited',
        isDeclined: false,
        invitedAt: now,
      };
      const removeExpiredInvitation = writeWithQuery((database) =>
        database<DriverRow>('drivers')
          .where({ ownerCardId, phone, status: 'invited' })
          .whereNot({ id: driver.id })
          .update({ status: 'removed' }),
      );
      return acceptOperation(driver, [
        ...pinCheck.writes,
        insertRow(driversTable, driver),
        removeExpiredInvitation,
        ...notifyDriver({ id: driver.id, holderCardId: inviteeCardId }, DRIVER_TEXTS.invited, now),
      ]);
    },
  });
}
