import type { Services } from '../../services.ts';
import { attendantsTable, type AttendantRow } from '../../tables/attendants.ts';
import { stationsTable } from '../../tables/stations.ts';
import { terminalsTable } from '../../tables/terminals.ts';
import type { Attendant, TerminalState } from './contract.ts';

export function toAttendant({ id, name, role }: AttendantRow): Attendant {
  return { id, name, role };
}

export async function readTerminalState(
  terminalId: string,
  { loader, config }: Services,
): Promise<TerminalState> {
  const { name, stationId, attendantId, shiftId } = await loader.getRow(
    terminalsTable.byId,
    terminalId,
  );
  const station = await loader.getRow(stationsTable.byId, stationId);
  const attendant = attendantId
    ? await loader.getRow(attendantsTable.byId, attendantId)
    : undefined;
  return {
    networkName: config.network.name,
    timeZone: config.network.timeZone,
    terminalName: name,
    stationName: station.name,
    city: station.city,
    fuels: station.fuels.map((fuel) => ({
      ...fuel,
      isInStock: !station.outOfStockFuels.includes(fuel.fuelType),
    })),
    attendant: attendant && toAttendant(attendant),
    shiftId: shiftId ?? undefined,
  };
}
