import type { StaffRole } from '@fuel-card/domain/staff';
import type { StaffCredentials } from '@fuel-card/server/features/staff/contract';
import type { AuthProvider } from 'react-admin';
import { api, getToken, removeToken, saveToken } from './api.ts';
import { loadSession } from './session.ts';

/** The API client removes the token when the server ends the session, and at no other time. */
function requireToken(): Promise<void> {
  return getToken() ? Promise.resolve() : Promise.reject(new Error('refusals.unauthenticated'));
}

export function createAuthProvider(
  resources: { name: string; roles: readonly StaffRole[] }[],
): AuthProvider {
  return {
    checkAuth: requireToken,
    checkError: requireToken,
    async login(body: StaffCredentials) {
      const { token } = await api.request('POST /staff/session', { body });
      saveToken(token);
    },
    async logout() {
      // Signing out must also work while the server is unreachable.
      if (getToken()) await api.request('DELETE /staff/session').catch(() => undefined);
      removeToken();
    },
    async canAccess({ resource }) {
      const roles = resources.find(({ name }) => name === resource)?.roles;
      return !roles || roles.includes((await loadSession()).member.role);
    },
  };
}
