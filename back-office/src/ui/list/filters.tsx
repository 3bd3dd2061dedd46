import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { FilterLiveForm, SelectInput, TextInput } from 'react-admin';
import { toChoices, useStrings } from '../../platform/strings.ts';
import { uiStrings } from '../strings.ts';

/** Lays out the filters of the surrounding list, whose values become query parameters. */
export function ListFilters({ children }: { children: ReactNode }): ReactElement {
  const gridTemplateColumns = 'repeat(auto-fill, minmax(220px, 1fr))';
  return (
    <FilterLiveForm>
      <Box sx={{ display: 'grid', gridTemplateColumns, gap: 1.5 }}>{children}</Box>
    </FilterLiveForm>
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
