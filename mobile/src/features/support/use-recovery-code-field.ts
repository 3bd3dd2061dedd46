import { formatDigitGroups } from '@fuel-card/domain/format';
import { RECOVERY_CODE_LENGTH } from '@fuel-card/domain/support';
import { useState } from 'react';
import type { TextFieldProps } from '../../ui/text-field.tsx';
import { useStrings } from './strings.ts';

interface RecoveryCodeField {
  props: TextFieldProps;
  /** Shows an error and returns false if the code is incomplete. */
  validate: () => boolean;
  setError: (message: string) => void;
}

export function useRecoveryCodeField(): RecoveryCodeField {
  const t = useStrings();
  const [digits, setDigits] = useState('');
  const [error, setError] = useState<string>();
  return {
    props: {
      label: t('recoveryCode'),
      variant: 'heading',
      inputMode: 'numeric',
      autoComplete: 'off',
      value: formatDigitGroups(digits),
      error,
      onChangeText(text) {
        setDigits(text.replace(/\D/g, '').slice(0, RECOVERY_CODE_LENGTH));
        setError(undefined);
      },
    },
    validate() {
      const isComplete = digits.length === RECOVERY_CODE_LENGTH;
      setError(isComplete ? undefined : t('codeIncomplete'));
      return isComplete;
    },
    setError,
  };
}
