import { Card, Tab, Tabs } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { api } from '../../../platform/api.ts';
import { useLanguage, useStrings } from '../../../platform/strings.ts';
import { formatPeriod } from '../../../ui/calendar/format-days.ts';
import { RelatedList } from '../../../ui/list/related-list.tsx';
import { Page } from '../../../ui/page.tsx';
import { QueryState } from '../../../ui/query-state.tsx';
import { ReviewColumns } from '../review/review-columns.tsx';
import { OutcomeFigures, StatementStatus } from './outcomes.tsx';
import { StatementLines } from './statement-lines.tsx';
import { statementStrings } from './strings.ts';

type TabName = keyof typeof statementStrings.en.tabs;

function StatementTabs({ statementId }: { statementId: string }): ReactElement {
  const { tabs, noExceptions } = useStrings(statementStrings);
  const [tabName, setTabName] = useState<TabName>('exceptions');
  return (
    <Card>
      <Tabs
        value={tabName}
        onChange={(_, name: TabName) => setTabName(name)}
        sx={{ borderBottom: 1, borderColor: 'divider' }}
      >
        <Tab value="exceptions" label={tabs.exceptions} />
        <Tab value="lines" label={tabs.lines} />
      </Tabs>
      <div role="tabpanel" aria-label={tabs[tabName]}>
        {tabName === 'exceptions' && (
          <RelatedList
            resource="review-items"
            parentFilter={{ statementId }}
            sort={{ field: 'kind', order: 'ASC' }}
            title={tabs.exceptions}
            emptyText={noExceptions}
          >
            <ReviewColumns />
          </RelatedList>
        )}
        {tabName === 'lines' && <StatementLines statementId={statementId} />}
      </div>
    </Card>
  );
}

export function StatementPage(): ReactElement {
  const strings = useStrings(statementStrings);
  const language = useLanguage();
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['statement', id],
    queryFn: () => api.request('GET /staff/statements/:id', { params: { id } }),
  });
  return (
    <QueryState query={query}>
      {(statement) => (
        <Page
          title={`${statement.operatorName} · ${formatPeriod(statement, language)}`}
          description={statement.fileName}
          actions={<StatementStatus {...statement} />}
          backLink={{ path: '/statements', label: strings.title }}
        >
          <OutcomeFigures totals={statement.totals} />
          <StatementTabs statementId={id} />
        </Page>
      )}
    </QueryState>
  );
}
