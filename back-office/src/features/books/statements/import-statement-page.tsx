import { addMonths } from '@fuel-card/domain/month';
import { getMonthPeriod } from '@fuel-card/domain/period';
import type { Statement, StatementPreview } from '@fuel-card/server/features/books/contract';
import { Card, TextField } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { FileUp } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useNotify, useRedirect } from 'react-admin';
import { api } from '../../../platform/api.ts';
import { useStrings } from '../../../platform/strings.ts';
import { Banner } from '../../../ui/banner.tsx';
import { useCurrentMonth } from '../../../ui/calendar/month-picker.tsx';
import { ImportWizard } from '../../../ui/import/import-wizard.tsx';
import { InputRow, Page } from '../../../ui/page.tsx';
import { EmptyState, QueryState } from '../../../ui/query-state.tsx';
import { PeriodInputs } from '../period-inputs.tsx';
import { OutcomeFigures } from './outcomes.tsx';
import { statementStrings } from './strings.ts';

function ReconciliationPreview({
  totals,
  otherOperatorLineCount = 0,
}: StatementPreview): ReactNode {
  const strings = useStrings(statementStrings);
  if (!totals) return null;
  return (
    <>
      <OutcomeFigures totals={totals} />
      {otherOperatorLineCount > 0 && (
        <Banner severity="info">{strings.describeOtherOperator(otherOperatorLineCount)}</Banner>
      )}
      {totals.credited_not_paid.lineCount > totals.matched.lineCount && (
        <Banner severity="warning">{strings.mostlyUnpaid}</Banner>
      )}
    </>
  );
}

function StatementImport({
  operators,
}: {
  operators: { id: string; name: string }[];
}): ReactElement {
  const strings = useStrings(statementStrings);
  const notify = useNotify();
  const redirect = useRedirect();
  const [operatorId, setOperatorId] = useState('');
  const [period, setPeriod] = useState(getMonthPeriod(addMonths(useCurrentMonth(), -1)));
  const settings = { operatorId, ...period };

  function showStatement({ id }: Statement): void {
    notify(strings.imported, { type: 'success' });
    redirect('show', 'statements', id);
  }

  return (
    <>
      <InputRow>
        <TextField
          select
          label={strings.operator}
          value={operatorId}
          onChange={({ target }) => setOperatorId(target.value)}
          slotProps={{ select: { native: true } }}
        >
          <option value="" hidden />
          {operators.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </TextField>
        <PeriodInputs period={period} onChange={setPeriod} />
      </InputRow>
      {operatorId ? (
        <ImportWizard
          // Each operator has its own remembered mapping.
          key={operatorId}
          settings={settings}
          fieldLabels={strings.fields}
          problemTexts={strings.problems}
          requestPreview={(request, options) =>
            api.request('POST /staff/statements/preview', {
              body: { ...request, ...settings },
              ...options,
            })
          }
          commitImport={(request, options) =>
            api.request('POST /staff/statements', { body: { ...request, ...settings }, ...options })
          }
          renderPreview={(preview) => <ReconciliationPreview {...preview} />}
          onImported={showStatement}
        />
      ) : (
        <Card>
          <EmptyState
            icon={FileUp}
            text={operators.length > 0 ? strings.chooseOperator : strings.noOperators}
          />
        </Card>
      )}
    </>
  );
}

export function ImportStatementPage(): ReactElement {
  const strings = useStrings(statementStrings);
  const query = useQuery({
    queryKey: ['statement-operators'],
    queryFn: () => api.request('GET /staff/statement-operators'),
  });
  return (
    <Page
      title={strings.importTitle}
      description={strings.importDescription}
      backLink={{ path: '/statements', label: strings.title }}
    >
      <QueryState query={query}>{({ items }) => <StatementImport operators={items} />}</QueryState>
    </Page>
  );
}
