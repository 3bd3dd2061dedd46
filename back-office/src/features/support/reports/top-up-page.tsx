import { formatNumber } from '@fuel-card/domain/format';
import { formatPhone } from '@fuel-card/domain/phone';
import { getReceiptNumber } from '@fuel-card/domain/transaction';
import type { TopUpRecord } from '@fuel-card/server/features/support/contract';
import { Button } from '@mui/material';
import { useMutation, useQuery } from '@tanstack/react-query';
import { RefreshCw } from 'lucide-react';
import type { ReactElement } from 'react';
import { useRefresh } from 'react-admin';
import { useParams } from 'react-router-dom';
import { api } from '../../../platform/api.ts';
import { useDescribeError } from '../../../platform/errors.ts';
import { useSession } from '../../../platform/session.ts';
import { useLanguage, useStrings } from '../../../platform/strings.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Amount, Instant } from '../../../ui/fields.tsx';
import { Page, Section } from '../../../ui/page.tsx';
import { QueryState } from '../../../ui/query-state.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { Facts } from '../facts.tsx';
import { RecordTable } from '../record-table.tsx';
import { ReportSection } from './report-section.tsx';
import { reportStrings, topUpStrings } from './strings.ts';

const STATUS_TONES = {
  pending: 'warning',
  succeeded: 'success',
  failed: 'danger',
  timed_out: 'danger',
} as const;

function GatewayEvents({ events }: Pick<TopUpRecord, 'events'>): ReactElement {
  const strings = useStrings(topUpStrings);
  const labels = useStrings(labelStrings);
  const language = useLanguage();
  return (
    <Section title={strings.events}>
      <RecordTable
        title={strings.events}
        emptyText={strings.noEvents}
        rows={events}
        columns={{
          [labels.date]: ({ createdAt }) => <Instant instant={createdAt} />,
          [strings.source]: ({ source }) => strings.sources[source],
          [strings.result]: ({ status }) => strings.results[status],
          [labels.amount]: ({ amount }) => amount && formatNumber(amount, language),
          [strings.operatorTransactionId]: ({ operatorTransactionId }) => operatorTransactionId,
          [labels.reason]: ({ reason }) => reason,
          [strings.effect]: ({ effect }) => strings.effects[effect],
        }}
      />
    </Section>
  );
}

function TopUpDetails({ topUp }: { topUp: TopUpRecord }): ReactElement {
  const strings = useStrings(topUpStrings);
  const labels = useStrings(labelStrings);
  const { operator } = useStrings(reportStrings);
  const { country } = useSession().network;
  const describeError = useDescribeError();
  const refresh = useRefresh();
  const { id, status, payerPhone } = topUp;
  const statusQuery = useMutation({
    mutationFn: () => api.request('POST /staff/top-ups/:id/query', { params: { id } }),
    onSuccess: refresh,
  });
  return (
    <Page
      title={`${strings.title} ${getReceiptNumber(id)}`}
      backLink={{ path: `/holders/${topUp.cardId}`, label: topUp.holderName || labels.holder }}
      actions={
        <Button
          variant="contained"
          startIcon={<RefreshCw size={18} />}
          loading={statusQuery.isPending}
          onClick={() => statusQuery.mutate()}
        >
          {strings.query}
        </Button>
      }
    >
      {statusQuery.data && (
        <Banner severity="info">{strings.answers[statusQuery.data.answer]}</Banner>
      )}
      {statusQuery.error && <Banner severity="error">{describeError(statusQuery.error)}</Banner>}
      <Section title={strings.title}>
        <Facts
          facts={{
            [labels.status]: (
              <StatusBadge tone={STATUS_TONES[status]} label={strings.statuses[status]} />
            ),
            [labels.date]: <Instant instant={topUp.createdAt} />,
            [labels.amount]: <Amount amountUv={topUp.amount} />,
            [strings.fee]: <Amount amountUv={topUp.feeUv} />,
            [operator]: topUp.operatorName,
            [strings.payer]: payerPhone && formatPhone(payerPhone, country),
            [strings.reference]: id,
          }}
        />
      </Section>
      {topUp.report && <ReportSection topUpId={id} report={topUp.report} />}
      <GatewayEvents events={topUp.events} />
    </Page>
  );
}

export function TopUpPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['top-up', id],
    queryFn: () => api.request('GET /staff/top-ups/:id', { params: { id } }),
  });
  return (
    <QueryState query={query}>
      {(topUp) => <TopUpDetails key={topUp.id} topUp={topUp} />}
    </QueryState>
  );
}
