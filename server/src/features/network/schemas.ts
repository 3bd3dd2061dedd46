import {
  MAX_FUEL_PRICE_UV,
  MAX_LATITUDE,
  MAX_LONGITUDE,
  POINTS_PER_UV_LIMITS,
  RATE_PERCENT_LIMITS,
  UV_PER_POINT_LIMITS,
} from '@fuel-card/domain/network-limits';
import { mapValues } from 'es-toolkit';
import Joi from 'joi';
import {
  amountSchema,
  createDecimalSchema,
  createTextSchema,
  nameSchema,
} from '../../http/schemas.ts';
import { reportProblem } from '../../http/validate.ts';
import { MAX_CODE_LENGTH, parseHoursForStorage } from './stations.ts';

/** For a creation: a field that accepts null defaults to it, and every other is required. */
export function requireFields<Field extends string>(
  schemas: Record<Field, Joi.Schema>,
): Record<Field, Joi.Schema> {
  return mapValues(schemas, (schema: Joi.Schema) =>
    schema.validate(null).error ? schema.required() : schema.default(null),
  );
}

const codeSchema = createTextSchema(MAX_CODE_LENGTH).allow(null);

const pictureUrlSchema = Joi.string()
  .pattern(/^\/pictures\/[0-9a-f-]{36}$/)
  .allow(null);

const openingHoursSchema = createTextSchema(1_000)
  .allow('')
  .custom((text: string, helpers) => {
    const result = parseHoursForStorage(text);
    return result.isValid ? result.value : reportProblem(helpers, result.problem);
  });

export const fuelPriceSchema = amountSchema.max(MAX_FUEL_PRICE_UV);

export const stationSchemas = {
  name: nameSchema,
  code: codeSchema,
  city: nameSchema,
  lat: Joi.number().min(-MAX_LATITUDE).max(MAX_LATITUDE),
  lng: Joi.number().min(-MAX_LONGITUDE).max(MAX_LONGITUDE),
  openingHours: openingHoursSchema,
  petrolPriceUv: fuelPriceSchema.allow(null),
  dieselPriceUv: fuelPriceSchema.allow(null),
  active: Joi.boolean(),
};

export const shopItemSchemas = {
  name: nameSchema,
  priceUv: amountSchema,
  imageUrl: pictureUrlSchema,
  active: Joi.boolean(),
};

export const operatorSchemas = {
  name: nameSchema,
  code: codeSchema,
  logoUrl: pictureUrlSchema,
  ratePercent: createDecimalSchema(RATE_PERCENT_LIMITS).allow('0'),
  minAmount: amountSchema,
  maxAmount: amountSchema,
  active: Joi.boolean(),
};

export const pointsRuleSchemas = {
  pointsPerUvSpent: createDecimalSchema(POINTS_PER_UV_LIMITS).allow('0').required(),
  uvPerPoint: createDecimalSchema(UV_PER_POINT_LIMITS).required(),
  minConvert: amountSchema.required(),
};

const ceilingSchema = amountSchema.allow(null).required();

export const ceilingSchemas = {
  maxBalanceUv: ceilingSchema,
  maxMonthlyTopUpUv: ceilingSchema,
  maxDailyTransferUv: ceilingSchema,
};
