import type { RecoveryState } from '@fuel-card/server/features/support/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Api } from '../../../platform/connection.ts';
import type { KeyValueStore } from '../../../platform/device.ts';
import { createRandomKey } from '../../../platform/holder-stores.ts';
import { useDevice } from '../../../platform/services.tsx';
import type { CloseProps } from '../action-panel.tsx';

const DEVICE_KEY_NAME = 'recovery-device-key';
/** A holder may watch the sheet while support checks their identity, and the SMS proof expires. */
const REFETCH_INTERVAL_MS = 15_000;

export interface Recovery extends RecoveryState {
  deviceKey: string;
}

/** What every step of the help sheet receives. */
export interface StepProps extends CloseProps {
  /** The session may not have proved the PIN. */
  api: Api;
  recovery: Recovery;
  refetch: () => Promise<unknown>;
}

/** The key outlives a sign-out, because the wait is longer than an unopened session. */
async function getDeviceKey(secrets: KeyValueStore): Promise<string> {
  const storedKey = await secrets.getItem(DEVICE_KEY_NAME);
  if (storedKey !== null) return storedKey;
  const deviceKey = createRandomKey();
  await secrets.setItem(DEVICE_KEY_NAME, deviceKey);
  return deviceKey;
}

export function useRecovery(api: Api): UseQueryResult<Recovery> {
  const { secrets } = useDevice();
  return useQuery({
    queryKey: ['recovery'],
    async queryFn() {
      const deviceKey = await getDeviceKey(secrets);
      return { ...(await api.request('POST /recovery/state', { body: { deviceKey } })), deviceKey };
    },
    refetchInterval: REFETCH_INTERVAL_MS,
    // The next session on this phone may be another holder's.
    gcTime: 0,
  });
}
