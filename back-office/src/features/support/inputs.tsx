import type { IdentityMethod } from '@fuel-card/domain/support';
import type { ReactElement } from 'react';
import { RadioButtonGroupInput, required } from 'react-admin';
import { toChoices, useStrings } from '../../platform/strings.ts';
import { ReasonInput } from '../../ui/reason-input.tsx';
import { supportStrings } from './strings.ts';

export interface LoggedReason {
  reason: string;
}

export interface IdentityCheck extends LoggedReason {
  identityMethod: IdentityMethod;
}

export function LoggedReasonInput(): ReactElement {
  const { reasonHint } = useStrings(supportStrings);
  return <ReasonInput helperText={reasonHint} />;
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
