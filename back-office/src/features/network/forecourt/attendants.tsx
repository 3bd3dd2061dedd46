import type { Attendant, IssuedPin } from '@fuel-card/server/features/network/contract';
import { Card } from '@mui/material';
import { UserPlus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { required, TextInput } from 'react-admin';
import { api } from '../../../platform/api.ts';
import { useStrings } from '../../../platform/strings.ts';
import { ActionDialog } from '../../../ui/action-dialog.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { RelatedList } from '../../../ui/list/related-list.tsx';
import { Section } from '../../../ui/page.tsx';
import { SecretDialog } from '../../../ui/secret-dialog.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { forecourtStrings } from './strings.ts';

const Column = ListColumn<Attendant>;

interface AttendantActionsProps {
  attendant: Attendant;
  onPinIssued: (issuedPin: IssuedPin) => void;
}

function AttendantActions({ attendant, onPinIssued }: AttendantActionsProps): ReactElement {
  const strings = useStrings(forecourtStrings);
  const params = { id: attendant.id };
  return (
    <>
      <ActionDialog
        label={strings.resetPin}
        subject={attendant.name}
        description={strings.resetPinEffect}
        variant="text"
        size="small"
        onSubmit={async () =>
          onPinIssued(await api.request('POST /staff/attendants/:id/reset-pin', { params }))
        }
      />
      <ActionDialog
        label={strings.remove}
        subject={attendant.name}
        description={strings.removeEffect}
        variant="text"
        size="small"
        color="error"
        onSubmit={() => api.request('DELETE /staff/attendants/:id', { params })}
      />
    </>
  );
}

export function StationAttendants({ stationId }: { stationId: string }): ReactElement {
  const strings = useStrings(forecourtStrings);
  const labels = useStrings(labelStrings);
  const [issuedPin, setIssuedPin] = useState<IssuedPin>();

  async function addSupervisor(body: { name: string }): Promise<void> {
    const params = { id: stationId };
    setIssuedPin(await api.request('POST /staff/stations/:id/supervisors', { params, body }));
  }

  function renderStatus({ hasTemporaryPin }: Attendant): ReactElement {
    if (hasTemporaryPin) return <StatusBadge tone="warning" label={strings.temporaryPin} />;
    return <StatusBadge tone="success" label={strings.statuses.true} />;
  }

  const addButton = (
    <ActionDialog
      label={strings.addSupervisor}
      icon={UserPlus}
      submitLabel={strings.add}
      onSubmit={addSupervisor}
    >
      <TextInput source="name" label={strings.name} validate={required()} autoFocus />
    </ActionDialog>
  );
  return (
    <Section title={strings.team} description={strings.teamHint} actions={addButton}>
      <Card>
        <RelatedList
          resource="attendants"
          parentFilter={{ stationId }}
          sort={{ field: 'name', order: 'ASC' }}
          title={strings.team}
          emptyText={strings.noAttendants}
        >
          <Column source="name" label={strings.name} />
          <Column source="role" label={strings.role} render={({ role }) => strings.roles[role]} />
          <Column label={labels.status} render={renderStatus} />
          <Column
            label={labels.actions}
            align="right"
            sx={{ whiteSpace: 'nowrap' }}
            render={(attendant) => (
              <AttendantActions attendant={attendant} onPinIssued={setIssuedPin} />
            )}
          />
        </RelatedList>
      </Card>
      {issuedPin && (
        <SecretDialog
          title={strings.temporaryPin}
          description={strings.temporaryPinHint}
          secret={issuedPin.temporaryPin}
          isLarge
          onClose={() => setIssuedPin(undefined)}
        />
      )}
    </Section>
  );
}
