/** The server cannot answer now, and the caller should retry or resolve. It becomes a 503. */
export class UnavailableError extends Error {
  override readonly name = 'UnavailableError';
}
