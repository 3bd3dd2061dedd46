import type { QueuedRecoveryRequest } from '@fuel-card/server/features/support/contract';
import type { ReactElement, ReactNode } from 'react';
import { required, TextInput } from 'react-admin';
import { api } from '../../../platform/api.ts';
import { useStrings } from '../../../platform/strings.ts';
import { ActionDialog } from '../../../ui/action-dialog.tsx';
import { Instant } from '../../../ui/fields.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import {
  IdentityCheckInputs,
  LoggedReasonInput,
  type IdentityCheck,
  type LoggedReason,
} from '../inputs.tsx';
import { supportStrings } from '../strings.ts';
import { recoveryStrings } from './strings.ts';

const STATUS_TONES = {
  pending: 'warning',
  approved: 'success',
  completed: 'success',
  cancelled: 'neutral',
  rejected: 'danger',
  expired: 'neutral',
} as const;

function RequestActions({ id, status, holderName }: QueuedRecoveryRequest): ReactElement {
  const strings = useStrings(recoveryStrings);
  const params = { id };
  const dialogProps = { subject: holderName, variant: 'text', size: 'small' } as const;
  return (
    <>
      {status === 'pending' && (
        <ActionDialog<IdentityCheck & { requestNumber: string }>
          {...dialogProps}
          label={strings.approve}
          description={strings.approveEffect}
          onSubmit={(body) =>
            api.request('POST /staff/recovery-requests/:id/approve', { params, body })
          }
        >
          <TextInput
            source="requestNumber"
            label={strings.requestNumber}
            helperText={strings.requestNumberHint}
            validate={required()}
            autoComplete="off"
          />
          <IdentityCheckInputs />
        </ActionDialog>
      )}
      {(status === 'pending' || status === 'approved') && (
        <ActionDialog<LoggedReason>
          {...dialogProps}
          label={strings.reject}
          description={strings.rejectEffect}
          color="error"
          onSubmit={(body) =>
            api.request('POST /staff/recovery-requests/:id/reject', { params, body })
          }
        >
          <LoggedReasonInput />
        </ActionDialog>
      )}
    </>
  );
}

/** The cell renderers that the queue and a holder's page share, keyed by their headers. */
export function useRequestColumns(): Record<string, (request: QueuedRecoveryRequest) => ReactNode> {
  const strings = useStrings(recoveryStrings);
  const labels = useStrings(labelStrings);
  const { device, unnamedDevice } = useStrings(supportStrings);
  return {
    [labels.date]: ({ createdAt }) => <Instant instant={createdAt} />,
    [device]: ({ deviceName }) => deviceName ?? unnamedDevice,
    [labels.status]: ({ status }) => (
      <StatusBadge tone={STATUS_TONES[status]} label={strings.statuses[status]} />
    ),
    [strings.readyAt]: ({ readyAt }) => <Instant instant={readyAt} />,
    [labels.actions]: (request) => <RequestActions {...request} />,
  };
}
