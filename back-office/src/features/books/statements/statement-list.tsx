import { formatNumber } from '@fuel-card/domain/format';
import type { Statement } from '@fuel-card/server/features/books/contract';
import { Button } from '@mui/material';
import { FileUp } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router-dom';
import { useLanguage, useStrings } from '../../../platform/strings.ts';
import { formatPeriod } from '../../../ui/calendar/format-days.ts';
import { CellNote, Instant, RowLink } from '../../../ui/fields.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { ListPage } from '../../../ui/list/list-page.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { StatementStatus } from './outcomes.tsx';
import { statementStrings } from './strings.ts';

const Column = ListColumn<Statement>;

export function StatementList(): ReactElement {
  const strings = useStrings(statementStrings);
  const { status } = useStrings(labelStrings);
  const language = useLanguage();
  const importButton = (
    <Button
      component={Link}
      to="/statements/create"
      variant="contained"
      startIcon={<FileUp size={18} />}
    >
      {strings.importTitle}
    </Button>
  );
  return (
    <ListPage
      title={strings.title}
      description={strings.description}
      emptyText={strings.empty}
      actions={importButton}
      sort={{ field: 'createdAt', order: 'DESC' }}
      rowClick="show"
    >
      <Column
        source="operatorName"
        label={strings.operator}
        render={({ id, operatorName, fileName }) => (
          <>
            <RowLink to={`/statements/${id}/show`}>{operatorName}</RowLink>
            <CellNote>{fileName}</CellNote>
          </>
        )}
      />
      <Column
        source="firstDay"
        label={strings.columns.period}
        render={(statement) => formatPeriod(statement, language)}
      />
      <Column
        source="createdAt"
        label={strings.columns.importedAt}
        render={({ createdAt, importedByName }) => (
          <>
            <Instant instant={createdAt} />
            <CellNote>{importedByName}</CellNote>
          </>
        )}
      />
      <Column
        label={strings.columns.matched}
        align="right"
        render={({ totals }) => formatNumber(totals.matched.lineCount, language)}
      />
      <Column label={status} render={(statement) => <StatementStatus {...statement} />} />
    </ListPage>
  );
}
