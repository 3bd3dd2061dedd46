import { LINE_OUTCOMES, type LineOutcome } from '@fuel-card/domain/books';
import type { OutcomeTotals } from '@fuel-card/server/features/books/contract';
import type { ReactElement } from 'react';
import { useStrings } from '../../../platform/strings.ts';
import { Amount } from '../../../ui/fields.tsx';
import { Figure, FigureRow } from '../../../ui/figures.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { statementStrings } from './strings.ts';

export function OutcomeBadge({ outcome }: { outcome: LineOutcome }): ReactElement {
  const { outcomes } = useStrings(statementStrings);
  return (
    <StatusBadge tone={outcome === 'matched' ? 'success' : 'danger'} label={outcomes[outcome]} />
  );
}

export function OutcomeFigures({ totals }: { totals: OutcomeTotals }): ReactElement {
  const { outcomes } = useStrings(statementStrings);
  return (
    <FigureRow>
      {LINE_OUTCOMES.map((outcome) => (
        <Figure
          key={outcome}
          label={outcomes[outcome]}
          value={totals[outcome].lineCount}
          caption={<Amount amountUv={totals[outcome].amount} />}
        />
      ))}
    </FigureRow>
  );
}

export function StatementStatus({
  openExceptionCount,
}: {
  openExceptionCount: number;
}): ReactElement {
  const strings = useStrings(statementStrings);
  return openExceptionCount === 0 ? (
    <StatusBadge tone="success" label={strings.reconciled} />
  ) : (
    <StatusBadge tone="warning" label={strings.describeOpenCount(openExceptionCount)} />
  );
}
