import { Card } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api } from '../../../platform/api.ts';
import { useSession } from '../../../platform/session.ts';
import { useStrings } from '../../../platform/strings.ts';
import { MonthPicker, useSelectedMonth } from '../../../ui/calendar/month-picker.tsx';
import { Page } from '../../../ui/page.tsx';
import { EmptyState, QueryState } from '../../../ui/query-state.tsx';
import { ClosingChecklist } from './closing-checklist.tsx';
import { ExportButton } from './export-button.tsx';
import { trialBalanceStrings } from './strings.ts';
import { TrialBalanceTable } from './trial-balance-table.tsx';

export function TrialBalancePage(): ReactElement {
  const strings = useStrings(trialBalanceStrings);
  const { network } = useSession();
  const month = useSelectedMonth();
  const query = useQuery({
    queryKey: ['trial-balance', month],
    queryFn: ({ signal }) => api.request('GET /staff/trial-balance', { query: { month }, signal }),
  });
  const actions = (
    <>
      <MonthPicker />
      <ExportButton
        requestFile={(language) =>
          api.request('GET /staff/trial-balance/export', { query: { month, language } })
        }
      />
    </>
  );
  return (
    <Page
      title={strings.title}
      description={strings.describeZone(network.timeZone)}
      actions={actions}
    >
      <QueryState query={query}>
        {(trialBalance) => (
          <>
            <ClosingChecklist trialBalance={trialBalance} />
            <Card>
              {trialBalance.rows.length > 0 ? (
                <TrialBalanceTable rows={trialBalance.rows} />
              ) : (
                <EmptyState text={strings.empty} />
              )}
            </Card>
          </>
        )}
      </QueryState>
    </Page>
  );
}
