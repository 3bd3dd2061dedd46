import { parsePhone } from '@fuel-card/domain/phone';
import { useMutation } from '@tanstack/react-query';
import { useState, type ComponentProps } from 'react';
import { useLanguage } from '../../platform/i18n.ts';
import { useServices } from '../../platform/services.tsx';
import type { PhoneField } from '../../ui/number-fields.tsx';
import { useInputProblemStrings } from '../../ui/strings.ts';
import { useErrorMessages } from '../error-messages.ts';
import { useNetwork } from '../network-query.ts';
import { requestCode, type SentCode } from './request-code.ts';

interface PhoneForm {
  fieldProps: Omit<ComponentProps<typeof PhoneField>, 'label'>;
  isSubmitting: boolean;
  submit: () => void;
}

/** The state of a form that sends an SMS code to the number typed. */
export function usePhoneForm(
  onCodeSent: (sentCode: SentCode) => void,
  findProblem?: (phone: string) => string | undefined,
): PhoneForm {
  const tProblem = useInputProblemStrings();
  const { describeError } = useErrorMessages();
  const language = useLanguage();
  const { publicApi } = useServices();
  const network = useNetwork().data;
  const [phoneText, setPhoneText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const submission = useMutation({
    async mutationFn() {
      const result = parsePhone(phoneText, network ?? (await publicApi.request('GET /network')));
      const problem = result.isValid ? findProblem?.(result.value) : tProblem(result.problem);
      setErrorMessage(problem);
      if (!result.isValid || problem) return;
      const body = { phone: result.value, language };
      const delivery = await requestCode(() => publicApi.request('POST /auth/otp', { body }));
      onCodeSent({ ...delivery, phone: result.value });
    },
    onError: (error) => setErrorMessage(describeError(error)),
  });

  function changePhoneText(text: string): void {
    setPhoneText(text);
    setErrorMessage(undefined);
  }

  const submit = (): void => submission.mutate();
  return {
    fieldProps: {
      country: network?.country,
      value: phoneText,
      error: errorMessage,
      onChangeText: changePhoneText,
      onSubmitEditing: submit,
    },
    isSubmitting: submission.isPending,
    submit,
  };
}
