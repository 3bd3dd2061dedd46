import { expect } from '@jest/globals';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useRecovery } from '../../src/features/support/recovery/use-recovery.ts';
import { ServicesProvider, useServices } from '../../src/platform/services.tsx';
import { stubApi } from '../api-stub.ts';

/** The key with which `device` asks for a recovery. The app stores one on first use. */
export async function readDeviceKey(device) {
  stubApi({ 'POST /recovery/state': () => ({}) });
  const { result, unmount } = await renderHook(() => useRecovery(useServices().publicApi), {
    wrapper: ({ children }) => <ServicesProvider device={device}>{children}</ServicesProvider>,
  });
  await waitFor(() => expect(result.current.data).toBeDefined());
  await unmount();
  return result.current.data.deviceKey;
}
