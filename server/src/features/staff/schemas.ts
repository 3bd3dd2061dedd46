import { MIN_PASSWORD_LENGTH, STAFF_ROLES } from '@fuel-card/domain/staff';
import Joi from 'joi';
import { createTextSchema } from '../../http/schemas.ts';
import { reportProblem } from '../../http/validate.ts';

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 200;

const emailFormatSchema = Joi.string().email({ tlds: false });

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH).custom((email: string, helpers) =>
  emailFormatSchema.validate(email).error
    ? reportProblem(helpers, 'not_an_email')
    : email.toLowerCase(),
);

/** Normalized, because keyboards differ in how they encode an accented letter. */
export const passwordSchema = Joi.string()
  .max(MAX_PASSWORD_LENGTH)
  .custom((password: string) => password.normalize());

export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

export const roleSchema = Joi.string().valid(...STAFF_ROLES);
