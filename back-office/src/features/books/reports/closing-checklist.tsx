import type { TrialBalance } from '@fuel-card/server/features/books/contract';
import { Box, Link, Stack } from '@mui/material';
import { CircleCheck, Clock } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { useStrings } from '../../../platform/strings.ts';
import { Section } from '../../../ui/page.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { usePalette } from '../../../ui/theme.ts';
import { trialBalanceStrings } from './strings.ts';

export function ClosingChecklist({ trialBalance }: { trialBalance: TrialBalance }): ReactElement {
  const strings = useStrings(trialBalanceStrings);
  const colors = usePalette();
  const { isMonthOver, unreconciledOperatorNames, openItemCount } = trialBalance;
  const steps = [
    { isDone: isMonthOver, text: isMonthOver ? strings.monthOver : strings.monthRunning },
    unreconciledOperatorNames.length === 0
      ? { isDone: true, text: strings.reconciled }
      : {
          text: strings.describeUnreconciled(unreconciledOperatorNames.join(', ')),
          path: '/statements/create',
        },
    openItemCount === 0
      ? { isDone: true, text: strings.noOpenItems }
      : { text: strings.describeOpenItems(openItemCount), path: '/review-items' },
  ];
  const badge = steps.every(({ isDone }) => isDone) ? (
    <StatusBadge tone="success" label={strings.closed} />
  ) : (
    <StatusBadge tone="warning" label={strings.open} />
  );

  return (
    <Section title={strings.closingTitle} actions={badge}>
      <Stack component="ul" spacing={1} sx={{ m: 0, p: 0 }}>
        {steps.map(({ isDone, text, path }) => (
          <Box key={text} component="li" sx={{ display: 'flex', alignItems: 'center', gap: 1 }}>
            {isDone ? (
              <CircleCheck size={20} color={colors.success} />
            ) : (
              <Clock size={20} color={colors.warning} />
            )}
            {path ? (
              <Link component={RouterLink} to={path}>
                {text}
              </Link>
            ) : (
              text
            )}
          </Box>
        ))}
      </Stack>
    </Section>
  );
}
