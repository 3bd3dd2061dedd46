import { Card } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { ListBase, type SortPayload } from 'react-admin';
import { Page, type PageProps } from '../page.tsx';
import { INLINE_ERROR_OPTIONS } from '../query-state.tsx';
import { ListFilters } from './filters.tsx';
import { DEFAULT_PAGE_SIZE, ListTable, type ListTableProps } from './list-table.tsx';

interface ListPageProps extends ListTableProps, Pick<PageProps, 'description' | 'actions'> {
  sort: SortPayload;
  /** `SearchFilter` and `SelectFilter` elements. */
  filters?: ReactNode;
}

/** The page that lists the surrounding resource. */
export function ListPage({
  description,
  actions,
  sort,
  filters,
  ...table
}: ListPageProps): ReactElement {
  return (
    <ListBase
      sort={sort}
      filterDefaultValues={table.filterDefaultValues}
      perPage={DEFAULT_PAGE_SIZE}
      queryOptions={INLINE_ERROR_OPTIONS}
    >
      <Page title={table.title} description={description} actions={actions}>
        {filters && <ListFilters>{filters}</ListFilters>}
        <Card>
          <ListTable {...table} />
        </Card>
      </Page>
    </ListBase>
  );
}
