import type { DriverRuleName } from '@fuel-card/domain/driver-rules';
import type { FuelType } from '@fuel-card/domain/fuel';
import { defineTable } from '../platform/database/table.ts';

/** A sale that a driver's rules refused. Whatever changes it locks the owner's card. */
export interface DriverExceptionRow {
  id: string;
  driverId: string;
  /** It is `offered` until the driver asks. */
  status: 'offered' | 'requested' | 'allowed' | 'denied' | 'used';
  brokenRules: DriverRuleName[];
  amountUv: number;
  stationId: string;
  stationName: string;
  fuelType: FuelType;
  usedByRequestId: string | null;
  createdAt: Date;
  /** The deadline of an `offered`, `requested` or `allowed` exception. */
  expiresAt: Date;
}

export const driverExceptionsTable = defineTable<DriverExceptionRow>()({
  name: 'driver_exceptions',
  columns: {
    id: 'uuid',
    driverId: 'uuid',
    status: 'text',
    brokenRules: 'jsonb',
    amountUv: 'bigint',
    stationId: 'uuid',
    stationName: 'text',
    fuelType: 'text',
    usedByRequestId: 'uuid',
    createdAt: 'timestamptz',
    expiresAt: 'timestamptz',
  },
  mutableFields: ['status', 'expiresAt'],
});
