import { getInvitationCutoff } from '@fuel-card/domain/driver-rules';
import type { DriverRow } from '../../tables/drivers.ts';
import type { DriverStatus } from './contract.ts';

export function getDriverStatus(
  { status, invitedAt }: Pick<DriverRow, 'status' | 'invitedAt'>,
  now: Date,
): DriverStatus {
  return status === 'invited' && invitedAt <= getInvitationCutoff(now) ? 'expired' : status;
}

/** Whether the holder of `phone` can answer the invitation. */
export function isInvitationFor(driver: DriverRow, phone: string | null, now: Date): boolean {
  return (
    phone !== null &&
    driver.phone === phone &&
    !driver.isDeclined &&
    getDriverStatus(driver, now) === 'invited'
  );
}
