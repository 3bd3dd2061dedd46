import { randomUUIDv7 } from 'node:crypto';
import { acceptOperation, defineOperation, type Operation } from '../../operations/operation.ts';
import { lockRow, readWithQuery } from '../../operations/row-requests.ts';
import { insertRow, updateRow } from '../../platform/database/row-writes.ts';
import { shiftsTable, type ShiftRow } from '../../tables/shifts.ts';
import { terminalsTable } from '../../tables/terminals.ts';

export function openShift(terminalId: string, attendantId: string): Operation<undefined> {
  return defineOperation({
    name: 'open-shift',
    rows: {
      terminal: lockRow(terminalsTable, terminalId),
      lastShift: readWithQuery<ShiftRow | undefined>((database) =>
        database<ShiftRow>('shifts').where({ terminalId }).orderBy('number', 'desc').first(),
      ),
    },
    decide({ terminal, lastShift }, now) {
      if (terminal.shiftId) return acceptOperation(undefined);
      const shift: ShiftRow = {
        id: randomUUIDv7(),
        stationId: terminal.stationId,
        terminalId,
        number: (lastShift?.number ?? 0) + 1,
        openedBy: attendantId,
        openedAt: now,
        closedBy: null,
        closedAt: null,
      };
      return acceptOperation(undefined, [
        insertRow(shiftsTable, shift),
        updateRow(terminalsTable, terminalId, { shiftId: shift.id }),
      ]);
    },
  });
}
