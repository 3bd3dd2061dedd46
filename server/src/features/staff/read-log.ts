import type { Page } from '../../http/page.ts';
import { readPage } from '../../http/read-page.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { StaffLogEntry, StaffLogQuery } from './contract.ts';

/** `search_text` starts with the holder's folded name, which `searchFields` would fold for every entry. */
const WORD_MATCH_SQL = `strpos(
  concat_ws(' ', fold_search_text(subject_name), left(search_text, length(users.full_name))),
  fold_search_text(:word)
) > 0`;

export function readLog(
  database: Database,
  { staffId, action, cardId, q, ...pageQuery }: StaffLogQuery,
): Promise<Page<StaffLogEntry>> {
  const entries = database('staffLog as entry')
    .leftJoin('staffMembers as member', 'member.id', 'entry.staffId')
    .leftJoin('cards', 'cards.id', 'entry.cardId')
    .leftJoin('users', 'users.id', 'cards.userId')
    .select('entry.*', 'member.fullName as staffName', 'users.fullName as holderName');
  for (const word of q?.split(' ') ?? []) entries.whereRaw(WORD_MATCH_SQL, { word });
  return readPage<StaffLogEntry>(database, entries, pageQuery, {
    filters: { staffId, action, cardId },
  });
}
