import { formatUv } from '@fuel-card/domain/format';
import { Box, Link } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { useSession } from '../platform/session.ts';
import { useLanguage } from '../platform/strings.ts';

export const NO_VALUE = '–';

export const DATE_LOCALES = { fr: 'fr-FR', en: 'en-GB' };

export function Amount({ amountUv }: { amountUv: number | null | undefined }): ReactElement {
  const language = useLanguage();
  return (
    <Box component="span" sx={{ whiteSpace: 'nowrap' }}>
      {typeof amountUv === 'number' ? formatUv(amountUv, language) : NO_VALUE}
    </Box>
  );
}

/** Returns a function that formats an ISO 8601 instant in the network's time zone. */
export function useFormatInstant(): (
  instant: string,
  options?: { isDateOnly?: boolean },
) => string {
  const locale = DATE_LOCALES[useLanguage()];
  const { timeZone } = useSession().network;
  return (instant, { isDateOnly } = {}) =>
    new Date(instant).toLocaleString(locale, {
      timeZone,
      dateStyle: 'medium',
      timeStyle: isDateOnly ? undefined : 'short',
    });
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
      {formatInstant(instant, { isDateOnly })}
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
