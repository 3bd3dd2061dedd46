import type { ReactElement } from 'react';
import { required, TextInput } from 'react-admin';
import { useStrings } from '../platform/strings.ts';
import { shellStrings } from './strings.ts';

export function TotpCodeInput(): ReactElement {
  const strings = useStrings(shellStrings);
  return (
    <TextInput
      source="code"
      label={strings.code}
      helperText={strings.codeHint}
      validate={required()}
      autoComplete="one-time-code"
      slotProps={{ htmlInput: { inputMode: 'numeric' } }}
    />
  );
}
