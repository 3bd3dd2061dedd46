import type { ColumnMapping, ImportPreview } from '@fuel-card/server/documents/import/contract';
import { Box, TextField } from '@mui/material';
import type { ReactElement } from 'react';
import { useStrings } from '../../platform/strings.ts';
import { importStrings } from './strings.ts';

interface ColumnSelectsProps<Field extends string> {
  fieldLabels: Record<Field, string>;
  preview: ImportPreview<Field>;
  mapping: ColumnMapping<Field>;
  isDisabled: boolean;
  onChange: (mapping: ColumnMapping<Field>) => void;
}

const ONE_LINE = { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' };

/** One select for each field, with the first values of the chosen column under it. */
export function ColumnSelects<Field extends string>({
  fieldLabels,
  preview: { columns, missingFields },
  mapping,
  isDisabled,
  onChange,
}: ColumnSelectsProps<Field>): ReactElement {
  const strings = useStrings(importStrings);
  const gridTemplateColumns = 'repeat(auto-fill, minmax(min(220px, 100%), 1fr))';
  return (
    <Box sx={{ display: 'grid', gridTemplateColumns, columnGap: 2, rowGap: 1 }}>
      {(Object.keys(fieldLabels) as Field[]).map((field) => {
        const column = columns.find(({ name }) => name === mapping[field]);
        const isMissing = !column && missingFields.includes(field);
        return (
          <TextField
            key={field}
            select
            label={fieldLabels[field]}
            value={column?.name ?? ''}
            onChange={({ target }) => onChange({ ...mapping, [field]: target.value || undefined })}
            disabled={isDisabled}
            error={isMissing}
            helperText={
              isMissing ? strings.columnRequired : column?.examples.filter(Boolean).join(' · ')
            }
            slotProps={{
              select: { native: true },
              inputLabel: { shrink: true },
              formHelperText: { sx: ONE_LINE },
            }}
          >
            <option value="">{strings.noColumn}</option>
            {columns.map(({ name }) => (
              <option key={name} value={name}>
                {name}
              </option>
            ))}
          </TextField>
        );
      })}
    </Box>
  );
}
