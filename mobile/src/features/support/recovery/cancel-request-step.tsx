import type { ReactElement } from 'react';
import { useDevice } from '../../../platform/services.tsx';
import { PinPanel } from '../../../wallet/pin-prompt.tsx';
import { useDescribeRefusal } from '../refusal-messages.ts';
import { useStrings } from '../strings.ts';
import type { StepProps } from './use-recovery.ts';

export function CancelRequestStep({ api, onClose }: StepProps): ReactElement {
  const t = useStrings();
  const describeRefusal = useDescribeRefusal();
  const device = useDevice();

  async function cancelRequest(pin: string): Promise<void> {
    await api.request('POST /recovery/request/cancel', { body: { pin } });
    device.showToast(t('requestCancelled'));
    onClose();
  }

  return (
    <PinPanel
      message={t('cancelRequest')}
      describeRefusal={describeRefusal}
      onSubmit={cancelRequest}
      onClose={onClose}
    />
  );
}
