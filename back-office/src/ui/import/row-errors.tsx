import type { RowError } from '@fuel-card/server/documents/import/contract';
import { Card } from '@mui/material';
import { useMemo, type ReactElement } from 'react';
import {
  DataTable,
  ListContextProvider,
  ResourceContextProvider,
  useList,
  useTranslate,
} from 'react-admin';
import { useStrings } from '../../platform/strings.ts';
import { ListTable } from '../list-page.tsx';
import { importStrings } from './strings.ts';

const PAGE_SIZE = 25;

const Column = DataTable.Col<RowError>;

interface RowErrorsProps {
  errors: RowError[];
  fieldLabels: Record<string, string>;
  problemTexts: Record<string, string> | undefined;
}

export function RowErrors({ errors, fieldLabels, problemTexts }: RowErrorsProps): ReactElement {
  const { errorColumns, errorsTitle, problems } = useStrings(importStrings);
  const translate = useTranslate();
  const texts: Record<string, string> = { ...problems, ...problemTexts };
  const data = useMemo(() => errors.map((error, id) => ({ ...error, id })), [errors]);
  const list = useList({ data, perPage: PAGE_SIZE });
  return (
    <ResourceContextProvider value="import-errors">
      <ListContextProvider value={list}>
        <Card>
          <ListTable title={errorsTitle} emptyText="">
            <Column label={errorColumns.rowNumber} render={({ rowNumber }) => rowNumber} />
            <Column
              label={errorColumns.field}
              render={({ field }) => field && fieldLabels[field]}
            />
            <Column label={errorColumns.value} render={({ value }) => value} />
            <Column
              label={errorColumns.problem}
              render={({ problem }) => texts[problem] ?? translate(`problems.${problem}`)}
            />
          </ListTable>
        </Card>
      </ListContextProvider>
    </ResourceContextProvider>
  );
}
