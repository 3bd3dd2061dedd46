import { randomUUID } from 'node:crypto';
import { getMonth } from '@fuel-card/domain/month';
import type { ProfileFields } from '@fuel-card/domain/profile';
import { RefusalError } from '@fuel-card/domain/refusal';
import { createFieldError } from '../../http/validate.ts';
import type { Services } from '../../services.ts';
import type { CardRow } from '../../tables/cards.ts';
import type { SessionRow } from '../../tables/sessions.ts';

/** Creates the account. Until the card has a PIN it can be repeated, as after a lost reply. */
export async function saveProfile(
  session: SessionRow,
  profile: ProfileFields,
  { database, clock }: Services,
): Promise<void> {
  const { fullName, accountType, city, language, timeZone } = profile;
  const companyName = accountType === 'pro' ? profile.companyName : null;
  if (companyName === undefined) throw createFieldError('companyName', 'required');
  const now = clock.now();

  await database.transaction(async (transaction) => {
    const userFields = { fullName, accountType, companyName, city };
    const [user] = (await transaction('users')
      .insert({ id: randomUUID(), phone: session.phone, createdAt: now, ...userFields })
      .onConflict('phone')
      .merge(userFields)
      .returning('id')) as [{ id: string }];
    const cardFields = { language, timeZone, month: getMonth(now, timeZone) };
    const [card] = (await transaction('cards')
      .insert({ id: randomUUID(), userId: user.id, ...cardFields })
      .onConflict('userId')
      .merge(cardFields)
      .returning(['id', 'pinHash'])) as [Pick<CardRow, 'id' | 'pinHash'>];
    // The throw rolls both upserts back: an SMS code alone changes no finished account.
    if (card.pinHash || (session.cardId && session.cardId !== card.id)) {
      throw new RefusalError({ code: 'conflict', reason: 'pin_exists' });
    }
    // Another device may have proved the same new number meanwhile.
    await transaction('sessions')
      .where({ phone: session.phone, cardId: null })
      .update({ cardId: card.id });
  });
}
