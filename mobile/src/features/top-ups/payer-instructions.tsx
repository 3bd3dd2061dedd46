import { formatCountdown } from '@fuel-card/client/dates';
import type { TopUpProgress } from '@fuel-card/server/features/top-ups/contract';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { goHome } from '../../platform/navigation.ts';
import { useDevice } from '../../platform/services.tsx';
import { useCountdown } from '../../platform/use-countdown.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Button } from '../../ui/button.tsx';
import { DetailRows } from '../../ui/detail-rows.tsx';
import { Panel } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState } from '../../ui/states.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { Text } from '../../ui/text.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { useStrings } from './strings.ts';

interface Instructions {
  title: string;
  message: string;
  link?: { label: string; url: string };
}

function useInstructions({ transaction, nextAction }: TopUpProgress): Instructions {
  const t = useStrings();
  const { formatUv } = useFormatters();
  const operator = transaction.counterpartyName ?? 'Mobile Money';
  const amount = formatUv(transaction.amountUv + transaction.feeUv);

  switch (nextAction?.type) {
    case undefined:
      return { title: t('waitingHeading', { operator }), message: t('waitingAdvice') };
    case 'prompt':
      return { title: t('promptHeading'), message: t('promptAdvice', { operator, amount }) };
    case 'ussd': {
      const { ussdCode } = nextAction;
      return {
        title: t('ussdHeading', { ussdCode }),
        message: t('ussdAdvice', { operator, amount }),
        link: { label: t('dial', { ussdCode }), url: `tel:${encodeURIComponent(ussdCode)}` },
      };
    }
    case 'redirect':
      return {
        title: t('redirectHeading', { operator }),
        message: t('redirectAdvice', { operator, amount }),
        link: { label: t('openOperator', { operator }), url: nextAction.url },
      };
  }
}

export function PayerInstructions({ progress }: { progress: TopUpProgress }): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const { formatUv } = useFormatters();
  const device = useDevice();
  const { link, ...text } = useInstructions(progress);
  const secondsLeft = useCountdown(progress.expiresInSeconds);
  const { amountUv, feeUv } = progress.transaction;

  function openLink(url: string): void {
    device.openUrl(url).catch(() => device.showToast(t('cannotOpen'), 'error'));
  }

  const footer = (
    <>
      {link && <Button label={link.label} onPress={() => openLink(link.url)} />}
      <Button variant="secondary" label={tCommon('backToHome')} onPress={goHome} />
    </>
  );
  return (
    <Screen title={t('pendingTitle')} footer={footer}>
      <MessageState icon={Smartphone} tone="warning" {...text} />
      <Panel>
        <DetailRows
          details={[
            { label: t('youPay'), value: formatUv(amountUv + feeUv) },
            { label: t('youReceive'), value: formatUv(amountUv) },
            { label: t('timeLeft'), value: formatCountdown(secondsLeft) },
          ]}
        />
      </Panel>
      <ConnectionGate>
        <Text variant="caption" color="textMuted" align="center">
          {t('safeToLeave')}
        </Text>
      </ConnectionGate>
    </Screen>
  );
}
