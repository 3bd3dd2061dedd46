import { getInvitationCutoff } from '@fuel-card/domain/driver-rules';
import { queryRows } from '../../../platform/database/connection.ts';
import type { Services } from '../../../services.ts';
import type { CardRow } from '../../../tables/cards.ts';
import type { DriverExceptionRow } from '../../../tables/driver-exceptions.ts';
import type { DriverRow } from '../../../tables/drivers.ts';
import { readDriverUsage } from '../../../wallet/fleet/driver-usage.ts';
import type { DriverCard } from '../contract.ts';
import { toDriverException } from '../exceptions/exception.ts';
import { getHolderAccount } from '../look-ups.ts';

/** Accepted cards come first, so that invitations cannot push one out of the list. */
const MAX_LISTED_CARDS = 10;

interface DriverCardRow extends DriverRow {
  status: DriverCard['status'];
  companyName: string;
  ownerStatus: CardRow['status'];
  timeZone: string;
}

const SELECT_CARDS = `
  select drivers.*, company_name, cards.status as owner_status, time_zone
  from drivers join cards on cards.id = owner_card_id join users on users.id = user_id
  where (holder_card_id = :cardId and drivers.status in ('active', 'frozen'))
    or (drivers.phone = :phone and drivers.status = 'invited' and not is_declined and invited_at > :cutoff)
  order by drivers.status = 'invited', invited_at desc limit ${MAX_LISTED_CARDS}`;

async function readDriverCard(
  row: DriverCardRow,
  { database, clock }: Services,
): Promise<DriverCard> {
  const { id, companyName, rules, timeZone } = row;
  const now = clock.now();
  const exception = await database<DriverExceptionRow>('driverExceptions')
    .where({ driverId: id })
    .whereIn('status', ['requested', 'allowed'])
    .where('expiresAt', '>', now)
    .orderBy('id', 'desc')
    .first();
  return {
    id,
    companyName,
    status: row.status === 'active' && row.ownerStatus !== 'active' ? 'frozen' : row.status,
    rules,
    usedUv: await readDriverUsage(database, row, { instant: now, timeZone }),
    timeZone,
    exception: exception && toDriverException(exception, now),
  };
}

/** The holder's company cards, and the open invitations to the holder's number. */
export async function listDriverCards(cardId: string, services: Services): Promise<DriverCard[]> {
  const { user } = await getHolderAccount(cardId, services);
  const bindings = { cardId, phone: user.phone, cutoff: getInvitationCutoff(services.clock.now()) };
  const rows = await queryRows<DriverCardRow>(services.database, SELECT_CARDS, bindings);
  return Promise.all(rows.map((row) => readDriverCard(row, services)));
}
