import { formatDate, type DateStyle } from '@fuel-card/client/dates';
import { formatUv } from '@fuel-card/domain/format';
import { Box, Link, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { useSession } from '../platform/session.ts';
import { useLanguage } from '../platform/strings.ts';

export const NO_VALUE = '–';

export function Amount({ amountUv }: { amountUv: number | null | undefined }): ReactElement {
  const language = useLanguage();
  return (
    <Box component="span" sx={{ whiteSpace: 'nowrap' }}>
      {typeof amountUv === 'number' ? formatUv(amountUv, language) : NO_VALUE}
    </Box>
  );
}

/** Returns a function that formats an ISO 8601 instant in the network's time zone. */
export function useFormatInstant(): (instant: string, style?: DateStyle) => string {
  const language = useLanguage();
  const { timeZone } = useSession().network;
  return (instant, style = 'dateAndTime') => formatDate(instant, style, language, timeZone);
}

interface InstantProps {
  instant: string | null | undefined;
  isDateOnly?: boolean;
}

export function Instant({ instant, isDateOnly }: InstantProps): ReactNode {
  const formatInstant = useFormatInstant();
  if (!instant) return NO_VALUE;
  return (
    <Box component="time" dateTime={instant} sx={{ whiteSpace: 'nowrap' }}>
      {formatInstant(instant, isDateOnly ? 'date' : 'dateAndTime')}
    </Box>
  );
}

/** The link in a table row, which makes a clickable row reachable by keyboard. */
export function RowLink({ to, children }: { to: string; children: ReactNode }): ReactElement {
  return (
    <Link
      component={RouterLink}
      to={to}
      color="inherit"
      underline="hover"
      onClick={(event) => event.stopPropagation()}
      sx={{ fontWeight: 600 }}
    >
      {children}
    </Link>
  );
}

/** A quieter line under a cell's main value. */
export function CellNote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Typography
      component="div"
      variant="caption"
      color="textSecondary"
      sx={{ maxWidth: 300, overflowWrap: 'break-word' }}
    >
      {children}
    </Typography>
  );
}
