import type { Localized } from '@fuel-card/domain/language';
import { sendNotice } from '../../notices/notice-writes.ts';
import type { Write } from '../../operations/operation.ts';
import type { DriverRow } from '../../tables/drivers.ts';
import type { NoticeText } from '../../tables/notices.ts';

/** Sends a notice that opens the company card. Without `holderCardId`, it sends nothing. */
export function notifyDriver(
  { id, holderCardId }: Pick<DriverRow, 'id' | 'holderCardId'>,
  texts: Localized<NoticeText>,
  now: Date,
): Write[] {
  if (!holderCardId) return [];
  return [sendNotice({ cardId: holderCardId, texts, link: `/driver-cards/${id}` }, now)];
}
