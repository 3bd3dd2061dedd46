import type { ReactElement } from 'react';
import { useFormatters } from '../platform/use-formatters.ts';
import { Text } from './text.tsx';
import type { ColorName } from './theme.ts';

interface AmountProps {
  value: number | string;
  unit?: string;
  sign?: string;
  color?: ColorName;
  align?: 'left' | 'center';
  testID?: string;
}

/** A screen's main figure, with its unit smaller beside it. */
export function Amount({ value, unit = 'UV', sign = '', ...props }: AmountProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <Text variant="display" numberOfLines={1} adjustsFontSizeToFit {...props}>
      {sign + formatNumber(value)}
      <Text variant="heading" color="textMuted">{`\u00A0${unit}`}</Text>
    </Text>
  );
}
