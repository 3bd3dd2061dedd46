import { insertRow, updateRow, type RowWrite } from '../platform/database/row-writes.ts';
import { defineTable } from '../platform/database/table.ts';
import { cardsTable, type CardRow } from '../tables/cards.ts';
import { holdsTable, type HoldRow } from '../tables/holds.ts';
import type { Account, AccountType } from './accounts.ts';

type Unit = 'uv' | 'points';

/** Becomes two entries of opposite sign, so a posting cannot be unbalanced. */
export interface Movement {
  unit: Unit;
  amount: number;
  from: Account;
  to: Account;
}

export interface Posting {
  /** The id of the holder's transaction, if the posting has one. */
  id: string;
  movements: Movement[];
  reversesPostingId?: string;
  /** For each card whose transaction has another id than the posting, as a transfer's recipient. */
  transactionIdsByCard?: Record<string, string>;
}

export interface PostingWrite {
  kind: 'posting';
  posting: Posting;
}

interface EntryRow {
  postingId: string;
  reversesPostingId: string | null;
  accountType: AccountType;
  accountId: string | null;
  unit: Unit;
  amount: number;
  balanceAfter: number | null;
  transactionId: string | null;
  createdAt: Date;
}

const entriesTable = defineTable<EntryRow>()({
  name: 'ledger_entries',
  columns: {
    postingId: 'uuid',
    reversesPostingId: 'uuid',
    accountType: 'text',
    accountId: 'uuid',
    unit: 'text',
    amount: 'bigint',
    balanceAfter: 'bigint',
    transactionId: 'uuid',
    createdAt: 'timestamptz',
  },
  mutableFields: [],
});

const BALANCE_FIELDS = { uv: 'balanceUv', points: 'pointsBalance' } as const;

export function postToLedger(posting: Posting): PostingWrite {
  return { kind: 'posting', posting };
}

export function insertHold(hold: HoldRow): RowWrite[] {
  return [
    insertRow(holdsTable, hold),
    updateRow(cardsTable, hold.cardId, (card) => ({ heldUv: card.heldUv + hold.amountUv })),
  ];
}

export function markHoldReleased(hold: HoldRow, now: Date): RowWrite[] {
  if (hold.releasedAt) throw new Error(`Hold ${hold.id} is already released`);
  return [
    updateRow(holdsTable, hold.id, { releasedAt: now }),
    updateRow(cardsTable, hold.cardId, (card) => ({ heldUv: card.heldUv - hold.amountUv })),
  ];
}

/** The runner's pending writes, as the ledger needs them. */
interface PostingTarget {
  getLockedCard: (cardId: string) => CardRow;
  applyRowWrite: (write: RowWrite) => void;
}

/** Turns a posting into its entries and the new balances of its cards. */
export function applyPosting(posting: Posting, target: PostingTarget, now: Date): void {
  function addEntry(account: Account, unit: Unit, amount: number): void {
    const card = account.type === 'card' && account.id ? target.getLockedCard(account.id) : null;
    const balanceField = BALANCE_FIELDS[unit];
    const balanceAfter = card && card[balanceField] + amount;
    if (card)
      target.applyRowWrite(updateRow(cardsTable, card.id, { [balanceField]: balanceAfter }));
    target.applyRowWrite(
      insertRow(entriesTable, {
        postingId: posting.id,
        reversesPostingId: posting.reversesPostingId ?? null,
        accountType: account.type,
        accountId: account.id,
        unit,
        amount,
        balanceAfter,
        transactionId: card && (posting.transactionIdsByCard?.[card.id] ?? posting.id),
        createdAt: now,
      }),
    );
  }

  for (const { unit, amount, from, to } of posting.movements) {
    if (!Number.isSafeInteger(amount) || amount < 0) {
      throw new RangeError(`Movement amount must be a non-negative integer, got ${amount}`);
    }
    if (amount === 0) continue;
    addEntry(from, unit, -amount);
    addEntry(to, unit, amount);
  }
}
