import type { Refusal } from '@fuel-card/domain/refusal';
import { addSeconds, countSecondsUntil, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { updateRow, type RowWrite } from '../platform/database/row-writes.ts';
import { terminalsTable, type TerminalRow } from '../tables/terminals.ts';

const MAX_WRONG_CODE_COUNT = 10;
const WINDOW_SECONDS = 5 * MINUTE_SECONDS;

function countWindowSecondsLeft({ wrongCodesResetAt }: TerminalRow, now: Date): number {
  return wrongCodesResetAt ? countSecondsUntil(wrongCodesResetAt, now) : 0;
}

/** Call it before looking at a guessable code, so that right and wrong ones get the same answer. */
export function findWrongCodeRefusal(terminal: TerminalRow, now: Date): Refusal | undefined {
  const retryAfterSeconds = countWindowSecondsLeft(terminal, now);
  if (retryAfterSeconds === 0 || terminal.wrongCodeCount < MAX_WRONG_CODE_COUNT) return undefined;
  return { code: 'rate_limited', reason: 'too_many_wrong_codes', retryAfterSeconds };
}

/** `terminal` is locked. */
export function countWrongCode(terminal: TerminalRow, now: Date): RowWrite {
  const changes =
    countWindowSecondsLeft(terminal, now) > 0
      ? { wrongCodeCount: terminal.wrongCodeCount + 1 }
      : { wrongCodeCount: 1, wrongCodesResetAt: addSeconds(now, WINDOW_SECONDS) };
  return updateRow(terminalsTable, terminal.id, changes);
}
