import type { DriverRules } from '@fuel-card/domain/driver-rules';
import { checkPin, type PinAttempt } from '../../../card/pin.ts';
import {
  acceptOperation,
  appendWrites,
  defineOperation,
  refuseOperation,
  type Decision,
  type Operation,
} from '../../../operations/operation.ts';
import { lockRow } from '../../../operations/row-requests.ts';
import { updateRow } from '../../../platform/database/row-writes.ts';
import { cardsTable } from '../../../tables/cards.ts';
import { driversTable, type DriverRow } from '../../../tables/drivers.ts';
import { DRIVER_TEXTS } from '../notice-texts.ts';
import { notifyDriver } from '../notify-driver.ts';

export interface DriverChange {
  /** In any other status, the change is a `conflict`. */
  allowedStatuses: DriverRow['status'][];
  fields: Partial<Pick<DriverRow, 'status' | 'rules'>>;
  noticeName: keyof typeof DRIVER_TEXTS;
}

export const FREEZE: DriverChange = {
  allowedStatuses: ['active'],
  fields: { status: 'frozen' },
  noticeName: 'frozen',
};

export const UNFREEZE: DriverChange = {
  allowedStatuses: ['frozen'],
  fields: { status: 'active' },
  noticeName: 'unfrozen',
};

export const REMOVAL: DriverChange = {
  allowedStatuses: ['invited', 'active', 'frozen'],
  fields: { status: 'removed' },
  noticeName: 'removed',
};

export function createRulesChange(rules: DriverRules): DriverChange {
  return {
    allowedStatuses: ['invited', 'active', 'frozen'],
    fields: { rules },
    noticeName: 'rulesChanged',
  };
}

function applyChange(driver: DriverRow, change: DriverChange, now: Date): Decision<DriverRow> {
  const { allowedStatuses, fields, noticeName } = change;
  // A request that is repeated after a lost reply succeeds again.
  if (fields.status === driver.status) return acceptOperation(driver);
  if (!allowedStatuses.includes(driver.status)) {
    return refuseOperation({ code: 'conflict', reason: `driver_${driver.status}` });
  }
  return acceptOperation({ ...driver, ...fields }, [
    updateRow(driversTable, driver.id, fields),
    ...notifyDriver(driver, DRIVER_TEXTS[noticeName], now),
  ]);
}

/** Takes the lock that a sale takes, so every sale is decided wholly before or after the change. */
export function changeDriver(
  ids: Pick<DriverRow, 'id' | 'ownerCardId'>,
  change: DriverChange,
  pinAttempt?: PinAttempt,
): Operation<DriverRow> {
  return defineOperation({
    name: 'change-driver',
    rows: { card: lockRow(cardsTable, ids.ownerCardId), driver: lockRow(driversTable, ids.id) },
    decide({ card, driver }, now) {
      if (!pinAttempt) return applyChange(driver, change, now);
      const pinCheck = checkPin(card, pinAttempt, now);
      if (pinCheck.outcome === 'refused') return pinCheck;
      return appendWrites(applyChange(driver, change, now), pinCheck.writes);
    },
  });
}
