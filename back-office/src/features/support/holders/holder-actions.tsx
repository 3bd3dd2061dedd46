import type { HolderRecord } from '@fuel-card/server/features/support/contract';
import { Link, Snowflake, Sun, Unlink } from 'lucide-react';
import type { ReactElement } from 'react';
import { BooleanInput, required, TextInput } from 'react-admin';
import { api } from '../../../platform/api.ts';
import { useStrings } from '../../../platform/strings.ts';
import { ActionDialog } from '../../../ui/action-dialog.tsx';
import {
  IdentityCheckInputs,
  LoggedReasonInput,
  type IdentityCheck,
  type LoggedReason,
} from '../inputs.tsx';
import { actionStrings } from './action-strings.ts';

export function HolderActions({ holder }: { holder: HolderRecord }): ReactElement {
  const strings = useStrings(actionStrings);
  const params = { id: holder.id };
  const isFrozen = holder.status === 'frozen';
  return (
    <>
      {holder.phone !== null && (
        <ActionDialog<LoggedReason>
          label={strings.detach}
          icon={Unlink}
          description={strings.detachEffect}
          onSubmit={(body) => api.request('POST /staff/holders/:id/detach-phone', { params, body })}
        >
          <LoggedReasonInput />
        </ActionDialog>
      )}
      {holder.phone === null && (
        <ActionDialog<IdentityCheck & { phone: string }>
          label={strings.attach}
          icon={Link}
          description={strings.attachEffect}
          onSubmit={(body) => api.request('POST /staff/holders/:id/attach-phone', { params, body })}
        >
          <TextInput
            source="phone"
            type="tel"
            label={strings.newPhone}
            validate={required()}
            autoComplete="off"
          />
          <IdentityCheckInputs />
        </ActionDialog>
      )}
      {!isFrozen && (
        <ActionDialog<LoggedReason & { revokesRecoveryCode: boolean }>
          label={strings.freeze}
          icon={Snowflake}
          color="error"
          description={strings.freezeEffect}
          onSubmit={(body) => api.request('POST /staff/holders/:id/freeze', { params, body })}
        >
          {holder.hasRecoveryCode && (
            <BooleanInput source="revokesRecoveryCode" label={strings.revokesRecoveryCode} />
          )}
          <LoggedReasonInput />
        </ActionDialog>
      )}
      {isFrozen && holder.hasRecoveryCode && (
        <ActionDialog<LoggedReason>
          label={strings.revokeCode}
          color="error"
          description={strings.revokeCodeEffect}
          onSubmit={({ reason }) =>
            api.request('POST /staff/holders/:id/freeze', {
              params,
              body: { reason, revokesRecoveryCode: true },
            })
          }
        >
          <LoggedReasonInput />
        </ActionDialog>
      )}
      {isFrozen && (
        <ActionDialog<IdentityCheck>
          label={strings.unfreeze}
          icon={Sun}
          description={strings.unfreezeEffect}
          onSubmit={(body) => api.request('POST /staff/holders/:id/unfreeze', { params, body })}
        >
          <IdentityCheckInputs />
        </ActionDialog>
      )}
    </>
  );
}
