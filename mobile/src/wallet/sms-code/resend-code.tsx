import { formatCountdown } from '@fuel-card/client/dates';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useDevice } from '../../platform/services.tsx';
import { useCountdown } from '../../platform/use-countdown.ts';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { RequestErrorBanner } from '../request-error-banner.tsx';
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
  const device = useDevice();
  const resend = useMutation({
    mutationFn: sendCode,
    onSuccess: () => device.showToast(t('codeResent')),
  });
  const delaySeconds = resend.isIdle ? resendAfterSeconds : (resend.data?.resendAfterSeconds ?? 0);
  return (
    <ResendDelay key={resend.status} seconds={delaySeconds}>
      <RequestErrorBanner error={resend.error} />
      <Button
        variant="text"
        label={t('resendCode')}
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
    </ResendDelay>
  );
}
