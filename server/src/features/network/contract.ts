import type { FuelType } from '@fuel-card/domain/fuel';
import type { OpeningWeek } from '@fuel-card/domain/opening-hours';
import type { PointsRule } from '@fuel-card/domain/points';
import type { OrderLine, OrderStatus } from '@fuel-card/domain/shop';
import type { ImportPreview, ImportRequest } from '../../documents/import/contract.ts';
import type { EmptyResponse, IdParams } from '../../http/endpoint.ts';
import type { Page, PageQuery } from '../../http/page.ts';
import type { ApprovalApi } from '../../wallet/approvals/contract.ts';

export type PriceField = `${FuelType}PriceUv`;

/** A null price means that the station does not sell that fuel. */
export interface StationFields extends Record<PriceField, number | null> {
  name: string;
  code: string | null;
  city: string;
  lat: number;
  lng: number;
  /** In OpenStreetMap's syntax or as staff type them. Empty if unknown. */
  openingHours: string;
  active: boolean;
}

export interface StationRecord extends StationFields {
  id: string;
}

export interface Station extends StationRecord {
  openingWeek: OpeningWeek | null;
}

export interface PriceChange {
  fuelType: FuelType;
  priceUv: number;
  /** Absent for every station. */
  stationIds?: string[];
  /** Whether a station that does not sell the fuel starts selling it. */
  addsMissingFuel?: boolean;
}

export type StationImportField = Exclude<keyof StationFields, 'active'>;

export type ImportOutcome = 'created' | 'updated' | 'unchanged';

export type ImportCounts = Record<ImportOutcome, number>;

export interface StationImportPreview extends ImportPreview<StationImportField> {
  counts: ImportCounts;
  /** The first valid rows as they would be stored, updates first. */
  sampleRows: (StationFields & { rowNumber: number; outcome: ImportOutcome })[];
}

export interface Terminal {
  id: string;
  stationId: string;
  stationName: string;
  name: string;
  createdAt: string;
  revokedAt: string | null;
}

export interface PairingCode {
  code: string;
  expiresAt: string;
}

export interface Attendant {
  id: string;
  stationId: string;
  name: string;
  role: 'attendant' | 'supervisor';
  hasTemporaryPin: boolean;
}

export interface IssuedPin {
  id: string;
  temporaryPin: string;
}

export interface ShopItemFields {
  name: string;
  priceUv: number;
  imageUrl: string | null;
  active: boolean;
}

export interface ShopItem extends ShopItemFields {
  id: string;
  stock: number;
}

export interface Order {
  id: string;
  receiptNumber: string;
  items: OrderLine[];
  totalUv: number;
  stationName: string;
  status: OrderStatus;
  createdAt: string;
}

export interface OrderQuery extends PageQuery {
  status?: OrderStatus;
}

export interface OperatorFields {
  name: string;
  /** The gateway's identifier of the operator. */
  code: string | null;
  logoUrl: string | null;
  ratePercent: string;
  minAmount: number;
  maxAmount: number;
  active: boolean;
}

export interface Operator extends OperatorFields {
  id: string;
}

/** Null means no ceiling. */
export interface Ceilings {
  maxBalanceUv: number | null;
  maxMonthlyTopUpUv: number | null;
  maxDailyTransferUv: number | null;
}

type StationQuery = PageQuery & { stationId?: string };

interface NewRecordId {
  /** A random UUID from the caller, which makes the creation safe to repeat. */
  id?: string;
}

export interface StationAdminApi {
  'GET /staff/stations': { query: PageQuery & { active?: boolean }; response: Page<Station> };
  'GET /staff/stations/:id': { params: IdParams; response: Station };
  'POST /staff/stations': { body: StationFields & NewRecordId; response: Station };
  'PATCH /staff/stations/:id': {
    params: IdParams;
    body: Partial<StationFields>;
    response: Station;
  };
  'POST /staff/price-changes': { body: PriceChange; response: { changedCount: number } };
  'POST /staff/station-imports/preview': {
    body: ImportRequest<StationImportField>;
    response: StationImportPreview;
  };
  'POST /staff/station-imports': {
    body: ImportRequest<StationImportField>;
    response: ImportCounts;
  };
}

export interface ForecourtAdminApi {
  'GET /staff/terminals': { query: StationQuery; response: Page<Terminal> };
  'POST /staff/terminals/:id/revoke': { params: IdParams; response: EmptyResponse };
  'POST /staff/stations/:id/pairing-codes': {
    params: IdParams;
    body: { terminalName: string };
    response: PairingCode;
  };
  'GET /staff/attendants': { query: StationQuery; response: Page<Attendant> };
  'POST /staff/stations/:id/supervisors': {
    params: IdParams;
    body: { name: string };
    response: IssuedPin;
  };
  'POST /staff/attendants/:id/reset-pin': { params: IdParams; response: IssuedPin };
  'DELETE /staff/attendants/:id': { params: IdParams; response: EmptyResponse };
}

export interface ShopAdminApi extends ApprovalApi<'order-cancellation'> {
  'GET /staff/shop-items': { query: PageQuery; response: Page<ShopItem> };
  'GET /staff/shop-items/:id': { params: IdParams; response: ShopItem };
  'POST /staff/shop-items': { body: Omit<ShopItem, 'id'> & NewRecordId; response: ShopItem };
  'PATCH /staff/shop-items/:id': {
    params: IdParams;
    body: Partial<ShopItemFields>;
    response: ShopItem;
  };
  /** Stock changes only by a difference, which cannot overwrite a concurrent sale. */
  'POST /staff/shop-items/:id/stock-changes': {
    idempotent: true;
    params: IdParams;
    body: { quantityChange: number };
    response: { stock: number };
  };
  'GET /staff/orders': { query: OrderQuery; response: Page<Order> };
  'POST /staff/orders/:id/ready': { params: IdParams; response: EmptyResponse };
}

export interface RateAdminApi {
  'GET /staff/operators': { query: PageQuery; response: Page<Operator> };
  'GET /staff/operators/:id': { params: IdParams; response: Operator };
  'POST /staff/operators': { body: OperatorFields & NewRecordId; response: Operator };
  'PATCH /staff/operators/:id': {
    params: IdParams;
    body: Partial<OperatorFields>;
    response: Operator;
  };
  'GET /staff/points-rule': { response: PointsRule };
  'PUT /staff/points-rule': { body: PointsRule; response: PointsRule };
  'GET /staff/ceilings': { response: Ceilings };
  'PUT /staff/ceilings': { body: Ceilings; response: Ceilings };
}

export interface PictureApi {
  'POST /staff/pictures': { body: { base64: string }; response: { url: string } };
  /** Answers with the file itself. */
  'GET /pictures/:id': { params: IdParams; response: object };
}

export type NetworkApi = StationAdminApi &
  ForecourtAdminApi &
  ShopAdminApi &
  RateAdminApi &
  PictureApi;
