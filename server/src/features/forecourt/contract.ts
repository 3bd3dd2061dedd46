import type { FuelPrice, FuelType } from '@fuel-card/domain/fuel';
import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import type { EmptyResponse, IdParams, List } from '../../http/endpoint.ts';

export interface Attendant {
  id: string;
  name: string;
  role: 'attendant' | 'supervisor';
}

/** It is shown once, and serves only to choose a PIN at the next sign-in. */
export interface TemporaryPin {
  /** The attendant's id. */
  id: string;
  temporaryPin: string;
}

/** A terminal can sell once it has an `attendant` and a `shiftId`. */
export interface TerminalState {
  networkName: string;
  timeZone: string;
  terminalName: string;
  stationName: string;
  city: string;
  fuels: (FuelPrice & { isInStock: boolean })[];
  attendant?: Attendant;
  shiftId?: string;
}

export interface SaleCorrection {
  receiptNumber: string;
  supervisorName: string;
  reason: string;
  /** What this correction took off the sale. */
  refundUv: number;
  createdAt: string;
}

export interface SaleSummary extends PaymentRequest {
  attendantName: string;
  terminalName: string;
  shiftNumber: number;
  /** With `netLitres`, what remains after corrections. */
  netAmountUv: number;
  netLitres: string;
  isCorrectable: boolean;
  /** When it was paid or, until then, requested. */
  soldAt: string;
}

export interface Sale extends SaleSummary {
  /** Oldest first. */
  corrections: SaleCorrection[];
}

export interface SalesQuery {
  /** Any part of one. */
  receiptNumber?: string;
  /** Lists only the pending and authorized sales. */
  isInProgress?: boolean;
  cursor?: string;
}

export interface CorrectionInput {
  /** The sale's net amount as displayed. If it has changed: `figures_changed`. */
  fromAmountUv: number;
  /** Lower than `fromAmountUv`. 0 voids the sale. */
  toAmountUv: number;
  reason: string;
  supervisorId: string;
}

export interface Shift {
  id: string;
  number: number;
  terminalName: string;
  openedByName: string;
  openedAt: string;
  closedByName?: string;
  closedAt?: string;
}

/** Net of corrections. A voided sale is not counted. */
export interface SalesTotal {
  saleCount: number;
  litres: string;
  amountUv: number;
}

export interface ShiftReport extends Shift {
  /** Its `amountUv` is what the shift added to the station's account. */
  total: SalesTotal;
  byFuel: (SalesTotal & { fuelType: FuelType })[];
  byAttendant: (SalesTotal & { attendantName: string })[];
  correctionCount: number;
  correctedUv: number;
  /** Late charges that staff have yet to settle. They are not in the totals. */
  inReviewUv: number;
}

export interface TerminalStateApi {
  'POST /terminal/pair': { body: { code: string }; response: { credential: string } };
  'GET /terminal/station': { response: TerminalState };
  'PUT /terminal/stock': {
    body: { fuelType: FuelType; isInStock: boolean };
    response: TerminalState;
  };
}

export interface AttendantsApi {
  /** With `newPin`, also changes the PIN. A temporary PIN without it is `pin_required`. */
  'POST /terminal/sign-in': {
    body: { attendantId: string; pin: string; newPin?: string };
    response: TerminalState;
  };
  'POST /terminal/sign-out': { response: TerminalState };
  'GET /terminal/attendants': { response: List<Attendant> };
  'POST /terminal/attendants': { body: { name: string }; response: TemporaryPin };
  'POST /terminal/attendants/:id/reset-pin': { params: IdParams; response: TemporaryPin };
  'DELETE /terminal/attendants/:id': { params: IdParams; response: EmptyResponse };
}

export interface ShiftsApi {
  /** Does nothing if the terminal's shift is already open. */
  'POST /terminal/shifts': { response: TerminalState };
  'GET /terminal/shifts': { response: List<Shift> };
  'GET /terminal/shifts/:id': { params: IdParams; response: ShiftReport };
  /** Refused with `conflict` while one of its sales is pending or authorized. */
  'POST /terminal/shifts/:id/close': { params: IdParams; response: ShiftReport };
}

export interface SalesApi {
  'GET /terminal/sales': {
    query: SalesQuery;
    response: List<SaleSummary>;
  };
  'GET /terminal/sales/:id': { params: IdParams; response: Sale };
  'POST /terminal/sales/:id/corrections': {
    idempotent: true;
    params: IdParams;
    body: CorrectionInput & { pin: string };
    response: SaleCorrection;
  };
}

export type ForecourtApi = TerminalStateApi & AttendantsApi & ShiftsApi & SalesApi;
