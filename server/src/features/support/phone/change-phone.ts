import type { Holder } from '../../../access/holder-access.ts';
import { revokeSessions } from '../../../access/holder-sessions.ts';
import { consumeSmsCode } from '../../../access/sms-codes.ts';
import { checkPin, createPinAttempt } from '../../../card/pin.ts';
import type { EmptyResponse } from '../../../http/endpoint.ts';
import { appendWrites, defineOperation } from '../../../operations/operation.ts';
import { lockRow } from '../../../operations/row-requests.ts';
import { writeWithQuery } from '../../../platform/database/row-writes.ts';
import type { Services } from '../../../services.ts';
import { cardsTable } from '../../../tables/cards.ts';
import { usersTable } from '../../../tables/users.ts';
import { assignPhone } from './assign-phone.ts';

/** Safe to repeat after a lost reply. It signs the other devices out. */
export async function changePhone(
  { phone, code, pin }: { phone: string; code: string; pin: string },
  caller: Holder,
  services: Services,
): Promise<EmptyResponse> {
  const { loader, runner, config } = services;
  const { cardId, session } = caller;
  const pinAttempt = createPinAttempt(pin, caller, config);
  // Checked first, so that a mistyped PIN does not use up the SMS code.
  await runner.run(
    defineOperation({
      name: 'check-pin',
      rows: { card: lockRow(cardsTable, cardId) },
      decide: ({ card }, now) => checkPin(card, pinAttempt, now),
    }),
  );
  const card = await loader.getRow(cardsTable.byId, cardId);
  const user = await loader.getRow(usersTable.byId, card.userId);
  if (user.phone === phone) return {};

  await consumeSmsCode(phone, code, services);
  return runner.run(
    assignPhone(card, {
      phone,
      authorize(lockedCard, _, now) {
        const pinCheck = checkPin(lockedCard, pinAttempt, now);
        if (pinCheck.outcome === 'refused') return pinCheck;
        return appendWrites(pinCheck, [
          writeWithQuery((database) =>
            revokeSessions(database, cardId, now).whereNot({ id: session.id }),
          ),
        ]);
      },
    }),
  );
}
