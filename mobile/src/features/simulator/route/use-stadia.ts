import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLanguage } from '../../../platform/i18n.ts';
import type { Position } from '../../../platform/location.ts';
import { useDevice } from '../../../platform/services.tsx';
import { useRouteStrings } from './route-strings.ts';
import { createStadiaClient, type RoadRoute, type StadiaClient } from './stadia-client.ts';

/** Each request costs credits, so an answer is reused. It is never written to storage. */
export const STADIA_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 5 * 60_000 };

export interface Place extends Position {
  /** Absent for a point that was tapped on the map. */
  name?: string;
}

export function useStadiaClient(): StadiaClient {
  const { stadia } = useDevice().settings;
  const language = useLanguage();
  return useMemo(() => createStadiaClient(stadia, language), [stadia, language]);
}

export function useRoadRoute(origin?: Place, destination?: Place): UseQueryResult<RoadRoute> {
  const stadia = useStadiaClient();
  return useQuery({
    ...STADIA_QUERY_OPTIONS,
    queryKey: ['stadia', 'route', origin, destination],
    queryFn: origin && destination ? () => stadia.findRoute(origin, destination) : skipToken,
  });
}

/** A tapped point is named after the nearest place, once that is known. */
export function usePlaceName(place: Place | undefined): string | undefined {
  const t = useRouteStrings();
  const stadia = useStadiaClient();
  const { data: nearestName } = useQuery({
    ...STADIA_QUERY_OPTIONS,
    queryKey: ['stadia', 'place-name', place],
    queryFn: place && !place.name ? () => stadia.findPlaceName(place) : skipToken,
  });
  if (!place) return undefined;
  return place.name ?? (nearestName ? t('nearPlace', { name: nearestName }) : t('mapPoint'));
}
