import type { Period } from '@fuel-card/domain/period';
import { TextField } from '@mui/material';
import type { ReactElement } from 'react';
import { useStrings } from '../../platform/strings.ts';
import { booksStrings } from './strings.ts';

const DAY_LIMITS = { min: '2000-01-01', max: '2999-12-31' };

/** A date input also reports the unfinished years that typing passes through. */
export function isPeriodValid({ firstDay, lastDay }: Period): boolean {
  return DAY_LIMITS.min <= firstDay && firstDay <= lastDay && lastDay <= DAY_LIMITS.max;
}

export function PeriodInputs({
  period,
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactElement[] {
  const strings = useStrings(booksStrings);
  const isInvalid = !isPeriodValid(period);
  return (['firstDay', 'lastDay'] as const).map((field) => (
    <TextField
      key={field}
      type="date"
      label={strings[field]}
      value={period[field]}
      onChange={({ target }) => onChange({ ...period, [field]: target.value })}
      error={isInvalid}
      helperText={isInvalid && field === 'lastDay' && strings.periodInvalid}
      slotProps={{ inputLabel: { shrink: true }, htmlInput: DAY_LIMITS }}
    />
  ));
}
