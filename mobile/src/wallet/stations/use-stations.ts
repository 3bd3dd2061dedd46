import type { StationList } from '@fuel-card/server/features/stations/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { useMemo } from 'react';
import type { Api } from '../../platform/connection.ts';
import { useHolder } from '../../platform/holder.ts';
import { useHome } from '../home-query.ts';
import { moveCityFirst, sortStationsByDistance, type StationEntry } from './sort-stations.ts';
import { toStations } from './station.ts';
import { useLocation, type LocationState } from './use-location.ts';

/** A large list takes longer than other answers on a slow connection. */
const DOWNLOAD_TIMEOUT_MS = 30_000;

export interface Stations {
  query: UseQueryResult<StationList>;
  location: LocationState;
  /** Empty until `query` has data. */
  entries: StationEntry[];
}

async function fetchStationList(api: Api, cachedList?: StationList): Promise<StationList> {
  const response = await api.request('GET /stations', {
    query: { knownVersion: cachedList?.version },
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
  return 'isUnchanged' in response ? (cachedList as StationList) : response;
}

function useStationList(): UseQueryResult<StationList> {
  const { api, storage } = useHolder();
  // Stored under its own key, so that each change of balance does not encrypt the list again.
  const persister = useMemo(() => createQueryPersister({ storage, maxAge: Infinity }), [storage]);
  return useQuery({
    queryKey: ['stations'],
    queryFn: ({ client, queryKey }) => fetchStationList(api, client.getQueryData(queryKey)),
    persister: persister.persisterFn,
  });
}

/** The network's stations, offline too: nearest first, or by city without a position. */
export function useStations(): Stations {
  const query = useStationList();
  const location = useLocation();
  const { position } = location;
  const stations = useMemo(() => (query.data ? toStations(query.data) : []), [query.data]);
  const entries = useMemo(
    () =>
      position
        ? sortStationsByDistance(stations, position)
        : stations.map((station) => ({ station })),
    [stations, position],
  );
  return { query, location, entries };
}

/** As `useStations`, except that without a position the holder's own city comes first. */
export function useNearbyStations(): Stations {
  const stations = useStations();
  const homeCity = useHome().data?.profile.city;
  const firstCity = stations.location.position ? undefined : homeCity;
  const entries = useMemo(
    () => (firstCity ? moveCityFirst(stations.entries, firstCity) : stations.entries),
    [stations.entries, firstCity],
  );
  return { ...stations, entries };
}
