import { formatNumber } from '@fuel-card/domain/format';
import type { Dashboard } from '@fuel-card/server/features/dashboard/contract';
import { Box, ListItemButton, Typography } from '@mui/material';
import { ChevronRight, CircleCheck, Clock } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router-dom';
import { useLanguage, useStrings } from '../../platform/strings.ts';
import { Section } from '../../ui/page.tsx';
import { usePalette } from '../../ui/theme.ts';
import { dashboardStrings } from './strings.ts';

const QUEUES = [
  { field: 'reviewItemCount', path: '/review-items' },
  { field: 'approvalCount', path: '/approvals' },
  { field: 'refundCount', path: '/refunds' },
] as const;

export function Queues({ queues }: Dashboard): ReactElement {
  const strings = useStrings(dashboardStrings);
  const language = useLanguage();
  const colors = usePalette();
  return (
    <Section title={strings.queuesTitle}>
      {QUEUES.map(({ field, path }) => (
        <ListItemButton
          key={field}
          component={Link}
          to={path}
          divider
          disableGutters
          sx={{ gap: 1.5, py: 2, '&:last-child': { border: 0 } }}
        >
          {queues[field] > 0 ? (
            <Clock size={20} color={colors.warning} />
          ) : (
            <CircleCheck size={20} color={colors.success} />
          )}
          <Box sx={{ flex: 1 }}>{strings.queues[field]}</Box>
          <Typography component="span" variant="h2">
            {formatNumber(queues[field], language)}
          </Typography>
          <ChevronRight size={18} color={colors.textMuted} />
        </ListItemButton>
      ))}
    </Section>
  );
}
