import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger } from 'pino';

// Drivers and providers quote their input in error messages: phone numbers, codes and tokens.
const SENSITIVE_TEXT = /(?=[\w-]*\d)[\w-]{20,}|\d(?:[ .-]?\d){3,}/g;
const MAX_MESSAGE_LENGTH = 500;

function serializeError(error: unknown): object {
  if (!Error.isError(error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    // knex puts the SQL first and the cause last.
    message: error.message.replace(SENSITIVE_TEXT, '[redacted]').slice(-MAX_MESSAGE_LENGTH),
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

/** Log an error under the key `error`, so that it is redacted. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
