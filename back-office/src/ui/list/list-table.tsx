import { LinearProgress } from '@mui/material';
import { isEqual } from 'es-toolkit';
import { SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, Pagination, useListContext, type DataTableProps } from 'react-admin';
import { useStrings } from '../../platform/strings.ts';
import { EmptyState, ErrorState, LoadingState } from '../query-state.tsx';
import { uiStrings } from '../strings.ts';
import { TableFrame } from './table-frame.tsx';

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
  /** `ListColumn` elements. */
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
      {list.isPlaceholderData && <LinearProgress aria-label={strings.loading} sx={{ mb: -0.5 }} />}
      <TableFrame title={title}>
        <DataTable
          rowClick={rowClick}
          hover={rowClick !== false}
          bulkActionButtons={false}
          sx={{ '& tbody tr:last-of-type td': { borderBottom: fitsSmallestPage ? 0 : undefined } }}
        >
          {children}
        </DataTable>
      </TableFrame>
      {!fitsSmallestPage && <Pagination rowsPerPageOptions={PAGE_SIZES} />}
    </>
  );
}
