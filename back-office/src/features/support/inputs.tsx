import { MAX_REASON_LENGTH } from '@fuel-card/domain/books';
import type { IdentityMethod } from '@fuel-card/domain/support';
import type { ReactElement } from 'react';
import { maxLength, RadioButtonGroupInput, required, TextInput } from 'react-admin';
import { toChoices, useStrings } from '../../platform/strings.ts';
import { supportStrings } from './strings.ts';

export interface LoggedReason {
  reason: string;
}

export interface IdentityCheck extends LoggedReason {
  identityMethod: IdentityMethod;
}

export function LoggedReasonInput(): ReactElement {
  const { reason, reasonHint } = useStrings(supportStrings);
  return (
    <TextInput
      source="reason"
      label={reason}
      helperText={reasonHint}
      validate={[required(), maxLength(MAX_REASON_LENGTH)]}
      multiline
    />
  );
}

export function IdentityCheckInputs(): ReactElement {
  const strings = useStrings(supportStrings);
  return (
    <>
      <RadioButtonGroupInput
        source="identityMethod"
        label={strings.identityMethod}
        choices={toChoices(strings.identityMethods)}
        translateChoice={false}
        validate={required()}
        row={false}
      />
      <LoggedReasonInput />
    </>
  );
}
