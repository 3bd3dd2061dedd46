import { holderAccess } from '../../access/holder-access.ts';
import { isStaffToken, staffAccess } from '../../access/staff-access.ts';
import { isTerminalCredential, terminalAccess } from '../../access/terminal-access.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Access, type Routes } from '../../http/route.ts';
import { getKeyId } from '../../operations/idempotency.ts';
import type { OperationsApi } from './contract.ts';
import { resolveKey } from './resolve-key.ts';

const keyOwnerAccess: Access = {
  callerKinds: ['holder', 'terminal', ...staffAccess.callerKinds],
  authenticate(token, services) {
    if (isTerminalCredential(token)) return terminalAccess.authenticate(token, services);
    return (isStaffToken(token) ? staffAccess : holderAccess).authenticate(token, services);
  },
};

const routes: Routes<OperationsApi> = {
  'POST /operations/:key/resolve': defineRoute({
    summary: "Return the outcome of the caller's idempotency key, or cancel it if it is unused",
    access: keyOwnerAccess,
    handle: ({ caller, params }, { runner }) =>
      runner.run(resolveKey(getKeyId(caller.id, params.key))),
  }),
};

export const operationsFeature: Feature = { routes };
