import type { RowError } from '@fuel-card/server/documents/import/contract';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';
import { useStrings } from '../../platform/strings.ts';
import { ListColumn } from '../list/list-column.tsx';
import { LocalList } from '../list/local-list.tsx';
import { importStrings } from './strings.ts';

const Column = ListColumn<RowError>;

interface RowErrorsProps {
  errors: RowError[];
  fieldLabels: Record<string, string>;
  problemTexts: Record<string, string> | undefined;
}

export function RowErrors({ errors, fieldLabels, problemTexts }: RowErrorsProps): ReactElement {
  const { errorColumns, errorsTitle, problems } = useStrings(importStrings);
  const translate = useTranslate();
  const texts: Record<string, string> = { ...problems, ...problemTexts };
  return (
    <LocalList rows={errors} title={errorsTitle} emptyText="">
      <Column label={errorColumns.rowNumber} render={({ rowNumber }) => rowNumber} />
      <Column label={errorColumns.field} render={({ field }) => field && fieldLabels[field]} />
      <Column label={errorColumns.value} render={({ value }) => value} />
      <Column
        label={errorColumns.problem}
        render={({ problem }) => texts[problem] ?? translate(`problems.${problem}`)}
      />
    </LocalList>
  );
}
