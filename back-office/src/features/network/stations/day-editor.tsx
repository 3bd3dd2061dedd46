import {
  Box,
  Checkbox,
  FormControlLabel,
  IconButton,
  OutlinedInput,
  Stack,
  Tooltip,
  Typography,
} from '@mui/material';
import { Copy, Plus, X, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { useStrings } from '../../../platform/strings.ts';
import { hoursStrings } from './strings.ts';
import { DEFAULT_PERIOD, type Period } from './week-draft.ts';

const MAX_PERIODS_PER_DAY = 3;

// Without the picker's icon, both times of a period fit on one line of a narrow screen.
const TIME_INPUT_STYLE = { '& ::-webkit-calendar-picker-indicator': { display: 'none' } };

function ToolButton({
  label,
  icon: Icon,
  onClick,
}: {
  label: string;
  icon: LucideIcon;
  onClick: () => void;
}): ReactElement {
  return (
    <Tooltip title={label} disableInteractive>
      <IconButton onClick={onClick}>
        <Icon size={18} />
      </IconButton>
    </Tooltip>
  );
}

interface DayEditorProps {
  dayName: string;
  periods: Period[];
  onChange: (periods: Period[]) => void;
  onCopy: () => void;
}

export function DayEditor({ dayName, periods, onChange, onCopy }: DayEditorProps): ReactElement {
  const strings = useStrings(hoursStrings);
  const isOpen = periods.length > 0;

  function renderPeriod(period: Period, index: number): ReactElement {
    return (
      <Box key={index} sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1 }}>
        {(['opens', 'closes'] as const).map((bound) => (
          <OutlinedInput
            key={bound}
            type="time"
            size="small"
            value={period[bound]}
            onChange={({ target }) =>
              onChange(periods.with(index, { ...period, [bound]: target.value }))
            }
            sx={TIME_INPUT_STYLE}
            inputProps={{ 'aria-label': `${dayName}, ${strings[bound]}` }}
          />
        ))}
        {index > 0 && (
          <ToolButton
            label={strings.removePeriod}
            icon={X}
            onClick={() => onChange(periods.toSpliced(index, 1))}
          />
        )}
        {index === 0 && periods.length < MAX_PERIODS_PER_DAY && (
          <ToolButton
            label={strings.addPeriod}
            icon={Plus}
            onClick={() => onChange([...periods, { opens: '', closes: '' }])}
          />
        )}
      </Box>
    );
  }

  return (
    <Box
      role="group"
      aria-label={dayName}
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        py: 1,
        borderTop: 1,
        borderColor: 'divider',
      }}
    >
      <Box sx={{ display: 'flex', alignItems: 'center', width: 180 }}>
        <FormControlLabel
          label={dayName}
          control={
            <Checkbox checked={isOpen} onChange={() => onChange(isOpen ? [] : [DEFAULT_PERIOD])} />
          }
          sx={{ width: 136, mr: 0 }}
        />
        {isOpen && <ToolButton label={strings.copyToOpenDays} icon={Copy} onClick={onCopy} />}
      </Box>
      <Stack spacing={1} sx={{ alignSelf: 'center' }}>
        {isOpen ? (
          periods.map(renderPeriod)
        ) : (
          <Typography color="textSecondary">{strings.closed}</Typography>
        )}
      </Stack>
    </Box>
  );
}
