import type { CompanyVehicle, CompanyVehicleFields } from '@fuel-card/domain/company-vehicle';
import type { Consumption, VehicleReading } from '@fuel-card/domain/consumption';
import type { DriverRuleName, DriverRules, PeriodAmounts } from '@fuel-card/domain/driver-rules';
import type { FuelType } from '@fuel-card/domain/fuel';
import type { StatementFormat } from '@fuel-card/domain/history';
import type { Month } from '@fuel-card/domain/month';
import type { RefuelWarning } from '@fuel-card/domain/refuel-warnings';
import type { EmptyResponse, FileResponse, IdParams, List } from '../../http/endpoint.ts';

/** `expired` is an invitation that was not accepted in time. */
export type DriverStatus = 'invited' | 'expired' | 'active' | 'frozen' | 'removed';

/** The owner's view of a driver. It holds only what the owner typed, and the company's own sales. */
export interface Driver {
  id: string;
  name: string;
  phone?: string;
  status: DriverStatus;
  rules: DriverRules;
  /** Paid or held in the current day, week and month. */
  usedUv: PeriodAmounts;
}

export interface InvitationInput {
  name: string;
  phone: string;
  rules: DriverRules;
}

export interface DriversApi {
  /** The answer is the same whether or not the number has an account. */
  'POST /fleet/drivers': { body: InvitationInput & { pin: string }; response: Driver };
  'GET /fleet/drivers/:id': { params: IdParams; response: Driver };
  'PUT /fleet/drivers/:id/rules': {
    params: IdParams;
    body: { rules: DriverRules; pin: string };
    response: Driver;
  };
  /** Freezing and removing take no PIN, so that they work during the owner's lockout. */
  'POST /fleet/drivers/:id/freeze': { params: IdParams; response: Driver };
  'POST /fleet/drivers/:id/unfreeze': { params: IdParams; body: { pin: string }; response: Driver };
  'DELETE /fleet/drivers/:id': { params: IdParams; response: Driver };
}

export type ExceptionStatus = 'offered' | 'requested' | 'allowed' | 'denied' | 'used' | 'expired';

export interface DriverException {
  id: string;
  driverId: string;
  status: ExceptionStatus;
  brokenRules: DriverRuleName[];
  amountUv: number;
  stationName: string;
  fuelType: FuelType;
  createdAt: string;
  expiresInSeconds: number;
}

export interface OwnerException extends DriverException {
  driverName: string;
}

/** A refusal by a rule is `limit_reached`, with the rule as its reason and `figures.exceptionId`. */
export interface ExceptionsApi {
  'POST /driver-exceptions/:id/request': { params: IdParams; response: DriverException };
  /** Waits while the status is `requested`. */
  'GET /driver-exceptions/:id': {
    params: IdParams;
    query: { wait?: number };
    response: DriverException;
  };
  'GET /fleet/exceptions/:id': { params: IdParams; response: OwnerException };
  'POST /fleet/exceptions/:id/allow': {
    params: IdParams;
    body: { pin: string };
    response: OwnerException;
  };
  /** Also withdraws an allowed exception that is not yet used. */
  'POST /fleet/exceptions/:id/deny': { params: IdParams; response: OwnerException };
}

/** The driver's view of a company card, or of an invitation. Its id is the driver's. */
export interface DriverCard extends Pick<Driver, 'id' | 'rules' | 'usedUv'> {
  companyName: string;
  /** `frozen` covers a freeze of the driver and one of the owner's card. */
  status: 'invited' | 'active' | 'frozen';
  /** The owner's, in which the rules apply. */
  timeZone: string;
  /** The latest one that is requested or allowed. */
  exception?: DriverException;
}

export interface VehicleChoice {
  id: string;
  /** A company vehicle's plate, or a saved vehicle's name. */
  label: string;
  fuelType: FuelType;
}

export interface DriverCardsApi {
  'GET /driver-cards': { response: List<DriverCard> };
  'POST /driver-cards/:id/accept': { params: IdParams; response: EmptyResponse };
  /** Declines an invitation, or gives the card back. */
  'DELETE /driver-cards/:id': { params: IdParams; response: EmptyResponse };
  'GET /driver-cards/:id/vehicles': {
    params: IdParams;
    response: List<VehicleChoice> & { lastVehicleId?: string };
  };
}

/** A fuel sale with its driver and vehicle. Its id is the transaction's, and its figures are net. */
export interface Refuel {
  id: string;
  receiptNumber: string;
  stationName: string;
  fuelType: FuelType;
  litres: string;
  amountUv: number;
  createdAt: string;
  vehicleLabel?: string;
  reading?: VehicleReading;
  /** The odometer as first typed, if it was corrected. */
  originalOdometerKm?: number;
  /** Never sent to the driver. */
  driverName?: string;
  /** Empty for the driver. */
  warnings: RefuelWarning[];
}

export interface RefuelDetail extends Refuel {
  /** The vehicles that the caller may name in a reading. Absent once a driver can no longer correct. */
  vehicleChoices?: VehicleChoice[];
}

export interface VehicleDetail extends VehicleChoice {
  isCompany: boolean;
  /** Always present for a company's vehicle. */
  tankLitres?: string;
  isRemoved: boolean;
  /** Absent until the log has two full tanks. */
  consumption?: Consumption;
  /** From full to full, oldest first, under the id of the refuel that ends each. */
  intervals: (Consumption & { refuelId: string })[];
}

interface RefuelPage {
  params: IdParams;
  query: { cursor?: string };
  response: List<Refuel>;
}

export interface RefuelsApi {
  /** For any paid fuel transaction of the caller's card, and for the caller's own sales as a driver. */
  'GET /refuels/:id': { params: IdParams; response: RefuelDetail };
  /** Sets or corrects the reading. */
  'PUT /refuels/:id': { params: IdParams; body: VehicleReading; response: RefuelDetail };
  'GET /driver-cards/:id/refuels': RefuelPage;
  'GET /fleet/drivers/:id/refuels': RefuelPage;
  'GET /vehicles/:id/refuels': RefuelPage;
  'GET /fleet/warnings': { query: { month: Month; cursor?: string }; response: List<Refuel> };
}

export interface VehiclesApi {
  /** A company's vehicle, or one saved in the simulator. */
  'GET /vehicles/:id': { params: IdParams; response: VehicleDetail };
  /** Creates or replaces. The client chooses the id, so a repeated request saves one vehicle. */
  'PUT /fleet/vehicles/:id': {
    params: IdParams;
    body: CompanyVehicleFields;
    response: CompanyVehicle;
  };
  /** Its sales stay in the statements. */
  'DELETE /fleet/vehicles/:id': { params: IdParams; response: EmptyResponse };
}

export interface Spend {
  saleCount: number;
  litres: string;
  amountUv: number;
}

export interface FleetOverview {
  month: Month;
  /** The 12 months that end with `month`, oldest first. */
  months: (Spend & { month: Month })[];
  /** Highest spend first. A removed driver or vehicle is listed only if it has sales in `month`. */
  drivers: (Spend & Pick<Driver, 'id' | 'name' | 'status'>)[];
  vehicles: (Spend & { id: string; plate: string; isRemoved: boolean })[];
  /** The sales of `month` that have a warning. */
  warningCount: number;
  /** Those that await the owner's answer. */
  exceptions: OwnerException[];
}

export interface ReportsApi {
  /** `month` defaults to the current one. */
  'GET /fleet/overview': { query: { month?: Month }; response: FleetOverview };
  /** Too long a month is `limit_reached` with the reason `statement_lines`. */
  'GET /fleet/statement': {
    query: { month: Month; format: StatementFormat };
    response: FileResponse;
  };
}

export interface FleetApi
  extends DriversApi, DriverCardsApi, ExceptionsApi, RefuelsApi, VehiclesApi, ReportsApi {}
