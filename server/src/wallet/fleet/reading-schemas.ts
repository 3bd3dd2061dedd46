import { MAX_ODOMETER_KM, type VehicleReading } from '@fuel-card/domain/consumption';
import Joi from 'joi';
import { uuidSchema } from '../../http/schemas.ts';

export const readingSchemas: Record<keyof VehicleReading, Joi.Schema> = {
  vehicleId: uuidSchema.required(),
  odometerKm: Joi.number().integer().min(0).max(MAX_ODOMETER_KM).required(),
  isTankFull: Joi.boolean().required(),
};
