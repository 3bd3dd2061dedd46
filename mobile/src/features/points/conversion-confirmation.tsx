import { calculatePointsValueUv } from '@fuel-card/domain/points';
import type { ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { DebitSequence } from '../../wallet/debit-sequence.tsx';
import { useStrings } from './strings.ts';

interface ConversionConfirmationProps {
  points: number;
  uvPerPoint: string;
  onClose: () => void;
}

export function ConversionConfirmation({
  points,
  uvPerPoint,
  onClose,
}: ConversionConfirmationProps): ReactElement {
  const t = useStrings();
  const { formatNumber } = useFormatters();
  const { operations } = useHolder();
  const amountUv = calculatePointsValueUv(points, uvPerPoint);
  return (
    <DebitSequence
      title={t('confirmTitle')}
      amountUv={amountUv}
      effect="credit"
      details={[
        { label: t('pointsToConvert'), value: formatNumber(points) },
        { label: t('rateLabel'), value: t('rate', { value: formatNumber(uvPerPoint) }) },
      ]}
      submit={(pin, options) =>
        operations.submit('POST /points/conversions', { body: { points, amountUv, pin } }, options)
      }
      describeRefusal={({ reason }) => (reason === 'points' ? t('notEnough') : undefined)}
      onClose={onClose}
    />
  );
}
