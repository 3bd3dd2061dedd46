import { MAX_REFERENCE_LENGTH } from '@fuel-card/domain/books';
import type { Justification } from '@fuel-card/server/wallet/approvals/contract';
import type { ComponentProps, ReactElement } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { useStrings } from '../../platform/strings.ts';
import { ActionDialog } from '../action-dialog.tsx';
import { ReasonInput } from '../reason-input.tsx';
import { approvalRequestStrings } from './strings.ts';

type ApprovalDialogProps<Values> = Omit<ComponentProps<typeof ActionDialog<Values>>, 'onSubmit'> & {
  onRequest: (justification: Justification, values: Values) => Promise<unknown>;
};

/** Asks a second person to approve a movement of money. `children` are the kind's own inputs. */
export function ApprovalDialog<Values = object>({
  onRequest,
  children,
  ...dialogProps
}: ApprovalDialogProps<Values>): ReactElement {
  const strings = useStrings(approvalRequestStrings);

  function sendRequest(values: Values): Promise<unknown> {
    const { reason, reference } = values as Justification;
    return onRequest({ reason, reference }, values);
  }

  return (
    <ActionDialog<Values>
      submitLabel={strings.submit}
      successText={strings.requested}
      onSubmit={sendRequest}
      {...dialogProps}
    >
      {children}
      <ReasonInput />
      <TextInput
        source="reference"
        label={strings.reference}
        helperText={strings.referenceHint}
        validate={[required(), maxLength(MAX_REFERENCE_LENGTH)]}
        autoComplete="off"
      />
    </ActionDialog>
  );
}
