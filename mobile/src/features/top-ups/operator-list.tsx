import type { Operator } from '@fuel-card/server/features/top-ups/contract';
import type { ReactElement } from 'react';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Section } from '../../ui/layout.tsx';
import { List, RadioRow } from '../../ui/list-row.tsx';
import { useStrings } from './strings.ts';

interface OperatorListProps {
  operators: Operator[];
  selectedId: string;
  onSelect: (operatorId: string) => void;
}

export function OperatorList({ operators, selectedId, onSelect }: OperatorListProps): ReactElement {
  const t = useStrings();
  const { formatNumber } = useFormatters();
  return (
    <Section title={t('operator')}>
      <List role="radiogroup" aria-label={t('operator')}>
        {operators.map(({ id, name, logoUrl, ratePercent }) => (
          <RadioRow
            key={id}
            leading={<Avatar name={name} imageUrl={logoUrl} />}
            title={name}
            subtitle={t('rate', { rate: formatNumber(ratePercent) })}
            isSelected={id === selectedId}
            onSelect={() => onSelect(id)}
          />
        ))}
      </List>
    </Section>
  );
}
