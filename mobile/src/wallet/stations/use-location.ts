import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { LocationPermission, LocationService, Position } from '../../platform/location.ts';
import { useDevice } from '../../platform/services.tsx';

interface LocationReading {
  /** Absent while the first reading is under way. */
  permission?: LocationPermission;
  /** With the permission granted, it is absent when the phone cannot find its position. */
  position?: Position;
}

export interface LocationState extends LocationReading {
  /** Shows the system's prompt, or its settings once the prompt is blocked, then reads again. */
  requestLocation: () => void;
}

async function readLocation(location: LocationService): Promise<LocationReading> {
  const permission = await location.getPermission();
  if (permission !== 'granted') return { permission };
  return { permission, position: await location.getPosition().catch(() => undefined) };
}

/** It never prompts by itself. The position stays in memory, and is never sent to the server. */
export function useLocation(): LocationState {
  const { location } = useDevice();
  const { data, refetch } = useQuery({
    queryKey: ['location'],
    queryFn: () => readLocation(location),
  });
  const isBlocked = data?.permission === 'blocked';
  const requestLocation = useCallback(() => {
    const request = isBlocked ? location.openSettings() : location.requestPermission();
    void request.then(() => refetch());
  }, [isBlocked, location, refetch]);
  return { ...data, requestLocation };
}
