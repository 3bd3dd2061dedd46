import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

interface MapAvailability {
  isAvailable: boolean;
  reportFailure: () => void;
  retry: () => void;
}

/** A map that failed to load stays hidden until `retry`, or until the connection comes back. */
export function useMapAvailability(): MapAvailability {
  const [isAvailable, setIsAvailable] = useState(true);
  const reportFailure = useCallback(() => setIsAvailable(false), []);
  const retry = useCallback(() => setIsAvailable(true), []);
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) retry();
      }),
    [retry],
  );
  return { isAvailable, reportFailure, retry };
}
