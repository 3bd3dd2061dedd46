import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { HOME_QUERY_KEY } from '../../wallet/home-query.ts';

const REFRESH_INTERVAL_MS = 60_000;

/** Refetches when Home appears, then at intervals, for a holder who has denied push alerts. */
export function useHomeRefresh(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      function refreshHome(): void {
        if (!focusManager.isFocused()) return;
        void queryClient.refetchQueries({ queryKey: HOME_QUERY_KEY }, { cancelRefetch: false });
      }
      refreshHome();
      const timer = setInterval(refreshHome, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [queryClient]),
  );
}
