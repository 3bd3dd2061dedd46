import { formatDigitGroups } from '@fuel-card/domain/format';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { goBack } from '../../platform/navigation.ts';
import { useDevice } from '../../platform/services.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Panel } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useLeaveGuard } from '../../ui/use-leave-guard.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { PinSheet } from '../../wallet/pin-prompt.tsx';
import { useStrings } from './strings.ts';

function NewCodeScreen({ recoveryCode }: { recoveryCode: string }): ReactElement {
  const t = useStrings();
  const device = useDevice();
  // A screenshot would be stolen with the phone.
  useEffect(() => device.preventScreenCapture(), [device]);
  const { leaveSheet, allowLeaving } = useLeaveGuard({
    isEnabled: true,
    question: { title: t('leaveTitle'), message: t('leaveAdvice') },
  });

  function closeScreen(): void {
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      title={t('recoveryCode')}
      onBack={null}
      footer={<Button label={t('writtenDown')} onPress={closeScreen} />}
    >
      <Text variant="heading" role="heading">
        {t('writeDownTitle')}
      </Text>
      <Panel>
        <Text variant="title" align="center" testID="recovery-code">
          {formatDigitGroups(recoveryCode)}
        </Text>
      </Panel>
      <Text color="textMuted">{t('writeDown')}</Text>
      <Banner tone="warning" message={t('neverShare')} />
      {leaveSheet}
    </Screen>
  );
}

export function RecoveryCodeScreen(): ReactElement {
  const t = useStrings();
  const { api } = useHolder();
  const homeQuery = useHome();
  const [isAskingPin, setIsAskingPin] = useState(false);
  const [recoveryCode, setRecoveryCode] = useState<string>();

  async function createCode(pin: string): Promise<void> {
    const response = await api.request('POST /recovery-code', { body: { pin } });
    setRecoveryCode(response.recoveryCode);
    void homeQuery.refetch();
  }

  if (recoveryCode) return <NewCodeScreen recoveryCode={recoveryCode} />;

  const hasCode = homeQuery.data !== undefined && !homeQuery.data.needsRecoveryCode;
  const footer = (
    <ConnectionGate>
      <Button
        label={t(hasCode ? 'replaceCode' : 'createCode')}
        onPress={() => setIsAskingPin(true)}
      />
    </ConnectionGate>
  );
  return (
    <>
      <Screen title={t('recoveryCode')} footer={footer}>
        <MessageState icon={KeyRound} title={t('codeIntroTitle')} message={t('codeIntro')} />
        {hasCode && <Banner message={t('codeExists')} />}
      </Screen>
      {isAskingPin && (
        <PinSheet
          message={t('codePinMessage')}
          onSubmit={createCode}
          onClose={() => setIsAskingPin(false)}
        />
      )}
    </>
  );
}
