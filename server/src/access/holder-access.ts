import { RefusalError } from '@fuel-card/domain/refusal';
import type { Access, Caller } from '../http/route.ts';
import type { Services } from '../services.ts';
import { sessionsTable, type SessionRow } from '../tables/sessions.ts';

export interface SessionCaller extends Caller {
  session: SessionRow;
  sessionSecret: string;
}

export interface Holder extends SessionCaller {
  cardId: string;
}

async function authenticateSession(token: string, services: Services): Promise<SessionCaller> {
  const claims = services.sessionTokens.verify(token);
  if (!claims) throw new RefusalError({ code: 'unauthenticated' });
  await services.rateLimits.countSessionRequest(claims.sessionId);
  const session = await services.loader.findRow(sessionsTable.byId, claims.sessionId);
  if (!session || session.revokedAt || session.expiresAt <= services.clock.now()) {
    throw new RefusalError({ code: 'unauthenticated' });
  }
  return { id: session.id, session, sessionSecret: claims.secret };
}

/** Any live session, even one that has only proved its phone number. */
export const sessionAccess: Access<SessionCaller> = {
  callerKinds: ['sms_session', 'holder'],
  authenticate: authenticateSession,
};

/** A session that has proved the PIN. */
export const holderAccess: Access<Holder> = {
  callerKinds: ['holder'],
  async authenticate(token, services) {
    const { session, sessionSecret } = await authenticateSession(token, services);
    if (!session.cardId || !session.pinVerifier) throw new RefusalError({ code: 'pin_required' });
    return { id: session.cardId, cardId: session.cardId, session, sessionSecret };
  },
};
