import type { StaffMember } from '@fuel-card/server/features/staff/contract';
import type { ReactElement, ReactNode } from 'react';
import { BooleanInput, required, TextInput } from 'react-admin';
import { useSession } from '../../platform/session.ts';
import { useStrings } from '../../platform/strings.ts';
import { Instant, RowLink } from '../../ui/fields.tsx';
import { SearchFilter, SelectFilter } from '../../ui/list/filters.tsx';
import { ListColumn } from '../../ui/list/list-column.tsx';
import { ListPage } from '../../ui/list/list-page.tsx';
import { Section } from '../../ui/page.tsx';
import { EditPage } from '../../ui/record-page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { labelStrings, uiStrings } from '../../ui/strings.ts';
import { InviteButton, ResetAccessButton, RoleInput } from './invitations.tsx';
import { staffStrings } from './strings.ts';

const STATUS_TONES = {
  invited: 'warning',
  enrolled: 'success',
  locked: 'danger',
  deactivated: 'neutral',
} as const;

const Column = ListColumn<StaffMember>;

export function MemberList(): ReactElement {
  const strings = useStrings(staffStrings);
  const labels = useStrings(labelStrings);
  const { roles } = useStrings(uiStrings);
  return (
    <ListPage
      title={strings.title}
      description={strings.description}
      emptyText={strings.empty}
      sort={{ field: 'fullName', order: 'ASC' }}
      rowClick="edit"
      actions={<InviteButton />}
      filters={
        <>
          <SearchFilter />
          <SelectFilter source="role" label={strings.role} options={roles} />
        </>
      }
    >
      <Column
        source="fullName"
        label={strings.fullName}
        render={({ id, fullName }) => <RowLink to={`/members/${id}`}>{fullName}</RowLink>}
      />
      <Column source="email" label={strings.email} />
      <Column source="role" label={strings.role} render={({ role }) => roles[role]} />
      <Column
        source="lastSignInAt"
        label={strings.lastSignIn}
        render={({ lastSignInAt }) => <Instant instant={lastSignInAt} />}
      />
      <Column
        source="status"
        label={labels.status}
        render={({ status }) => (
          <StatusBadge tone={STATUS_TONES[status]} label={strings.statuses[status]} />
        )}
      />
    </ListPage>
  );
}

export function MemberEdit(): ReactElement {
  const strings = useStrings(staffStrings);
  const session = useSession();

  function renderResetSection(member: StaffMember): ReactNode {
    if (member.id === session.member.id) return null;
    return (
      <Section
        title={strings.lostAccess}
        description={member.email}
        actions={<ResetAccessButton member={member} />}
      />
    );
  }

  return (
    <EditPage<StaffMember>
      listTitle={strings.title}
      getTitle={({ fullName }) => fullName}
      renderRelated={renderResetSection}
    >
      <Section title={strings.identity}>
        <TextInput source="fullName" label={strings.fullName} validate={required()} />
        <RoleInput />
        <BooleanInput source="active" label={strings.active} helperText={false} />
      </Section>
    </EditPage>
  );
}
