import type { VehicleReading } from '@fuel-card/domain/consumption';
import type { PeriodAmounts } from '@fuel-card/domain/driver-rules';
import type { Refusal } from '@fuel-card/domain/refusal';
import { queryRows, type Database } from '../../platform/database/connection.ts';
import type { CardRow } from '../../tables/cards.ts';
import type { DriverExceptionRow } from '../../tables/driver-exceptions.ts';
import type { DriverRow } from '../../tables/drivers.ts';
import type { PaymentRequestRow } from '../../tables/payment-requests.ts';
import type { VehicleRefuelRow } from '../../tables/refuels.ts';
import type { VehicleRow } from '../../tables/vehicles.ts';
import { readDriverUsage } from './driver-usage.ts';
import { readVehicleLog } from './vehicle-logs.ts';

/** What a driver's sale needs beyond a personal one. The lock on the owner's card covers all of it. */
export interface DriverSale {
  driver: DriverRow;
  /** In the periods of the instant at which the terminal opened the request. */
  usedUv: PeriodAmounts;
  allowedExceptions: DriverExceptionRow[];
  reading: VehicleReading | null;
  vehicle: VehicleRow | undefined;
  vehicleLog: VehicleRefuelRow[];
}

interface DriverRequestRow extends DriverRow {
  reading: VehicleReading | null;
  requestedAt: Date;
  timeZone: string;
}

export function isDriverSale(
  sale: Pick<PaymentRequestRow, 'holderCardId' | 'payingCardId'>,
): boolean {
  return sale.holderCardId !== sale.payingCardId;
}

export async function readDriverSale(database: Database, requestId: string): Promise<DriverSale> {
  const [row] = await queryRows<DriverRequestRow>(
    database,
    `select drivers.*, reading, payment_requests.created_at as requested_at, time_zone
     from payment_requests
       join driver_tokens on driver_tokens.id = token_id
       join drivers on drivers.id = driver_id
       join cards on cards.id = owner_card_id
     where payment_requests.id = ?`,
    [requestId],
  );
  if (!row) throw new Error(`Payment request ${requestId} has two cards and no driver token`);
  const { reading, requestedAt, timeZone, ...driver } = row;
  const vehicle = reading
    ? await database<VehicleRow>('vehicles').where({ id: reading.vehicleId }).first()
    : undefined;
  return {
    driver,
    usedUv: await readDriverUsage(database, driver, { instant: requestedAt, timeZone }),
    allowedExceptions: await database<DriverExceptionRow>('driverExceptions')
      .where({ driverId: driver.id, status: 'allowed' })
      .where('expiresAt', '>', requestedAt)
      .orderBy('amountUv'),
    reading,
    vehicle,
    vehicleLog: vehicle ? await readVehicleLog(database, vehicle.id) : [],
  };
}

/** Why the driver can buy nothing at all. The owner's PIN lockout is not a status, so it is no cause. */
export function findDriverRefusal(driver: DriverRow, ownerCard: CardRow): Refusal | undefined {
  if (driver.status !== 'active') return { code: 'forbidden', reason: `driver_${driver.status}` };
  if (ownerCard.status !== 'active') return { code: 'forbidden', reason: 'company_frozen' };
  return undefined;
}
