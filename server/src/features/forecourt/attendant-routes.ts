import { RefusalError } from '@fuel-card/domain/refusal';
import {
  createAttendant,
  listAttendants,
  removeAttendant,
  resetAttendantPin,
} from '../../access/attendants.ts';
import { supervisorAccess, terminalAccess } from '../../access/terminal-access.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { nameSchema, newPinSchema, pinSchema, uuidSchema } from '../../http/schemas.ts';
import { createFieldError } from '../../http/validate.ts';
import { createScryptHash } from '../../platform/scrypt-hash.ts';
import type { Services } from '../../services.ts';
import { createAttendantPinAttempt, getStationAttendant } from './attendant-pin.ts';
import type { AttendantsApi } from './contract.ts';
import { readTerminalState, toAttendant } from './read-terminal-state.ts';
import { signInAttendant } from './sign-in-attendant.ts';

/** The network manages supervisors, so that one cannot take over another's PIN. */
async function requireManagedAttendant(
  attendantId: string,
  stationId: string,
  services: Services,
): Promise<void> {
  const { role } = await getStationAttendant(attendantId, stationId, services);
  if (role !== 'attendant') throw new RefusalError({ code: 'forbidden', reason: 'is_supervisor' });
}

export const attendantRoutes: Routes<AttendantsApi> = {
  'POST /terminal/sign-in': defineRoute({
    summary: 'Sign an attendant in on the terminal, and optionally change their PIN',
    access: terminalAccess,
    body: { attendantId: uuidSchema.required(), pin: pinSchema.required(), newPin: newPinSchema },
    async handle({ caller: { terminal }, body: { attendantId, pin, newPin } }, services) {
      if (newPin === pin) throw createFieldError('newPin', 'unchanged');
      const { id, stationId } = terminal;
      const pinAttempt = await createAttendantPinAttempt({ attendantId, stationId, pin }, services);
      const newPinHash = newPin && (await createScryptHash(newPin, services.config));
      await services.runner.run(signInAttendant(id, pinAttempt, newPinHash));
      return readTerminalState(id, services);
    },
  }),

  'POST /terminal/sign-out': defineRoute({
    summary: 'Sign the attendant out, and leave the shift open',
    access: terminalAccess,
    async handle({ caller: { terminal } }, services) {
      await services.database('terminals').where({ id: terminal.id }).update({ attendantId: null });
      return readTerminalState(terminal.id, services);
    },
  }),

  'GET /terminal/attendants': defineRoute({
    summary: "List the station's attendants and supervisors",
    access: terminalAccess,
    async handle({ caller }, { database }) {
      const attendants = await listAttendants(caller.terminal.stationId, database);
      return { items: attendants.map(toAttendant) };
    },
  }),

  'POST /terminal/attendants': defineRoute({
    summary: 'Add an attendant, with a temporary PIN',
    access: supervisorAccess,
    body: { name: nameSchema.required() },
    handle: ({ caller: { terminal }, body: { name } }, services) =>
      createAttendant({ stationId: terminal.stationId, name, role: 'attendant' }, services),
  }),

  'POST /terminal/attendants/:id/reset-pin': defineRoute({
    summary: 'Give an attendant a new temporary PIN, and end their lockout',
    access: supervisorAccess,
    async handle({ caller, params }, services) {
      await requireManagedAttendant(params.id, caller.terminal.stationId, services);
      return resetAttendantPin(params.id, services);
    },
  }),

  'DELETE /terminal/attendants/:id': defineRoute({
    summary: 'Remove an attendant, and sign them out',
    access: supervisorAccess,
    async handle({ caller, params }, services) {
      await requireManagedAttendant(params.id, caller.terminal.stationId, services);
      await removeAttendant(params.id, services);
      return {};
    },
  }),
};
