import { FUEL_TYPES, LITRES_LIMITS } from '@fuel-card/domain/fuel';
import { STATEMENT_FORMATS } from '@fuel-card/domain/history';
import { LANGUAGES } from '@fuel-card/domain/language';
import { parsePhone } from '@fuel-card/domain/phone';
import { findPinWeakness, PIN_LENGTH } from '@fuel-card/domain/pin';
import { MAX_NAME_LENGTH } from '@fuel-card/domain/profile';
import { MAX_AMOUNT_UV, parseDecimal, type DecimalLimits } from '@fuel-card/domain/typed-numbers';
import Joi from 'joi';
import { IANAZone } from 'luxon';
import { reportProblem, type ValidationContext } from './validate.ts';

const MAX_TYPED_LENGTH = 40;
const MAX_WAIT_SECONDS = 30;

export const UUID_PATTERN = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const uuidSchema = Joi.string()
  .pattern(UUID_PATTERN)
  .custom((id: string) => id.toLowerCase());

export const amountSchema = Joi.number().integer().min(1).max(MAX_AMOUNT_UV);

export const pinSchema = Joi.string().pattern(new RegExp(`^\\d{${PIN_LENGTH}}$`));

export const newPinSchema = pinSchema.custom((pin: string, helpers) => {
  const weakness = findPinWeakness(pin);
  return weakness ? reportProblem(helpers, weakness) : pin;
});

/** A code or token as typed or scanned: spaces and dashes are dropped, and letters lower-cased. */
export const typedCodeSchema = Joi.string()
  .max(200)
  .custom((code: string) => code.replace(/[\s-]/g, '').toLowerCase());

/** Accepts a number as people type it, and converts it to E.164. */
export const phoneSchema = Joi.string()
  .max(MAX_TYPED_LENGTH)
  .custom((text: string, helpers) => {
    const result = parsePhone(text, (helpers.prefs.context as ValidationContext).network);
    return result.isValid ? result.value : reportProblem(helpers, result.problem);
  });

/** One line of a user's text, trimmed. With `isBlankAbsent`, a blank one counts as not sent. */
export function createTextSchema(
  maxLength: number,
  { isBlankAbsent = false } = {},
): Joi.StringSchema {
  const schema = Joi.string()
    .max(maxLength)
    .custom((text: string, helpers) => {
      const line = text.replace(/\s+/g, ' ').trim();
      if (line === '') return isBlankAbsent ? undefined : reportProblem(helpers, 'empty');
      // PostgreSQL stores neither a NUL nor half of a surrogate pair.
      if (/[\p{Cc}\p{Cs}]/u.test(line)) return reportProblem(helpers, 'invalid_character');
      return line;
    });
  return isBlankAbsent ? schema.empty(['', null]) : schema;
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);

/** A positive exact decimal, sent as a string with a comma or a point. */
export function createDecimalSchema(limits: DecimalLimits): Joi.StringSchema {
  return Joi.string()
    .max(MAX_TYPED_LENGTH)
    .custom((text: string, helpers) => {
      const result = parseDecimal(text, limits);
      if (!result.isValid) return reportProblem(helpers, result.problem);
      return result.value === '0' ? reportProblem(helpers, 'too_small') : result.value;
    });
}

export const litresSchema = createDecimalSchema(LITRES_LIMITS);

export const fuelTypeSchema = Joi.string().valid(...FUEL_TYPES);

export const languageSchema = Joi.string().valid(...LANGUAGES);

/** Converts a zone to its canonical name, since every spelling would get its own cached formatter. */
export const timeZoneSchema = Joi.string()
  .max(64)
  .custom((zone: string, helpers) =>
    IANAZone.isValidZone(zone)
      ? new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions().timeZone
      : reportProblem(helpers, 'unknown_time_zone'),
  );

export const monthSchema = Joi.string().pattern(/^2\d{3}-(?:0[1-9]|1[0-2])$/);

export const statementFormatSchema = Joi.string().valid(...STATEMENT_FORMATS);

export const waitSchema = Joi.number().integer().min(0).max(MAX_WAIT_SECONDS);
