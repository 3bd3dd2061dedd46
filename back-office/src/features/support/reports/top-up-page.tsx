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
import { Facts, RecordTable } from '../record-parts.tsx';
import { supportStrings } from '../strings.ts';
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
  const common = useStrings(supportStrings);
  const language = useLanguage();
  return (
    <Section title={strings.events}>
      <RecordTable
        title={strings.events}
        emptyText={strings.noEvents}
        rows={events}
        columns={{
          [common.date]: ({ createdAt }) => <Instant instant={createdAt} />,
          [strings.source]: ({ source }) => strings.sources[source],
          [strings.result]: ({ status }) => strings.results[status],
          [common.amount]: ({ amount }) => amount && formatNumber(amount, language),
          [strings.operatorTransactionId]: ({ operatorTransactionId }) => operatorTransactionId,
          [common.reason]: ({ reason }) => reason,
          [strings.effect]: ({ effect }) => strings.effects[effect],
        }}
      />
    </Section>
  );
}

function TopUpDetails({ topUp }: { topUp: TopUpRecord }): ReactElement {
  const strings = useStrings(topUpStrings);
  const common = useStrings(supportStrings);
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
      backLink={{ path: `/holders/${topUp.cardId}`, label: topUp.holderName || common.holder }}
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
            [common.status]: (
              <StatusBadge tone={STATUS_TONES[status]} label={strings.statuses[status]} />
            ),
            [common.date]: <Instant instant={topUp.createdAt} />,
            [common.amount]: <Amount amountUv={topUp.amount} />,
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
