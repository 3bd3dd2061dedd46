import { RefusalError } from '@fuel-card/domain/refusal';
import { readCursorPage, toSequenceCursor } from '../../http/cursor-page.ts';
import type { List } from '../../http/endpoint.ts';
import { queryRows, type Database } from '../../platform/database/connection.ts';
import type { CardRow } from '../../tables/cards.ts';
import type { NoticeRow } from '../../tables/notices.ts';
import type { Notice } from './contract.ts';

interface InboxRow extends NoticeRow, Pick<CardRow, 'language'> {
  sequence: number;
  lastReadSequence: number | null;
}

function toNotice(row: InboxRow): Notice {
  return {
    id: row.id,
    ...row.texts[row.language],
    isRead: row.sequence <= (row.lastReadSequence ?? 0),
    createdAt: row.createdAt.toISOString(),
    transactionId: row.transactionId ?? undefined,
    link: row.link ?? undefined,
  };
}

export function listNotices(
  database: Database,
  cardId: string,
  cursor: string | undefined,
): Promise<List<Notice>> {
  const query = database('notices')
    .select('notices.*', 'language', 'lastReadSequence')
    .join('cards', 'cards.id', 'notices.cardId')
    .leftJoin('inboxes', 'inboxes.cardId', 'notices.cardId')
    .where('notices.cardId', cardId)
    .orderBy('sequence', 'desc');
  if (cursor) query.where('sequence', '<', cursor);
  return readCursorPage(query, { toItem: toNotice, toCursor: toSequenceCursor });
}

/** A notice that arrived after `noticeId` stays unread, and a read one never becomes unread. */
export async function markNoticesRead(
  database: Database,
  cardId: string,
  noticeId: string,
): Promise<void> {
  const rows = await queryRows(
    database,
    `insert into inboxes (card_id, last_read_sequence)
     select card_id, sequence from notices where id = ? and card_id = ?
     on conflict (card_id) do update
       set last_read_sequence = greatest(inboxes.last_read_sequence, excluded.last_read_sequence)
     returning card_id`,
    [noticeId, cardId],
  );
  if (rows.length === 0) throw new RefusalError({ code: 'not_found' });
}
