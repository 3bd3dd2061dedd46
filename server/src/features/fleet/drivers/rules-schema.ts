import {
  MAX_RULE_STATIONS,
  type DailyHours,
  type DriverRules,
} from '@fuel-card/domain/driver-rules';
import { DAY_CODES, DAY_MINUTES } from '@fuel-card/domain/opening-hours';
import Joi from 'joi';
import { amountSchema, fuelTypeSchema, litresSchema, uuidSchema } from '../../../http/schemas.ts';
import { reportProblem } from '../../../http/validate.ts';

const dayMinuteSchema = Joi.number()
  .integer()
  .min(0)
  .max(DAY_MINUTES - 1)
  .required();

const dayIndexSchema = Joi.number()
  .integer()
  .min(0)
  .max(DAY_CODES.length - 1);

export const rulesSchema = Joi.object<DriverRules>({
  limitsUv: Joi.object({
    sale: amountSchema,
    day: amountSchema,
    week: amountSchema,
    month: amountSchema,
  }).required(),
  litresPerFill: litresSchema,
  fuelType: fuelTypeSchema,
  dayIndexes: Joi.array().items(dayIndexSchema).min(1).max(DAY_CODES.length).unique(),
  hours: Joi.object({ startMinute: dayMinuteSchema, endMinute: dayMinuteSchema }).custom(
    (hours: DailyHours, helpers) =>
      hours.startMinute === hours.endMinute ? reportProblem(helpers, 'empty') : hours,
  ),
  stationIds: Joi.array().items(uuidSchema).min(1).max(MAX_RULE_STATIONS).unique(),
});
