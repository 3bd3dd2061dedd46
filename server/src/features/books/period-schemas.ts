import type { Period } from '@fuel-card/domain/period';
import Joi from 'joi';
import { DateTime } from 'luxon';
import { reportProblem } from '../../http/validate.ts';

const daySchema = Joi.string()
  .pattern(/^2\d{3}-\d{2}-\d{2}$/)
  .custom((day: string, helpers) =>
    DateTime.fromISO(day).isValid ? day : reportProblem(helpers, 'invalid'),
  )
  .required();

export const periodSchemas: Record<keyof Period, Joi.Schema> = {
  firstDay: daySchema,
  lastDay: daySchema.custom((lastDay: string, helpers) => {
    const [{ firstDay }] = helpers.state.ancestors as [Period];
    return lastDay < firstDay ? reportProblem(helpers, 'before_first_day') : lastDay;
  }),
};
