import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { ListBase, type SortPayload } from 'react-admin';
import { INLINE_ERROR_OPTIONS } from '../query-state.tsx';
import { ListFilters } from './filters.tsx';
import { DEFAULT_PAGE_SIZE, ListTable, type ListTableProps } from './list-table.tsx';

interface RelatedListProps extends ListTableProps {
  resource: string;
  /** Names the record that the rows belong to, as in `{ stationId }`. */
  parentFilter: Record<string, string>;
  sort: SortPayload;
  /** `SearchFilter` and `SelectFilter` elements. */
  filters?: ReactNode;
}

/** A list inside a record's page. Its state is kept out of the URL and the store. */
export function RelatedList({
  resource,
  parentFilter,
  sort,
  filters,
  ...table
}: RelatedListProps): ReactElement {
  return (
    <ListBase
      resource={resource}
      filter={parentFilter}
      sort={sort}
      perPage={DEFAULT_PAGE_SIZE}
      queryOptions={INLINE_ERROR_OPTIONS}
      storeKey={false}
      disableSyncWithLocation
    >
      {filters && (
        <Box sx={{ p: 2 }}>
          <ListFilters>{filters}</ListFilters>
        </Box>
      )}
      <ListTable {...table} />
    </ListBase>
  );
}
