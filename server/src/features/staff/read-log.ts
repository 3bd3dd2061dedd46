import type { Page } from '../../http/page.ts';
import { readPage } from '../../http/read-page.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { StaffLogEntry, StaffLogQuery } from './contract.ts';

// Holders are matched once each, not once for each entry. `search_text` starts with the folded name.
const WORD_MATCH_SQL = `entry.sequence in (
  select sequence from staff_log where strpos(fold_search_text(subject_name), fold_search_text(:word)) > 0
  union
  select sequence from users join cards on user_id = users.id join staff_log on card_id = cards.id
  where strpos(left(search_text, length(full_name)), fold_search_text(:word)) > 0
)`;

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
