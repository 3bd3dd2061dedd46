import { Card } from '@mui/material';
import { useMemo, type ReactElement } from 'react';
import {
  ListContextProvider,
  ResourceContextProvider,
  useList,
  type SortPayload,
} from 'react-admin';
import { DEFAULT_PAGE_SIZE, ListTable, type ListTableProps } from './list-table.tsx';

interface LocalListProps extends ListTableProps {
  /** A row with no `id` is identified by its index. */
  rows: object[];
  sort?: SortPayload;
}

/** Rows that are already loaded, sorted and paginated in the browser. */
export function LocalList({ rows, sort, ...table }: LocalListProps): ReactElement {
  const data = useMemo(() => rows.map((row, index) => ({ id: index, ...row })), [rows]);
  const list = useList({ data, sort, perPage: DEFAULT_PAGE_SIZE });
  return (
    // DataTable requires a resource, although it requests nothing here.
    <ResourceContextProvider value="local-rows">
      <ListContextProvider value={list}>
        <Card>
          <ListTable {...table} />
        </Card>
      </ListContextProvider>
    </ResourceContextProvider>
  );
}
