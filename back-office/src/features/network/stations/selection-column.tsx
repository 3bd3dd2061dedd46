import type { Station } from '@fuel-card/server/features/network/contract';
import { Checkbox } from '@mui/material';
import { difference, isSubset, union } from 'es-toolkit';
import type { ReactElement } from 'react';
import { DataTable, useListContext } from 'react-admin';
import { useStrings } from '../../../platform/strings.ts';
import { stationStrings } from './strings.ts';

function SelectionCheckbox({ ids, label }: { ids: string[]; label: string }): ReactElement {
  const { selectedIds, onSelect } = useListContext<Station>();
  const isChecked = isSubset(selectedIds, ids);
  return (
    <Checkbox
      size="small"
      checked={isChecked}
      onChange={() => onSelect(isChecked ? difference(selectedIds, ids) : union(selectedIds, ids))}
      onClick={(event) => event.stopPropagation()}
      slotProps={{ input: { 'aria-label': label } }}
    />
  );
}

/** Replaces DataTable's own checkboxes, whose inputs have no accessible name. */
export function SelectionColumn(): ReactElement {
  const strings = useStrings(stationStrings);
  const { data = [] } = useListContext<Station>();
  return (
    <DataTable.Col<Station>
      padding="checkbox"
      label={<SelectionCheckbox ids={data.map(({ id }) => id)} label={strings.selectPage} />}
      render={({ id, name }) => <SelectionCheckbox ids={[id]} label={name} />}
    />
  );
}
