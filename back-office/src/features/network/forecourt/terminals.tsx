import type { PairingCode, Terminal } from '@fuel-card/server/features/network/contract';
import { Card } from '@mui/material';
import { Link2 } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { required, TextInput, useRefresh } from 'react-admin';
import { api } from '../../../platform/api.ts';
import { useStrings } from '../../../platform/strings.ts';
import { ActionDialog } from '../../../ui/action-dialog.tsx';
import { Instant, RowLink, useFormatInstant } from '../../../ui/fields.tsx';
import { SearchFilter } from '../../../ui/list/filters.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { ListPage } from '../../../ui/list/list-page.tsx';
import { RelatedList } from '../../../ui/list/related-list.tsx';
import { Section } from '../../../ui/page.tsx';
import { SecretDialog } from '../../../ui/secret-dialog.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { ActiveBadge } from '../cells.tsx';
import { forecourtStrings } from './strings.ts';

const Column = ListColumn<Terminal>;

function RevokeButton({ terminal: { id, name } }: { terminal: Terminal }): ReactElement {
  const strings = useStrings(forecourtStrings);
  return (
    <ActionDialog
      label={strings.revoke}
      subject={name}
      description={strings.revokeEffect}
      variant="text"
      size="small"
      color="error"
      onSubmit={() => api.request('POST /staff/terminals/:id/revoke', { params: { id } })}
    />
  );
}

function TerminalColumns(): ReactElement {
  const strings = useStrings(forecourtStrings);
  const labels = useStrings(labelStrings);
  return (
    <>
      <Column source="name" label={strings.name} />
      <Column
        source="createdAt"
        label={strings.pairedAt}
        render={({ createdAt }) => <Instant instant={createdAt} />}
      />
      <Column
        source="revokedAt"
        label={labels.status}
        render={({ revokedAt }) => <ActiveBadge isActive={!revokedAt} labels={strings.statuses} />}
      />
      <Column
        label={labels.actions}
        align="right"
        render={(terminal) => !terminal.revokedAt && <RevokeButton terminal={terminal} />}
      />
    </>
  );
}

export function TerminalList(): ReactElement {
  const strings = useStrings(forecourtStrings);
  return (
    <ListPage
      title={strings.title}
      description={strings.description}
      emptyText={strings.noTerminals}
      sort={{ field: 'stationName', order: 'ASC' }}
      filters={<SearchFilter />}
    >
      <Column
        source="stationName"
        label={strings.station}
        render={({ stationId, stationName }) => (
          <RowLink to={`/stations/${stationId}`}>{stationName}</RowLink>
        )}
      />
      <TerminalColumns />
    </ListPage>
  );
}

function PairButton({ stationId }: { stationId: string }): ReactElement {
  const strings = useStrings(forecourtStrings);
  const formatInstant = useFormatInstant();
  const refresh = useRefresh();
  const [pairing, setPairing] = useState<PairingCode>();

  async function createCode(body: { terminalName: string }): Promise<void> {
    const params = { id: stationId };
    setPairing(await api.request('POST /staff/stations/:id/pairing-codes', { params, body }));
  }

  function closeCode(): void {
    setPairing(undefined);
    refresh();
  }

  return (
    <>
      <ActionDialog
        label={strings.pair}
        icon={Link2}
        submitLabel={strings.createCode}
        onSubmit={createCode}
      >
        <TextInput
          source="terminalName"
          label={strings.terminalName}
          helperText={strings.terminalNameHint}
          validate={required()}
          autoFocus
        />
      </ActionDialog>
      {pairing && (
        <SecretDialog
          title={strings.pairingCode}
          description={strings.describePairingCode(
            `${location.origin}/terminal`,
            formatInstant(pairing.expiresAt),
          )}
          secret={pairing.code}
          isLarge
          onClose={closeCode}
        />
      )}
    </>
  );
}

export function StationTerminals({ stationId }: { stationId: string }): ReactElement {
  const strings = useStrings(forecourtStrings);
  return (
    <Section title={strings.title} actions={<PairButton stationId={stationId} />}>
      <Card>
        <RelatedList
          resource="terminals"
          parentFilter={{ stationId }}
          sort={{ field: 'name', order: 'ASC' }}
          title={strings.title}
          emptyText={strings.noTerminals}
        >
          <TerminalColumns />
        </RelatedList>
      </Card>
    </Section>
  );
}
