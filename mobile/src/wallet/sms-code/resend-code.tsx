import { formatCountdown } from '@fuel-card/client/dates';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useDevice } from '../../platform/services.tsx';
import { useCountdown } from '../../platform/use-countdown.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { useErrorMessages } from '../error-messages.ts';
import type { CodeDelivery } from './request-code.ts';
import { useSmsCodeStrings } from './strings.ts';

function ResendDelay({ seconds, children }: { seconds: number; children: ReactNode }): ReactNode {
  const t = useSmsCodeStrings();
  const secondsLeft = useCountdown(seconds);
  if (secondsLeft === 0) return children;
  return (
    <Text variant="caption" color="textMuted">
      {t('resendIn', { countdown: formatCountdown(secondsLeft) })}
    </Text>
  );
}

export function ResendCode({ sendCode, resendAfterSeconds }: CodeDelivery): ReactElement {
  const t = useSmsCodeStrings();
  const { describeError } = useErrorMessages();
  const device = useDevice();
  const resend = useMutation({
    mutationFn: sendCode,
    onSuccess: () => device.showToast(t('codeResent')),
  });
  const delaySeconds = resend.isIdle ? resendAfterSeconds : (resend.data?.resendAfterSeconds ?? 0);
  return (
    <ResendDelay key={resend.status} seconds={delaySeconds}>
      {resend.error && <Banner tone="danger" message={describeError(resend.error)} />}
      <Button
        variant="text"
        label={t('resendCode')}
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
    </ResendDelay>
  );
}
