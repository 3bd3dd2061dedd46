import { MAX_REASON_LENGTH } from '@fuel-card/domain/books';
import type { ReactElement } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { useStrings } from '../platform/strings.ts';
import { labelStrings } from './strings.ts';

export function ReasonInput({ helperText }: { helperText?: string }): ReactElement {
  const labels = useStrings(labelStrings);
  return (
    <TextInput
      source="reason"
      label={labels.reason}
      helperText={helperText}
      validate={[required(), maxLength(MAX_REASON_LENGTH)]}
      multiline
    />
  );
}
