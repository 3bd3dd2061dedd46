import { parsePhone } from '@fuel-card/domain/phone';
import type { Services } from '../../../services.ts';
import type { HolderMatch } from '../contract.ts';

const MAX_MATCHES = 25;

/** `text` is a whole phone number, or words of the name, the company and the city in any order. */
export async function searchHolders(
  text: string,
  { database, config }: Services,
): Promise<{ items: HolderMatch[]; hasMore: boolean }> {
  // Limited before the join and the sort, which would be slow for a common name.
  // A deleted account has an empty name.
  const users = database('users')
    .whereNot({ fullName: '' })
    .limit(MAX_MATCHES + 1);
  const phone = parsePhone(text, config.network);
  if (phone.isValid) {
    users.where({ phone: phone.value });
  } else {
    for (const word of text.split(/[ ,-]/)) {
      users.whereRaw('strpos(search_text, fold_search_text(?)) > 0', [word]);
    }
  }
  const phoneSuffix = database.raw('right(phone, 4) as phone_suffix');
  const matches = await database
    .from(users.as('users'))
    .join('cards', 'cards.userId', 'users.id')
    .orderBy(['fullName', 'cards.id'])
    .select<HolderMatch[]>(
      'cards.id',
      'fullName',
      'companyName',
      'city',
      'cards.status',
      phoneSuffix,
    );
  return { items: matches.slice(0, MAX_MATCHES), hasMore: matches.length > MAX_MATCHES };
}
