import { acceptOperation, defineOperation, type Operation } from '../../operations/operation.ts';
import { updateRow } from '../../platform/database/row-writes.ts';
import type { SmsResult } from '../../ports/sms-sender.ts';
import { passesTable, type PassRow } from '../../tables/passes.ts';
import {
  closePass,
  findActivePass,
  lockPassRows,
  sendPassNotice,
} from '../../wallet/pass-writes.ts';

/** Records the outcome of the SMS that carries the code, once. A refusal cancels the pass. */
export function recordSmsResult(
  ids: Pick<PassRow, 'id' | 'cardId'>,
  smsStatus: SmsResult['status'],
): Operation<undefined> {
  return defineOperation({
    name: 'record-pass-sms-result',
    rows: lockPassRows(ids.cardId),
    decide(rows, now) {
      const pass = findActivePass(rows, ids.id);
      if (pass?.smsStatus !== 'pending') return acceptOperation(undefined);
      const isOpen = pass.status === 'open';
      return acceptOperation(undefined, [
        updateRow(passesTable, pass.id, { smsStatus }),
        ...(isOpen && smsStatus === 'refused' ? closePass(rows, pass, 'smsRefused', now) : []),
        ...(isOpen && smsStatus === 'unknown' ? [sendPassNotice(pass, 'smsUnknown', now)] : []),
      ]);
    },
  });
}
