import { Box, Card } from '@mui/material';
import { isEqual } from 'es-toolkit';
import { SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import {
  DataTable,
  FilterLiveForm,
  ListBase,
  Pagination,
  SelectInput,
  TextInput,
  useListContext,
  type DataTableProps,
  type ListBaseProps,
  type SortPayload,
} from 'react-admin';
import { toChoices, useStrings } from '../platform/strings.ts';
import { Page, type PageProps } from './page.tsx';
import { EmptyState, ErrorState, LoadingState } from './query-state.tsx';
import { uiStrings } from './strings.ts';

const PAGE_SIZES = [25, 50, 100];

interface ListTableProps {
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
    list.page === 1 && !list.hasNextPage && list.data.length <= Math.min(...PAGE_SIZES);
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

interface ListPageProps
  extends PageProps, ListTableProps, Pick<ListBaseProps, 'resource' | 'filter'> {
  sort: SortPayload;
  /** Inputs whose values become query parameters, such as `SearchFilter` and `SelectFilter`. */
  filters?: ReactNode;
}

export function ListPage(props: ListPageProps): ReactElement {
  const { title, description, actions, backLink, filters } = props;
  return (
    <ListBase
      resource={props.resource}
      sort={props.sort}
      filter={props.filter}
      filterDefaultValues={props.filterDefaultValues}
      perPage={PAGE_SIZES[0]}
    >
      <Page title={title} description={description} actions={actions} backLink={backLink}>
        {filters && (
          <FilterLiveForm>
            <Box
              sx={{
                display: 'grid',
                gridTemplateColumns: 'repeat(auto-fill, minmax(220px, 1fr))',
                gap: 1.5,
              }}
            >
              {filters}
            </Box>
          </FilterLiveForm>
        )}
        <Card>
          <ListTable {...props} />
        </Card>
      </Page>
    </ListBase>
  );
}

export function SearchFilter({ label }: { label?: string }): ReactElement {
  const strings = useStrings(uiStrings);
  return (
    <TextInput
      source="q"
      type="search"
      label={label ?? strings.search}
      helperText={false}
      margin="none"
    />
  );
}

interface SelectFilterProps {
  source: string;
  label: string;
  /** Labels keyed by value. */
  options: Record<string, string>;
}

export function SelectFilter({ source, label, options }: SelectFilterProps): ReactElement {
  const strings = useStrings(uiStrings);
  return (
    <SelectInput
      source={source}
      label={label}
      choices={toChoices(options)}
      emptyText={strings.all}
      translateChoice={false}
      helperText={false}
      margin="none"
    />
  );
}
