import type { Language } from '@fuel-card/domain/language';
import type { Month } from '@fuel-card/domain/month';
import { formatPhone } from '@fuel-card/domain/phone';
import { RefusalError } from '@fuel-card/domain/refusal';
import { compact } from 'es-toolkit';
import { getCardMonth } from '../../card/spend.ts';
import { createFieldError } from '../../http/validate.ts';
import { queryRows, toColumnName } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import { cardsTable } from '../../tables/cards.ts';
import type { TransactionRow } from '../../tables/transactions.ts';
import { usersTable } from '../../tables/users.ts';

const LINE_FIELDS = [
  'id',
  'type',
  'amountUv',
  'feeUv',
  'counterpartyName',
  'note',
  'fuelType',
  'litres',
  'pointsEarned',
  'pointsConverted',
] as const;

export interface StatementLine extends Pick<TransactionRow, (typeof LINE_FIELDS)[number]> {
  /** When the balance changed. */
  postedAt: Date;
  /** The opening balance plus the lines so far. */
  runningBalanceUv: number;
}

export interface Statement {
  language: Language;
  networkName: string;
  /** The name, then the company and the number. */
  holderDetails: string[];
  month: Month;
  timeZone: string;
  issuedAt: Date;
  openingUv: number;
  closingUv: number;
  lines: StatementLine[];
}

interface StatementRequest {
  cardId: string;
  month: Month;
  maxLineCount: number;
}

type LineRow = Omit<StatementLine, 'runningBalanceUv'>;

const LINE_COLUMNS = LINE_FIELDS.map((field) => `transactions.${toColumnName(field)}`).join(', ');

// A top-up changes the balance when it settles, which may be long after its row was created.
const SELECT_LINES = `
  select ${LINE_COLUMNS}, coalesce(top_ups.settled_at, transactions.created_at) as posted_at
  from transactions left join top_ups using (id, card_id)
  where card_id = ? and month = ? and transactions.status = 'succeeded'
  order by posted_at, sequence limit ?`;

// Computed back from the current balance, so that a recent month does not read the whole history.
const SELECT_OPENING_BALANCE = `
  select balance_uv - (
    select coalesce(sum(amount_uv), 0)::bigint from transactions
    where card_id = :cardId and month >= :month and status = 'succeeded'
  ) as opening_uv
  from cards where id = :cardId`;

export async function readStatement(
  { cardId, month, maxLineCount }: StatementRequest,
  { database, loader, clock, config }: Services,
): Promise<Statement> {
  const now = clock.now();
  const card = await loader.getRow(cardsTable.byId, cardId);
  if (month > getCardMonth(card, now)) throw createFieldError('month', 'in_the_future');
  const rows = await queryRows<LineRow>(database, SELECT_LINES, [cardId, month, maxLineCount + 1]);
  if (rows.length > maxLineCount) {
    const figures = { limit: maxLineCount };
    throw new RefusalError({ code: 'limit_reached', reason: 'statement_lines', figures });
  }
  const [{ openingUv }] = (await queryRows(database, SELECT_OPENING_BALANCE, {
    cardId,
    month,
  })) as [{ openingUv: number }];
  const { fullName, companyName, phone } = await loader.getRow(usersTable.byId, card.userId);

  let runningBalanceUv = openingUv;
  const lines = rows.map((row) => {
    runningBalanceUv += row.amountUv;
    return { ...row, runningBalanceUv };
  });
  return {
    language: card.language,
    networkName: config.network.name,
    holderDetails: compact([
      fullName,
      companyName,
      phone && formatPhone(phone, config.network.country),
    ]),
    month,
    timeZone: card.timeZone,
    issuedAt: now,
    openingUv,
    closingUv: runningBalanceUv,
    lines,
  };
}
