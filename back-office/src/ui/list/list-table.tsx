import { Box } from '@mui/material';
import { isEqual } from 'es-toolkit';
import { SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, Pagination, useListContext, type DataTableProps } from 'react-admin';
import { useStrings } from '../../platform/strings.ts';
import { EmptyState, ErrorState, LoadingState } from '../query-state.tsx';
import { uiStrings } from '../strings.ts';

export const DEFAULT_PAGE_SIZE = 25;

const PAGE_SIZES = [DEFAULT_PAGE_SIZE, 50, 100];

export interface ListTableProps {
  /** The table's accessible name. */
  title: string;
  /** Says what to do next when the list is empty and no filter is set. */
  emptyText: string;
  rowClick?: DataTableProps['rowClick'];
  /** With these filter values, the list counts as unfiltered. */
  filterDefaultValues?: object;
  /** `DataTable.Col` elements. */
  children: ReactNode;
}

/** The table of the surrounding list context, with its pagination and its other states. */
export function ListTable({
  title,
  emptyText,
  rowClick = false,
  filterDefaultValues,
  children,
}: ListTableProps): ReactElement {
  const strings = useStrings(uiStrings);
  const list = useListContext();
  if (list.error) return <ErrorState error={list.error} onRetry={list.refetch} />;
  if (!list.data) return <LoadingState />;
  if (list.data.length === 0) {
    const isFiltered = ![{}, filterDefaultValues].some((values) =>
      isEqual(list.filterValues, values),
    );
    return isFiltered ? (
      <EmptyState icon={SearchX} text={strings.noResults} />
    ) : (
      <EmptyState text={emptyText} />
    );
  }
  const fitsSmallestPage =
    list.page === 1 && !list.hasNextPage && list.data.length <= DEFAULT_PAGE_SIZE;
  return (
    <>
      <Box
        role="group"
        aria-label={title}
        tabIndex={0}
        sx={{ overflowX: 'auto', outlineOffset: -2 }}
      >
        <DataTable
          rowClick={rowClick}
          hover={rowClick !== false}
          bulkActionButtons={false}
          sx={{ '& tbody tr:last-of-type td': { borderBottom: fitsSmallestPage ? 0 : undefined } }}
        >
          {children}
        </DataTable>
      </Box>
      {!fitsSmallestPage && <Pagination rowsPerPageOptions={PAGE_SIZES} />}
    </>
  );
}
