import type { DecimalLimits } from './typed-numbers.ts';

export const MAX_FUEL_PRICE_UV = 999_999;
export const COORDINATE_DECIMALS = 6;
export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

export const RATE_PERCENT_LIMITS: DecimalLimits = { maxDecimals: 6, max: 99 };
export const POINTS_PER_UV_LIMITS: DecimalLimits = { maxDecimals: 6, max: 1_000 };
export const UV_PER_POINT_LIMITS: DecimalLimits = { maxDecimals: 6, max: 1_000_000 };
