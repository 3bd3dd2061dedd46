import type { Station } from '@fuel-card/server/features/network/contract';
import { FormControlLabel, FormHelperText, Radio, RadioGroup } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { InputHelperText, useInput, useRecordContext } from 'react-admin';
import { useStrings } from '../../../platform/strings.ts';
import { DayEditor } from './day-editor.tsx';
import { hoursStrings, stationStrings } from './strings.ts';
import {
  createWeekDraft,
  formatWeekDraft,
  INCOMPLETE_HOURS,
  type WeekDraft,
} from './week-draft.ts';

export function OpeningHoursInput(): ReactElement {
  const strings = useStrings(hoursStrings);
  const { openingHours: label } = useStrings(stationStrings);
  const station = useRecordContext<Station>();
  const [editedDraft, setEditedDraft] = useState<WeekDraft>();
  const draft = editedDraft ?? createWeekDraft(station?.openingWeek);
  const { field, fieldState } = useInput({
    source: 'openingHours',
    // The default would turn an empty text into null.
    parse: String,
    validate: (text) => (text === INCOMPLETE_HOURS ? strings.incomplete : undefined),
  });

  function updateDraft(changes: Partial<WeekDraft>): void {
    const newDraft = { ...draft, ...changes };
    setEditedDraft(newDraft);
    field.onChange(formatWeekDraft(newDraft));
  }

  const isWeekly = draft.mode === 'weekly';
  return (
    <>
      <RadioGroup
        row
        aria-label={label}
        value={draft.mode}
        onChange={(_, mode) => updateDraft({ mode: mode as WeekDraft['mode'] })}
        sx={{ mb: isWeekly ? 1 : 0 }}
      >
        {Object.entries(strings.modes).map(([mode, modeLabel]) => (
          <FormControlLabel key={mode} value={mode} label={modeLabel} control={<Radio />} />
        ))}
      </RadioGroup>
      {isWeekly &&
        draft.days.map((periods, dayIndex) => (
          <DayEditor
            key={dayIndex}
            dayName={strings.days[dayIndex] ?? ''}
            periods={periods}
            onChange={(newPeriods) => updateDraft({ days: draft.days.with(dayIndex, newPeriods) })}
            onCopy={() =>
              updateDraft({ days: draft.days.map((day) => (day.length > 0 ? periods : day)) })
            }
          />
        ))}
      {isWeekly && (
        <FormHelperText error={fieldState.invalid}>
          <InputHelperText error={fieldState.error?.message} helperText={strings.hint} />
        </FormHelperText>
      )}
    </>
  );
}
