import type { SignInStep } from '@fuel-card/server/features/sign-in/contract';
import type { Analytics } from './analytics.ts';
import type { Api, Connection } from './connection.ts';
import type { Device, Unsubscribe } from './device.ts';
import { createRandomKey, openHolderStores, wipeHolderStores } from './holder-stores.ts';
import { openHolder, type Holder } from './holder.ts';
import { createPendingSignOuts } from './pending-sign-outs.ts';

const SECRET_KEY = 'session';

interface StoredSession {
  token: string;
  encryptionKey: string;
}

/** The SMS code is proved, and the PIN is not. Nothing is stored on the phone yet. */
export interface SignIn {
  status: 'signing_in';
  step: SignInStep;
  token: string;
  api: Api;
}

export type SessionState =
  | { status: 'loading' | 'unreadable' }
  | { status: 'signed_out'; wasEndedByServer: boolean }
  | SignIn
  | { status: 'locked' | 'unlocked'; token: string; holder: Holder; lockError?: Error };

export interface Session {
  getState: () => SessionState;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Reads the stored session, which always starts locked. */
  restore: () => Promise<void>;
  setSignInStep: (token: string, step: SignInStep) => void;
  /** Call once the server has accepted `pin` for `token`. */
  completeSignIn: (token: string, pin: string) => Promise<void>;
  lock: (lockError?: Error) => void;
  unlock: () => void;
  /** Wipes the holder's data from the phone, even if the server is unreachable. */
  signOut: () => Promise<void>;
}

export function createSession(
  device: Device,
  connection: Connection,
  analytics: Analytics,
): Session {
  const listeners = new Set<() => void>();
  const pendingSignOuts = createPendingSignOuts(device.secrets, connection, analytics);
  let state: SessionState = { status: 'loading' };

  function setState(nextState: SessionState): void {
    state = nextState;
    for (const listener of listeners) listener();
  }

  function getCurrentApi(): Api | undefined {
    if ('holder' in state) return state.holder.api;
    return 'api' in state ? state.api : undefined;
  }

  function createSessionApi(token: string): Api {
    const api = connection.createApi(token, () => {
      if (api === getCurrentApi()) void endSession({ wasEndedByServer: true });
    });
    return api;
  }

  function loadHolder({ token, encryptionKey }: StoredSession): Promise<Holder> {
    return openHolder(createSessionApi(token), openHolderStores(device, encryptionKey), analytics);
  }

  async function endSession({ wasEndedByServer }: { wasEndedByServer: boolean }): Promise<void> {
    if ('holder' in state) state.holder.close();
    setState({ status: 'signed_out', wasEndedByServer });
    device.push.unregister().catch((error: unknown) => analytics.trackError('push_failed', error));
    try {
      await device.secrets.removeItem(SECRET_KEY);
      await wipeHolderStores(device);
      device.deleteSharedFiles();
    } catch (error) {
      analytics.trackError('storage_failed', error);
    }
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async restore() {
      try {
        const json = await device.secrets.getItem(SECRET_KEY);
        const stored = json === null ? undefined : (JSON.parse(json) as StoredSession);
        setState(
          stored
            ? { status: 'locked', token: stored.token, holder: await loadHolder(stored) }
            : { status: 'signed_out', wasEndedByServer: false },
        );
        void pendingSignOuts.resumeRequests();
      } catch (error) {
        // The keychain can be briefly unavailable, which must not sign the holder out.
        analytics.trackError('storage_failed', error);
        setState({ status: 'unreadable' });
      }
    },
    setSignInStep(token, step) {
      setState({ status: 'signing_in', step, token, api: createSessionApi(token) });
    },
    async completeSignIn(token, pin) {
      // An interrupted sign-out may have left the previous holder's entries.
      await wipeHolderStores(device);
      const storedSession = { token, encryptionKey: createRandomKey() };
      const holder = await loadHolder(storedSession);
      await holder.pinVerifier.savePin(pin);
      await device.secrets.setItem(SECRET_KEY, JSON.stringify(storedSession));
      setState({ status: 'unlocked', token, holder });
    },
    lock(lockError) {
      if ('holder' in state) setState({ ...state, status: 'locked', lockError });
    },
    unlock() {
      if ('holder' in state) setState({ ...state, status: 'unlocked', lockError: undefined });
    },
    async signOut() {
      if ('token' in state) await pendingSignOuts.addToken(state.token);
      await endSession({ wasEndedByServer: false });
    },
  };
}
