import { maskName } from '@fuel-card/domain/transfer';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockOwnedRows, lockRow, readRows } from '../../operations/row-requests.ts';
import type { Config } from '../../platform/config.ts';
import { cardsTable } from '../../tables/cards.ts';
import type { Recipient } from './contract.ts';
import { OWN_NUMBER_REFUSAL, partyByPhone } from './parties.ts';
import { computePhoneDigest, countRecipient, quotasTable } from './recipient-quota.ts';

export function lookUpRecipient(
  cardId: string,
  phone: string,
  config: Config,
): Operation<Recipient> {
  return defineOperation({
    name: 'look-up-recipient',
    rows: {
      card: lockRow(cardsTable, cardId),
      quotas: lockOwnedRows(quotasTable.byId, cardId),
      recipients: readRows(partyByPhone, phone),
    },
    decide({ card, quotas: [quota], recipients: [recipient] }, now) {
      // The account was deleted meanwhile, and a quota row would outlive its erasure.
      if (card.status === 'closed') return refuseOperation({ code: 'unauthenticated' });
      if (recipient?.id === cardId) return refuseOperation(OWN_NUMBER_REFUSAL);
      const quotaCheck = countRecipient(
        cardId,
        quota,
        computePhoneDigest(cardId, phone, config),
        now,
      );
      if (quotaCheck.outcome === 'refused') return quotaCheck;
      if (!recipient) return refuseOperation({ code: 'unknown_recipient' }, quotaCheck.writes);
      return acceptOperation(
        { phone, maskedName: maskName(recipient.fullName) },
        quotaCheck.writes,
      );
    },
  });
}
