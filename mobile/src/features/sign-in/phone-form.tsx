import { parsePhone } from '@fuel-card/domain/phone';
import { isRefusal } from '@fuel-card/domain/refusal';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useLanguage } from '../../platform/i18n.ts';
import { useServices } from '../../platform/services.tsx';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { PhoneField } from '../../ui/number-fields.tsx';
import { useInputProblemStrings } from '../../ui/strings.ts';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { useErrorMessages } from '../../wallet/error-messages.ts';
import { useNetwork } from '../../wallet/network-query.ts';
import type { SentCode } from './code-sheet.tsx';
import { LanguageButton } from './language-button.tsx';
import { useStrings } from './strings.ts';

export function PhoneForm({
  onCodeSent,
}: {
  onCodeSent: (sentCode: SentCode) => void;
}): ReactElement {
  const t = useStrings();
  const tProblem = useInputProblemStrings();
  const { describeError } = useErrorMessages();
  const language = useLanguage();
  const { publicApi } = useServices();
  const network = useNetwork().data;
  const [phoneText, setPhoneText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sendCode(phone: string): Promise<SentCode> {
    try {
      return {
        phone,
        ...(await publicApi.request('POST /auth/otp', { body: { phone, language } })),
      };
    } catch (error) {
      if (!isRefusal(error, 'rate_limited') || error.refusal.reason !== 'resend_delay') throw error;
      // A code was sent less than a minute ago, and can still be entered.
      return { phone, resendAfterSeconds: error.refusal.retryAfterSeconds ?? 0 };
    }
  }

  const submission = useMutation({
    async mutationFn() {
      const phone = parsePhone(phoneText, network ?? (await publicApi.request('GET /network')));
      if (phone.isValid) onCodeSent(await sendCode(phone.value));
      else setErrorMessage(tProblem(phone.problem));
    },
    onMutate: () => setErrorMessage(undefined),
    onError: (error) => setErrorMessage(describeError(error)),
  });

  function changePhoneText(text: string): void {
    setPhoneText(text);
    setErrorMessage(undefined);
  }

  return (
    <>
      <PhoneField
        label={t('phone')}
        hint={t('phoneHint')}
        country={network?.country}
        value={phoneText}
        error={errorMessage}
        onChangeText={changePhoneText}
        onSubmitEditing={() => submission.mutate()}
      />
      <Column>
        <ConnectionGate>
          <Button label={t('sendCode')} isBusy={submission.isPending} onPress={submission.mutate} />
        </ConnectionGate>
        <LanguageButton />
      </Column>
    </>
  );
}
