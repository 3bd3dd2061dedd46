import { useState, type ReactElement } from 'react';
import { Text } from '../../../ui/text.tsx';
import { CodePanel } from '../../../wallet/sms-code/code-panel.tsx';
import { requestCode, type CodeDelivery } from '../../../wallet/sms-code/request-code.ts';
import { useSmsCodeStrings } from '../../../wallet/sms-code/strings.ts';
import { ActionPanel } from '../action-panel.tsx';
import { useRecoveryStrings } from './strings.ts';
import type { StepProps } from './use-recovery.ts';

/** Replaces a step for as long as `recovery.needsSmsCode` is true. */
export function SmsStep({ api, refetch, onClose }: StepProps): ReactElement {
  const t = useRecoveryStrings();
  const tCode = useSmsCodeStrings();
  const [delivery, setDelivery] = useState<CodeDelivery>();

  async function sendCode(): Promise<void> {
    setDelivery(await requestCode(() => api.request('POST /recovery/sms-code')));
  }

  async function verifyCode(code: string): Promise<void> {
    await api.request('POST /recovery/sms-code/verify', { body: { code } });
    await refetch();
  }

  if (delivery) return <CodePanel delivery={delivery} onSubmit={verifyCode} onClose={onClose} />;
  return (
    <ActionPanel
      title={tCode('codeTitle')}
      actionLabel={t('sendCode')}
      onSubmit={sendCode}
      onClose={onClose}
    >
      <Text color="textMuted">{t('smsIntro')}</Text>
    </ActionPanel>
  );
}
