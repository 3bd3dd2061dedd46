import type {
  Invitation,
  StaffIdentity,
  StaffMember,
} from '@fuel-card/server/features/staff/contract';
import { KeyRound, UserPlus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { RadioButtonGroupInput, required, TextInput } from 'react-admin';
import { api } from '../../platform/api.ts';
import { toChoices, useStrings } from '../../platform/strings.ts';
import { ActionDialog } from '../../ui/action-dialog.tsx';
import { useFormatInstant } from '../../ui/fields.tsx';
import { SecretDialog } from '../../ui/secret-dialog.tsx';
import { staffStrings } from './strings.ts';

export function RoleInput(): ReactElement {
  const strings = useStrings(staffStrings);
  return (
    <RadioButtonGroupInput
      source="role"
      label={strings.role}
      choices={toChoices(strings.roleScopes)}
      validate={required()}
      row={false}
    />
  );
}

function InvitationDialog({
  invitation,
  onClose,
}: {
  invitation: Invitation;
  onClose: () => void;
}): ReactElement {
  const strings = useStrings(staffStrings);
  const formatInstant = useFormatInstant();
  return (
    <SecretDialog
      title={strings.linkTitle}
      description={strings.describeLink(formatInstant(invitation.expiresAt))}
      // In the fragment, the token reaches no server's or proxy's log.
      secret={new URL(`#/enrol/${invitation.enrolmentToken}`, location.href).href}
      onClose={onClose}
    />
  );
}

export function InviteButton(): ReactElement {
  const strings = useStrings(staffStrings);
  const [invitation, setInvitation] = useState<Invitation>();
  return (
    <>
      <ActionDialog<StaffIdentity>
        label={strings.invite}
        icon={UserPlus}
        variant="contained"
        submitLabel={strings.createLink}
        onSubmit={async (body) => setInvitation(await api.request('POST /staff/members', { body }))}
      >
        <TextInput source="fullName" label={strings.fullName} validate={required()} autoFocus />
        <TextInput source="email" type="email" label={strings.email} validate={required()} />
        <RoleInput />
      </ActionDialog>
      {invitation && (
        <InvitationDialog invitation={invitation} onClose={() => setInvitation(undefined)} />
      )}
    </>
  );
}

export function ResetAccessButton({ member }: { member: StaffMember }): ReactElement {
  const strings = useStrings(staffStrings);
  const [invitation, setInvitation] = useState<Invitation>();
  const params = { id: member.id };
  return (
    <>
      <ActionDialog
        label={strings.reset}
        icon={KeyRound}
        color="error"
        subject={member.fullName}
        description={strings.resetEffect}
        onSubmit={async () =>
          setInvitation(await api.request('POST /staff/members/:id/reset', { params }))
        }
      />
      {invitation && (
        <InvitationDialog invitation={invitation} onClose={() => setInvitation(undefined)} />
      )}
    </>
  );
}
