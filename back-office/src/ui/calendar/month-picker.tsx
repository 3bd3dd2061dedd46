import { formatMonth } from '@fuel-card/client/dates';
import { addMonths, type Month } from '@fuel-card/domain/month';
import { Box, IconButton, Typography } from '@mui/material';
import { upperFirst } from 'es-toolkit';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router-dom';
import { useSession } from '../../platform/session.ts';
import { defineStrings, useLanguage, useStrings } from '../../platform/strings.ts';
import { usePalette } from '../theme.ts';

const MONTH_PATTERN = /^2\d{3}-(?:0[1-9]|1[0-2])$/;

const monthStrings = defineStrings({
  fr: { previous: 'Mois précédent', next: 'Mois suivant' },
  en: { previous: 'Previous month', next: 'Next month' },
});

/** In the network's time zone. */
export function useCurrentMonth(): Month {
  return useSession().today.slice(0, 7);
}

/** The month that `MonthPicker` keeps in the URL. */
export function useSelectedMonth(): Month {
  const currentMonth = useCurrentMonth();
  const [searchParams] = useSearchParams();
  const month = searchParams.get('month') ?? '';
  return MONTH_PATTERN.test(month) ? month : currentMonth;
}

export function MonthPicker(): ReactElement {
  const strings = useStrings(monthStrings);
  const language = useLanguage();
  const colors = usePalette();
  const month = useSelectedMonth();
  const currentMonth = useCurrentMonth();
  const [, setSearchParams] = useSearchParams();

  function shiftMonth(monthCount: number): void {
    setSearchParams({ month: addMonths(month, monthCount) }, { replace: true });
  }

  return (
    <Box
      sx={{
        display: 'flex',
        alignItems: 'center',
        border: `1px solid ${colors.border}`,
        borderRadius: 1,
        bgcolor: colors.surface,
      }}
    >
      <IconButton aria-label={strings.previous} onClick={() => shiftMonth(-1)}>
        <ChevronLeft size={22} />
      </IconButton>
      <Typography aria-live="polite" sx={{ minWidth: 128, textAlign: 'center', fontWeight: 600 }}>
        {upperFirst(formatMonth(month, 'month', language))}
      </Typography>
      <IconButton
        aria-label={strings.next}
        disabled={month >= currentMonth}
        onClick={() => shiftMonth(1)}
      >
        <ChevronRight size={22} />
      </IconButton>
    </Box>
  );
}
