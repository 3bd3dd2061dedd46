import { formatPhone } from '@fuel-card/domain/phone';
import type { HolderRecord } from '@fuel-card/server/features/support/contract';
import { useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { api } from '../../../platform/api.ts';
import { useSession } from '../../../platform/session.ts';
import { useStrings } from '../../../platform/strings.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Instant, useFormatInstant } from '../../../ui/fields.tsx';
import { Figure, FigureRow } from '../../../ui/figures.tsx';
import { Page, Section } from '../../../ui/page.tsx';
import { QueryState } from '../../../ui/query-state.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { Facts } from '../facts.tsx';
import { RecordTable } from '../record-table.tsx';
import { HolderRecovery } from '../recovery/holder-recovery.tsx';
import { supportStrings } from '../strings.ts';
import { CardStatusBadge } from './card-status-badge.tsx';
import { HolderActions } from './holder-actions.tsx';
import { HolderTransactions } from './holder-transactions.tsx';
import { holderStrings, searchStrings } from './strings.ts';

interface HolderProps {
  holder: HolderRecord;
}

function Warnings({ holder }: HolderProps): ReactElement[] {
  const strings = useStrings(holderStrings);
  const formatInstant = useFormatInstant();
  const warnings = compact([
    holder.isRecoveryRequired && strings.recoveryRequired,
    holder.areSignInsClosed && strings.signInsClosed,
    holder.lockedOutUntil && strings.describeLockout(formatInstant(holder.lockedOutUntil)),
    holder.pumpOnlyUntil && strings.describePumpOnly(formatInstant(holder.pumpOnlyUntil)),
    holder.hasApprovedRefund && strings.approvedRefund,
  ]);
  return warnings.map((warning) => (
    <Banner key={warning} severity="warning">
      {warning}
    </Banner>
  ));
}

function HolderDetails({ holder }: HolderProps): ReactElement {
  const strings = useStrings(holderStrings);
  const labels = useStrings(labelStrings);
  const { device, unnamedDevice } = useStrings(supportStrings);
  const { title: searchTitle } = useStrings(searchStrings);
  const { country } = useSession().network;
  const isClosed = holder.status === 'closed';
  return (
    <Page
      title={isClosed ? strings.statuses.closed : holder.fullName}
      backLink={{ path: '/holders', label: searchTitle }}
      actions={!isClosed && <HolderActions holder={holder} />}
    >
      <Warnings holder={holder} />
      <FigureRow>
        <Figure label={strings.balance} value={holder.balanceUv} unit="UV" />
        <Figure label={strings.available} value={holder.availableUv} unit="UV" />
        <Figure label={strings.points} value={holder.pointsBalance} />
      </FigureRow>
      <Section title={strings.card}>
        <Facts
          facts={{
            [labels.status]: <CardStatusBadge status={holder.status} />,
            [strings.phone]: holder.phone ? formatPhone(holder.phone, country) : strings.noPhone,
            [strings.city]: holder.city,
            [strings.company]: holder.companyName,
            [strings.signedUp]: <Instant instant={holder.createdAt} isDateOnly />,
            [strings.recoveryCode]: holder.hasRecoveryCode
              ? strings.recoveryCodeSet
              : strings.recoveryCodeMissing,
          }}
        />
      </Section>
      <HolderRecovery cardId={holder.id} />
      <Section title={strings.sessions}>
        <RecordTable
          title={device}
          emptyText={strings.noSessions}
          rows={holder.sessions}
          columns={{
            [device]: ({ deviceName }) => deviceName ?? unnamedDevice,
            [labels.date]: ({ createdAt }) => <Instant instant={createdAt} />,
            [strings.proof]: ({ hasProvedPin }) =>
              hasProvedPin ? (
                <StatusBadge tone="success" label={strings.pinProved} />
              ) : (
                <StatusBadge tone="warning" label={strings.smsOnly} />
              ),
          }}
        />
      </Section>
      <HolderTransactions cardId={holder.id} />
    </Page>
  );
}

export function HolderPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['holder', id],
    queryFn: () => api.request('GET /staff/holders/:id', { params: { id } }),
  });
  return (
    <QueryState query={query}>
      {(holder) => <HolderDetails key={holder.id} holder={holder} />}
    </QueryState>
  );
}
