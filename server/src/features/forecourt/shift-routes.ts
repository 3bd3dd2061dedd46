import { attendantAccess, requireSupervisor } from '../../access/terminal-access.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { closeShift } from './close-shift.ts';
import type { ShiftsApi } from './contract.ts';
import { openShift } from './open-shift.ts';
import { getStationShift, listShifts, readShiftReport } from './read-shifts.ts';
import { readTerminalState } from './read-terminal-state.ts';

export const shiftRoutes: Routes<ShiftsApi> = {
  'POST /terminal/shifts': defineRoute({
    summary: 'Open a shift on the terminal',
    access: attendantAccess,
    async handle({ caller: { terminal, attendant } }, services) {
      await services.runner.run(openShift(terminal.id, attendant.id));
      return readTerminalState(terminal.id, services);
    },
  }),

  'GET /terminal/shifts': defineRoute({
    summary: "List the station's open and latest shifts",
    access: attendantAccess,
    async handle({ caller }, { database }) {
      return { items: await listShifts(caller.terminal.stationId, database) };
    },
  }),

  'GET /terminal/shifts/:id': defineRoute({
    summary: "Read a shift's totals",
    access: attendantAccess,
    async handle({ caller, params }, { database }) {
      const shift = await getStationShift(params.id, caller.terminal.stationId, database);
      return readShiftReport(shift, database);
    },
  }),

  'POST /terminal/shifts/:id/close': defineRoute({
    summary: "Close the terminal's shift or, as a supervisor, another terminal's",
    access: attendantAccess,
    async handle({ caller: { terminal, attendant }, params }, { database, runner }) {
      const shift = await getStationShift(params.id, terminal.stationId, database);
      if (shift.terminalId !== terminal.id) requireSupervisor(attendant);
      await runner.run(closeShift(shift, attendant.id));
      const closedShift = await getStationShift(params.id, terminal.stationId, database);
      return readShiftReport(closedShift, database);
    },
  }),
};
