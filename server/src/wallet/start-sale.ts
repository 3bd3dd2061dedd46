import { randomUUIDv7 } from 'node:crypto';
import type { FuelType } from '@fuel-card/domain/fuel';
import { acceptOperation, refuseOperation, type Decision } from '../operations/operation.ts';
import type { PaymentRequestRow } from '../tables/payment-requests.ts';
import type { StationRow } from '../tables/stations.ts';
import type { TerminalRow } from '../tables/terminals.ts';

/** The station's half of a new sale. The token or the pass supplies the rest. */
export type StartedSale = Omit<
  PaymentRequestRow,
  'kind' | 'status' | 'tokenId' | 'holderCardId' | 'payingCardId' | 'expiresAt'
>;

/** Checks that the terminal can sell `fuelType`, and records the attendant, shift and unit price. */
export function startSale(
  { terminal, station }: { terminal: TerminalRow; station: StationRow },
  fuelType: FuelType,
  now: Date,
): Decision<StartedSale> {
  const { attendantId, shiftId } = terminal;
  if (!station.active) return refuseOperation({ code: 'forbidden', reason: 'station_inactive' });
  if (!attendantId) return refuseOperation({ code: 'forbidden', reason: 'not_signed_in' });
  if (!shiftId) return refuseOperation({ code: 'forbidden', reason: 'no_open_shift' });
  const fuel = station.fuels.find((price) => price.fuelType === fuelType);
  if (!fuel) return refuseOperation({ code: 'invalid_request', fields: { fuelType: 'not_sold' } });
  if (station.outOfStockFuels.includes(fuelType)) return refuseOperation({ code: 'out_of_stock' });

  return acceptOperation({
    id: randomUUIDv7(),
    terminalId: terminal.id,
    stationId: station.id,
    stationName: station.name,
    shiftId,
    attendantId,
    fuelType,
    unitPriceUv: fuel.priceUv,
    litres: '0',
    amountUv: 0,
    holdId: null,
    ceilingUv: null,
    transactionId: null,
    createdAt: now,
  });
}
