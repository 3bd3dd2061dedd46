import type { ReactElement } from 'react';
import { useDevice } from '../../../platform/services.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { ActionPanel } from '../action-panel.tsx';
import { useRecoveryCodeField } from '../use-recovery-code-field.ts';
import { SmsStep } from './sms-step.tsx';
import { useRecoveryStrings } from './strings.ts';
import type { StepProps } from './use-recovery.ts';

export function UnfreezeStep(props: StepProps): ReactElement {
  const { api, recovery, onClose } = props;
  const t = useRecoveryStrings();
  const device = useDevice();
  const codeField = useRecoveryCodeField();

  async function unfreezeCard(): Promise<void> {
    if (!codeField.validate()) return;
    await api.request('POST /recovery/unfreeze', { body: { recoveryCode: codeField.props.value } });
    device.showToast(t('unfrozen'));
    onClose();
  }

  if (recovery.needsSmsCode) return <SmsStep {...props} />;
  return (
    <ActionPanel
      title={t('unfreeze')}
      actionLabel={t('unfreeze')}
      onSubmit={unfreezeCard}
      onClose={onClose}
    >
      <TextField {...codeField.props} hint={t('unfreezeAdvice')} />
    </ActionPanel>
  );
}
