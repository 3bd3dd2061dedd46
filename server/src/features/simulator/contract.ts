import type { FuelType } from '@fuel-card/domain/fuel';
import type { EmptyResponse, IdParams, List } from '../../http/endpoint.ts';

export interface VehicleFields {
  label: string;
  /** An exact decimal. */
  lPer100km: string;
  fuelType: FuelType;
  /** An exact decimal. A sale of more litres then raises a warning. */
  tankLitres?: string;
}

export interface Vehicle extends VehicleFields {
  id: string;
  /** From the holder's own odometer readings, once they span two full tanks. */
  measuredLPer100km?: string;
}

export interface SimulatorApi {
  'GET /vehicles': { response: List<Vehicle> };
  /** Creates or replaces. The client chooses the id, so a repeated request saves one vehicle. */
  'PUT /vehicles/:id': { params: IdParams; body: VehicleFields; response: Vehicle };
  'DELETE /vehicles/:id': { params: IdParams; response: EmptyResponse };
}
