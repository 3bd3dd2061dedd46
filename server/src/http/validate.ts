import { RefusalError } from '@fuel-card/domain/refusal';
import type Joi from 'joi';
import type { NetworkSettings } from '../platform/config.ts';

export interface ValidationContext {
  network: NetworkSettings;
}

const PROBLEMS_BY_ERROR_TYPE: Record<string, string> = {
  'any.required': 'required',
  'string.empty': 'empty',
  'string.max': 'too_long',
  'string.min': 'too_short',
  'number.min': 'too_small',
  'number.max': 'too_large',
  'number.integer': 'has_decimals',
  'array.max': 'too_many_items',
  'array.min': 'too_few_items',
  'object.unknown': 'unknown_field',
};

/** Fails a custom rule with a problem identifier, which the refusal's `fields` then carries. */
export function reportProblem(helpers: Joi.CustomHelpers, problem: string): Joi.ErrorReport {
  return helpers.error('any.invalid', { problem });
}

export function createFieldError(field: string, problem: string): RefusalError {
  return new RefusalError({ code: 'invalid_request', fields: { [field]: problem } });
}

/** joi's own messages quote the input, which may be a PIN, so only field and problem are kept. */
export function validateInput(
  schema: Joi.ObjectSchema,
  input: unknown,
  options: { convert: boolean; context: ValidationContext },
): Record<string, unknown> {
  const result = schema.validate(input, options);
  const detail = result.error?.details[0];
  if (!detail) return result.value as Record<string, unknown>;
  // An unknown field's name is input too, so it is echoed only if it is an identifier.
  const field = detail.path
    .filter((segment) => typeof segment === 'number' || /^[a-z]\w{0,39}$/i.test(segment))
    .join('.');
  const problem =
    (detail.context?.problem as string | undefined) ?? PROBLEMS_BY_ERROR_TYPE[detail.type];
  throw createFieldError(field || 'body', problem ?? 'invalid');
}
