import type { Refusal } from '@fuel-card/domain/refusal';
import { RECOVERY_CODE_LENGTH } from '@fuel-card/domain/support';
import { checkPin, type PinAttempt } from '../../card/pin.ts';
import { extendOperation } from '../../operations/extend-operation.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
  type Write,
} from '../../operations/operation.ts';
import { lockRow, readWithQuery } from '../../operations/row-requests.ts';
import type { Config } from '../../platform/config.ts';
import { writeWithQuery } from '../../platform/database/row-writes.ts';
import { areDigestsEqual, computeHmac, createRandomDigits } from '../../platform/secrets.ts';
import { cardsTable } from '../../tables/cards.ts';
import { sendSupportNotice } from './notices.ts';

export const WRONG_RECOVERY_CODE: Refusal = { code: 'code_invalid', reason: 'recovery_code' };

interface CardCode {
  cardId: string;
  recoveryCode: string;
}

function hashRecoveryCode({ cardId, recoveryCode }: CardCode, config: Config): string {
  return computeHmac(config.pinPepper, 'recovery-code', cardId, recoveryCode);
}

/** Its result holds the code, so it runs without an idempotency key, which would store it. */
export function issueRecoveryCode(
  cardId: string,
  pinAttempt: PinAttempt,
  config: Config,
): Operation<{ recoveryCode: string }> {
  return defineOperation({
    name: 'issue-recovery-code',
    rows: { card: lockRow(cardsTable, cardId) },
    decide({ card }, now) {
      const pinCheck = checkPin(card, pinAttempt, now);
      if (pinCheck.outcome === 'refused') return pinCheck;
      // Digit by digit, because the range of `randomInt` ends at 2^48.
      const recoveryCode = Array.from({ length: RECOVERY_CODE_LENGTH }, () =>
        createRandomDigits(1),
      ).join('');
      const codeHash = hashRecoveryCode({ cardId, recoveryCode }, config);
      return acceptOperation({ recoveryCode }, [
        ...pinCheck.writes,
        writeWithQuery((database) =>
          database('recoveryCodes')
            .insert({ id: cardId, codeHash, createdAt: now })
            .onConflict('id')
            .merge(),
        ),
        sendSupportNotice(cardId, 'recoveryCodeCreated', now),
      ]);
    },
  });
}

/**
 * Guards `operation`, which locks the card. Wrong codes lead to no lockout: the request limits put
 * 16 digits beyond guessing, and a lockout would let a thief prevent a freeze.
 */
export function requireRecoveryCode<Result>(
  operation: Operation<Result>,
  cardCode: CardCode,
  config: Config,
): Operation<Result> {
  const typedHash = hashRecoveryCode(cardCode, config);
  return extendOperation(operation, {
    rows: {
      storedCode: readWithQuery((database) =>
        database('recoveryCodes')
          .where({ id: cardCode.cardId })
          .first<{ codeHash: string } | undefined>('codeHash'),
      ),
    },
    decide: ({ storedCode }, decideOperation) =>
      storedCode && areDigestsEqual(storedCode.codeHash, typedHash)
        ? decideOperation()
        : refuseOperation(WRONG_RECOVERY_CODE),
  });
}

export function deleteRecoveryCode(cardId: string): Write {
  return writeWithQuery((database) => database('recoveryCodes').where({ id: cardId }).delete());
}
