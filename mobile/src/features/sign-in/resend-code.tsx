import { formatCountdown } from '@fuel-card/client/dates';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useLanguage } from '../../platform/i18n.ts';
import { useServices } from '../../platform/services.tsx';
import { useCountdown } from '../../platform/use-countdown.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { useErrorMessages } from '../../wallet/error-messages.ts';
import type { SentCode } from './code-sheet.tsx';
import { useStrings } from './strings.ts';

function ResendDelay({ seconds, children }: { seconds: number; children: ReactNode }): ReactNode {
  const t = useStrings();
  const secondsLeft = useCountdown(seconds);
  if (secondsLeft === 0) return children;
  return (
    <Text variant="caption" color="textMuted">
      {t('resendIn', { countdown: formatCountdown(secondsLeft) })}
    </Text>
  );
}

export function ResendCode({ phone, resendAfterSeconds }: SentCode): ReactElement {
  const t = useStrings();
  const { describeError } = useErrorMessages();
  const language = useLanguage();
  const { publicApi, device } = useServices();
  const resend = useMutation({
    mutationFn: () => publicApi.request('POST /auth/otp', { body: { phone, language } }),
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
