import { createSigner, createVerifier } from 'fast-jwt';

export interface SessionClaims {
  sessionId: string;
  /** Random, and stored nowhere but in the token. It keys the session's PIN verifier. */
  secret: string;
}

export interface SessionTokens {
  sign: (claims: SessionClaims) => string;
  /** Undefined for a malformed or forged token. Expiry and revocation are on the session's row. */
  verify: (token: string) => SessionClaims | undefined;
}

export function createSessionTokens(key: string): SessionTokens {
  const verifyToken = createVerifier({ key, algorithms: ['HS256'] });
  return {
    sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
    verify(token) {
      try {
        return verifyToken(token) as SessionClaims;
      } catch {
        return undefined;
      }
    },
  };
}
