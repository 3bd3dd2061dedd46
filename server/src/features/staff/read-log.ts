import type { Page } from '../../http/page.ts';
import { readPage } from '../../http/read-page.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { StaffLogEntry, StaffLogQuery } from './contract.ts';

export function readLog(
  database: Database,
  { staffId, action, cardId, ...pageQuery }: StaffLogQuery,
): Promise<Page<StaffLogEntry>> {
  const entries = database('staffLog as entry')
    .leftJoin('staffMembers as member', 'member.id', 'entry.staffId')
    .leftJoin('cards', 'cards.id', 'entry.cardId')
    .leftJoin('users', 'users.id', 'cards.userId')
    .select('entry.*', 'member.fullName as staffName', 'users.fullName as holderName');
  return readPage<StaffLogEntry>(database, entries, pageQuery, {
    searchFields: ['subjectName', 'holderName'],
    filters: { staffId, action, cardId },
  });
}
