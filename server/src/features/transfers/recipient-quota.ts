import { addSeconds, countSecondsUntil, DAY_SECONDS } from '@fuel-card/domain/time';
import { MAX_RECIPIENTS_PER_DAY } from '@fuel-card/domain/transfer';
import { acceptOperation, refuseOperation, type Decision } from '../../operations/operation.ts';
import type { Config } from '../../platform/config.ts';
import { insertRow, updateRow } from '../../platform/database/row-writes.ts';
import { defineTable } from '../../platform/database/table.ts';
import { computeHmac } from '../../platform/secrets.ts';

// 96 bits tell one card's numbers apart, and keep a full row under PostgreSQL's TOAST threshold.
const DIGEST_LENGTH = 16;

interface Lookup {
  digest: string;
  /** When the number stops counting, in milliseconds since the epoch. */
  expiresAtMs: number;
}

export interface QuotaRow {
  /** The card's id. */
  id: string;
  /** The card's last `MAX_RECIPIENTS_PER_DAY` different numbers, oldest first. */
  lookups: Lookup[];
}

export const quotasTable = defineTable<QuotaRow>()({
  name: 'recipient_quotas',
  columns: { id: 'uuid', lookups: 'json' },
  mutableFields: ['lookups'],
});

export function computePhoneDigest(cardId: string, phone: string, config: Config): string {
  return computeHmac(config.pinPepper, 'recipient', cardId, phone).slice(0, DIGEST_LENGTH);
}

/** Counts a number against a locked card's quota. A number that already counts writes nothing. */
export function countRecipient(
  cardId: string,
  quota: QuotaRow | undefined,
  digest: string,
  now: Date,
): Decision<undefined> {
  const previousLookups = quota?.lookups ?? [];
  const countedLookups = previousLookups.filter(({ expiresAtMs }) => expiresAtMs > now.getTime());
  if (countedLookups.some((lookup) => lookup.digest === digest)) return acceptOperation(undefined);

  const blockingLookup = countedLookups.at(-MAX_RECIPIENTS_PER_DAY);
  if (blockingLookup) {
    const retryAfterSeconds = countSecondsUntil(new Date(blockingLookup.expiresAtMs), now);
    return refuseOperation({ code: 'rate_limited', reason: 'daily_recipients', retryAfterSeconds });
  }

  const lookups = [
    ...previousLookups.filter((lookup) => lookup.digest !== digest),
    { digest, expiresAtMs: addSeconds(now, DAY_SECONDS).getTime() },
  ].slice(-MAX_RECIPIENTS_PER_DAY);
  return acceptOperation(undefined, [
    quota
      ? updateRow(quotasTable, cardId, { lookups })
      : insertRow(quotasTable, { id: cardId, lookups }),
  ]);
}
