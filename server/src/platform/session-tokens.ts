import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';

// A phone sends its requests in bursts. fast-jwt's own cache saves only half of a verification.
const MAX_CACHED_TOKENS = 20_000;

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
  const claimsByToken = new LRUCache<string, SessionClaims>({
    max: MAX_CACHED_TOKENS,
    memoMethod: (token) => verifyToken(token) as SessionClaims,
  });
  return {
    sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
    verify(token) {
      try {
        return claimsByToken.memo(token);
      } catch {
        return undefined;
      }
    },
  };
}
