import { MAX_IMPORT_BYTES } from '@fuel-card/domain/import-limits';
import Joi from 'joi';
import type { ImportRequest } from './contract.ts';

const MAX_NAME_LENGTH = 255;
const MAX_OTHER_FIELDS_BYTES = 16 * 1024;

/** The `maxBodyBytes` of an import route. Base64 writes three bytes as four. */
export const MAX_IMPORT_BODY_BYTES = Math.ceil(MAX_IMPORT_BYTES / 3) * 4 + MAX_OTHER_FIELDS_BYTES;

const nameSchema = Joi.string()
  .max(MAX_NAME_LENGTH)
  .pattern(/[\p{Cc}\p{Cs}]/u, { invert: true });

export function createImportSchemas(
  fieldNames: readonly string[],
): Record<keyof ImportRequest, Joi.Schema> {
  return {
    file: Joi.object({
      name: nameSchema.required(),
      base64: Joi.string().allow('').required(),
    }).required(),
    mapping: Joi.object(Object.fromEntries(fieldNames.map((field) => [field, nameSchema]))),
  };
}
