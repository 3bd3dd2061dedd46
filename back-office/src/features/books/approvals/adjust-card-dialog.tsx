import type { ApprovalDetails } from '@fuel-card/server/wallet/approvals/contract';
import { Diff } from 'lucide-react';
import type { ReactElement } from 'react';
import { RadioButtonGroupInput } from 'react-admin';
import { api } from '../../../platform/api.ts';
import { toChoices, useStrings } from '../../../platform/strings.ts';
import { ApprovalDialog } from '../../../ui/approval/approval-dialog.tsx';
import { AmountInput } from '../../../ui/number-inputs.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { CardInput } from '../card-input.tsx';
import { approvalStrings } from './strings.ts';

export function AdjustCardDialog(): ReactElement {
  const strings = useStrings(approvalStrings);
  const { amount } = useStrings(labelStrings);
  return (
    <ApprovalDialog<ApprovalDetails['adjustment']>
      label={strings.adjust}
      icon={Diff}
      description={strings.adjustDescription}
      defaultValues={{ direction: 'credit' }}
      onRequest={(justification, { cardId, direction, amountUv }) =>
        api.request('POST /staff/approvals/adjustment', {
          body: { ...justification, details: { cardId, direction, amountUv } },
        })
      }
    >
      <CardInput />
      <RadioButtonGroupInput
        source="direction"
        label={strings.direction}
        choices={toChoices(strings.directions)}
        helperText={false}
      />
      <AmountInput source="amountUv" label={amount} />
    </ApprovalDialog>
  );
}
