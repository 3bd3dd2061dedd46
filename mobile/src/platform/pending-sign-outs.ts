import { retryUntilAnswered } from '@fuel-card/client/retry';
import { isRefusal } from '@fuel-card/domain/refusal';
import { randomUUID } from 'expo-crypto';
import type { Analytics } from './analytics.ts';
import type { Connection } from './connection.ts';
import type { KeyValueStore } from './device.ts';

const KEY_PREFIX = 'pending-sign-out.';

/** Each token stays in the keychain until the server has revoked it. Neither method rejects. */
interface PendingSignOuts {
  /** Resolves once `token` is stored. The request is repeated in the background. */
  addToken: (token: string) => Promise<void>;
  /** Restarts the requests that an earlier launch left unanswered. */
  resumeRequests: () => Promise<void>;
}

export function createPendingSignOuts(
  secrets: KeyValueStore,
  connection: Connection,
  analytics: Analytics,
): PendingSignOuts {
  function reportError(error: unknown): void {
    analytics.trackError('sign_out_failed', error);
  }

  async function revokeToken(key: string, token: string): Promise<void> {
    const api = connection.createApi(token);
    try {
      await retryUntilAnswered(() => api.request('POST /auth/sign-out'));
    } catch (error) {
      // The session has expired, or an attempt whose reply was lost has ended it.
      if (!isRefusal(error, 'unauthenticated')) throw error;
    }
    await secrets.removeItem(key);
  }

  async function revokeStoredTokens(): Promise<void> {
    const keys = (await secrets.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    for (const key of keys) {
      const token = await secrets.getItem(key);
      if (token !== null) await revokeToken(key, token);
    }
  }

  return {
    async addToken(token) {
      const key = KEY_PREFIX + randomUUID();
      await secrets.setItem(key, token).catch(reportError);
      revokeToken(key, token).catch(reportError);
    },
    resumeRequests: () => revokeStoredTokens().catch(reportError),
  };
}
