import { maskName } from '@fuel-card/domain/transfer';
import { uniqBy } from 'es-toolkit';
import { queryRows } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import type { RecentRecipient } from './contract.ts';
import { computePhoneDigest, quotasTable } from './recipient-quota.ts';

const MAX_RECENT_RECIPIENTS = 8;
const SCANNED_TRANSFER_COUNT = 100;

interface SentTransferRow {
  phone: string;
  fullName: string;
  amountUv: number;
  createdAt: Date;
}

const SELECT_SENT_TRANSFERS = `
  select phone, full_name, amount_uv, created_at from (
    select counterparty_card_id, amount_uv, created_at, sequence from transactions
    where card_id = ? and type = 'transfer_out' and status = 'succeeded'
    order by month desc, sequence desc limit ${SCANNED_TRANSFER_COUNT}
  ) sent join transfer_parties on id = counterparty_card_id
  where phone is not null order by sequence desc`;

export async function listRecentRecipients(
  cardId: string,
  { database, loader, config }: Services,
): Promise<RecentRecipient[]> {
  const [transfers, quota] = await Promise.all([
    queryRows<SentTransferRow>(database, SELECT_SENT_TRANSFERS, [cardId]),
    loader.findRow(quotasTable.byId, cardId),
  ]);
  // Only numbers that the holder has typed: a recipient's new number stays private.
  const typedDigests = new Set(quota?.lookups.map(({ digest }) => digest));
  return uniqBy(transfers, ({ phone }) => phone)
    .filter(({ phone }) => typedDigests.has(computePhoneDigest(cardId, phone, config)))
    .slice(0, MAX_RECENT_RECIPIENTS)
    .map(({ phone, fullName, amountUv, createdAt }) => ({
      phone,
      maskedName: maskName(fullName),
      lastAmountUv: -amountUv,
      lastSentAt: createdAt.toISOString(),
    }));
}
