import type { ReactElement } from 'react';
import { useFormatters } from '../platform/use-formatters.ts';
import { Chip, ChipRow } from './chips.tsx';

interface AmountChipsProps {
  amountsUv: readonly number[];
  /** Receives the text for an `AmountField`. */
  onSelect: (amountText: string) => void;
}

export function AmountChips({ amountsUv, onSelect }: AmountChipsProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <ChipRow>
      {amountsUv.map((amountUv) => (
        <Chip
          key={amountUv}
          label={formatNumber(amountUv)}
          onPress={() => onSelect(String(amountUv))}
        />
      ))}
    </ChipRow>
  );
}
