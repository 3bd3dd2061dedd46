import { formatDigitGroups } from '@fuel-card/domain/format';
import { RECOVERY_WAIT_HOURS } from '@fuel-card/domain/support';
import type { OwnRecoveryRequest } from '@fuel-card/server/features/support/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Panel } from '../../../ui/layout.tsx';
import { SheetPanel } from '../../../ui/sheet.tsx';
import { MessageState } from '../../../ui/states.tsx';
import { Text } from '../../../ui/text.tsx';
import { ActionPanel, type CloseProps } from '../action-panel.tsx';
import { NewPinStep } from './new-pin-step.tsx';
import { SmsStep } from './sms-step.tsx';
import { useRecoveryStrings } from './strings.ts';
import type { StepProps } from './use-recovery.ts';

function RequestProgress({
  requestNumber,
  readyAt,
  onClose,
}: OwnRecoveryRequest & CloseProps): ReactElement {
  const t = useRecoveryStrings();
  const { formatDate } = useFormatters();
  if (readyAt) {
    return (
      <SheetPanel title={t('forgotPinTitle')} onClose={onClose}>
        <MessageState
          icon={Hourglass}
          title={t('waiting')}
          message={t('waitAdvice', { date: formatDate(readyAt, 'dayAndTime') })}
        />
      </SheetPanel>
    );
  }
  return (
    <SheetPanel title={t('identity_check')} onClose={onClose}>
      <Panel align="center">
        <Text variant="caption" color="textMuted">
          {t('requestNumber')}
        </Text>
        <Text variant="display" testID="request-number">
          {formatDigitGroups(requestNumber)}
        </Text>
      </Panel>
      <Text color="textMuted">{t('identityAdvice')}</Text>
    </SheetPanel>
  );
}

/** A PIN reset without the recovery code, from the request to the new PIN. */
export function RequestStep(props: StepProps): ReactElement {
  const { api, recovery, refetch, onClose } = props;
  const { ownRequest, deviceKey } = recovery;
  const t = useRecoveryStrings();

  async function sendRequest(): Promise<void> {
    await api.request('POST /recovery/request', { body: { deviceKey } });
    await refetch();
  }

  if (ownRequest?.step === 'identity_check' || ownRequest?.step === 'waiting') {
    return <RequestProgress {...ownRequest} onClose={onClose} />;
  }
  if (recovery.needsSmsCode) return <SmsStep {...props} />;
  if (ownRequest?.step === 'ready') {
    return (
      <NewPinStep
        resetPin={(newPin) =>
          api.request('POST /recovery/request/complete', { body: { deviceKey, newPin } })
        }
        onClose={onClose}
      />
    );
  }
  return (
    <ActionPanel
      title={t('forgotPinTitle')}
      actionLabel={t('sendRequest')}
      onSubmit={sendRequest}
      onClose={onClose}
    >
      {ownRequest && <Banner tone="warning" message={t('requestRejected')} />}
      <Text color="textMuted">{t('requestIntro', { hours: RECOVERY_WAIT_HOURS })}</Text>
    </ActionPanel>
  );
}
