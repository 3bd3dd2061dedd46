import { getInvitationCutoff } from '@fuel-card/domain/driver-rules';
import { RECENT_TRANSACTION_COUNT } from '@fuel-card/domain/history';
import { countDaysLeftInMonth } from '@fuel-card/domain/month';
import { areSignInsClosed } from '../../card/pin-limits.ts';
import { getBudget, getCardMonth, getMonthSpendUv } from '../../card/spend.ts';
import { queryRows } from '../../platform/database/connection.ts';
import { buildColumnList } from '../../platform/database/table.ts';
import type { Services } from '../../services.ts';
import { cardsTable, getAvailableUv } from '../../tables/cards.ts';
import { toTransaction, transactionsTable } from '../../tables/transactions.ts';
import { usersTable } from '../../tables/users.ts';
import type { Home } from './contract.ts';

const MAX_UNREAD_COUNT = 100;

type JsonRow = Record<string, unknown>;

interface HomeRow {
  card: JsonRow;
  holder: JsonRow;
  recent: JsonRow[];
  unreadNoticeCount: number;
  hasRecoveryCode: boolean;
  hasOpenRecoveryRequest: boolean;
  hasCompanyCard: boolean;
  lastInvitedAt: Date | null;
}

// One statement, so that the balance and the list come from the same snapshot.
const SELECT_HOME = `
  select to_json(card) as card,
    (select to_json(holder) from (
      select ${buildColumnList(usersTable)} from users where id = card."userId"
    ) holder) as holder,
    (select coalesce(json_agg(recent), '[]') from (
      select ${buildColumnList(transactionsTable)} from transactions where card_id = card.id
      order by month desc, sequence desc limit ${RECENT_TRANSACTION_COUNT}
    ) recent) as recent,
    (select count(*) from (
      select from notices where card_id = card.id
        and sequence > coalesce((select last_read_sequence from inboxes where card_id = card.id), 0)
      limit ${MAX_UNREAD_COUNT}
    ) unread) as unread_notice_count,
    exists (
      select from drivers where holder_card_id = card.id and status in ('active', 'frozen')
    ) as has_company_card,
    (select max(invited_at) from drivers join users using (phone)
      where users.id = card."userId" and status = 'invited' and not is_declined) as last_invited_at,
    exists (select from recovery_codes where id = card.id) as has_recovery_code,
    exists (
      select from recovery_requests where card_id = card.id and closed_at is null
    ) as has_open_recovery_request
  from (select ${buildColumnList(cardsTable)} from cards where id = ?) card`;

export async function readHome(cardId: string, { database, clock }: Services): Promise<Home> {
  const [row] = (await queryRows<HomeRow>(database, SELECT_HOME, [cardId], 'home')) as [HomeRow];
  const card = cardsTable.parseRow(row.card);
  const user = usersTable.parseRow(row.holder);
  const now = clock.now();
  const month = getCardMonth(card, now);
  const isLockedOut = card.blockedUntil !== null && card.blockedUntil > now;
  const isInvited = row.lastInvitedAt !== null && row.lastInvitedAt > getInvitationCutoff(now);
  return {
    profile: {
      cardId,
      phone: user.phone ?? '',
      fullName: user.fullName,
      accountType: user.accountType,
      companyName: user.companyName ?? undefined,
      city: user.city,
      language: card.language,
      timeZone: card.timeZone,
      createdAt: user.createdAt.toISOString(),
    },
    cardStatus: card.status === 'active' && isLockedOut ? 'blocked' : card.status,
    balanceUv: card.balanceUv,
    availableUv: getAvailableUv(card),
    pointsBalance: card.pointsBalance,
    month,
    daysLeftInMonth: countDaysLeftInMonth(now, card.timeZone),
    monthSpendUv: getMonthSpendUv(card, month),
    budget: getBudget(card),
    unreadNoticeCount: row.unreadNoticeCount,
    recent: row.recent.map(transactionsTable.parseRow).map(toTransaction),
    needsRecoveryCode: !row.hasRecoveryCode || undefined,
    hasOpenRecoveryRequest: row.hasOpenRecoveryRequest || undefined,
    areSignInsClosed: areSignInsClosed(card) || undefined,
    hasCompanyCard: row.hasCompanyCard || undefined,
    hasDriverInvitation: isInvited || undefined,
    pumpOnlyUntil:
      card.pumpOnlyUntil && card.pumpOnlyUntil > now ? card.pumpOnlyUntil.toISOString() : undefined,
  };
}
