import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useDevice, useSessionState } from '../../platform/services.tsx';
import { getNoticePath } from '../../wallet/notice-path.ts';

/** Shown in Android's settings. It is the same word in French and in English. */
const CHANNEL_NAME = 'Transactions';

/** Registers once per launch. As a query, a failed attempt is repeated on reconnection. */
export function usePushRegistration(): void {
  const { push } = useDevice();
  const { api } = useHolder();
  useQuery({
    queryKey: ['push-registration'],
    async queryFn() {
      const token = await push.requestToken(CHANNEL_NAME);
      if (token) await api.request('PUT /push-token', { body: { token } });
      return { isRegistered: token !== undefined };
    },
    enabled: useSessionState().status === 'unlocked',
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
}

/** A push means that the card has changed. */
export function usePushRefresh(): void {
  const { push } = useDevice();
  const { queryClient } = useHolder();
  useEffect(
    () => push.subscribeToArrivals(() => void queryClient.invalidateQueries()),
    [push, queryClient],
  );
}

/** Opens the target of a tapped push, once the app is unlocked. */
export function usePushTaps(): void {
  const { push } = useDevice();
  const isUnlocked = useSessionState().status === 'unlocked';
  const [target, setTarget] = useState<string>();

  useEffect(
    () => push.subscribeToTaps((data) => setTarget(getNoticePath(data) ?? '/inbox')),
    [push],
  );

  useEffect(() => {
    if (!isUnlocked || target === undefined) return;
    setTarget(undefined);
    router.push(target);
  }, [isUnlocked, target]);
}
