import type { TopUpQuote } from '@fuel-card/domain/fees';
import { parseAmount } from '@fuel-card/domain/typed-numbers';
import type { Operator } from '@fuel-card/server/features/top-ups/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../platform/use-formatters.ts';
import { DetailRows } from '../../ui/detail-rows.tsx';
import { useStrings } from './strings.ts';
import type { AmountBasis } from './typed-quote.ts';

interface QuoteDetailsProps {
  quote: TopUpQuote;
  operator: Operator;
  /** Omits the line that repeats the amount field. */
  typed?: { basis: AmountBasis; text: string };
  isCompact?: boolean;
}

export function QuoteDetails({
  quote,
  operator,
  typed,
  isCompact,
}: QuoteDetailsProps): ReactElement {
  const t = useStrings();
  const { formatUv, formatNumber } = useFormatters();
  const typedAmount = parseAmount(typed?.text ?? '');
  const isNetAsTyped =
    typed?.basis === 'net' && typedAmount.isValid && typedAmount.value === quote.netUv;
  const details = [
    { label: t('youPay'), value: typed?.basis === 'gross' ? undefined : formatUv(quote.amount) },
    { label: t('fee', { rate: formatNumber(operator.ratePercent) }), value: formatUv(quote.feeUv) },
    { label: t('youReceive'), value: isNetAsTyped ? undefined : formatUv(quote.netUv) },
  ];
  return (
    <View aria-live="polite" testID="quote">
      <DetailRows details={details} isCompact={isCompact} />
    </View>
  );
}
