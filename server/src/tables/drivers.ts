import type { VehicleReading } from '@fuel-card/domain/consumption';
import type { DriverRules } from '@fuel-card/domain/driver-rules';
import { defineTable } from '../platform/database/table.ts';

/** A holder's right to spend a company's balance. Whatever changes it locks the card `ownerCardId`. */
export interface DriverRow {
  id: string;
  ownerCardId: string;
  /** The driver's own card. Null until the invitation is accepted. */
  holderCardId: string | null;
  /** As the owner typed it. */
  name: string;
  /** The invited number. It does not follow a change of the driver's own number. */
  phone: string | null;
  status: 'invited' | 'active' | 'frozen' | 'removed';
  rules: DriverRules;
  /** Hidden from the owner, who would learn from it that the number has an account. */
  isDeclined: boolean;
  invitedAt: Date;
}

export const driversTable = defineTable<DriverRow>()({
  name: 'drivers',
  columns: {
    id: 'uuid',
    ownerCardId: 'uuid',
    holderCardId: 'uuid',
    name: 'text',
    phone: 'text',
    status: 'text',
    rules: 'jsonb',
    isDeclined: 'boolean',
    invitedAt: 'timestamptz',
  },
  mutableFields: ['holderCardId', 'status', 'rules', 'isDeclined'],
});

export interface DriverTokenRow {
  /** The payment token's id. */
  id: string;
  driverId: string;
  /** Null if the company has no vehicle. */
  reading: VehicleReading | null;
}

export const driverTokensTable = defineTable<DriverTokenRow>()({
  name: 'driver_tokens',
  columns: { id: 'uuid', driverId: 'uuid', reading: 'jsonb' },
  mutableFields: [],
});
