import { calculatePointsEarned, calculatePointsValueUv } from '@fuel-card/domain/points';
import { findConversionProblem } from '@fuel-card/domain/points-conversion';
import { parseAmount } from '@fuel-card/domain/typed-numbers';
import type { Points } from '@fuel-card/server/features/points/contract';
import Fuel from 'lucide-react-native/icons/fuel';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Chip, ChipRow } from '../../ui/chips.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { AmountField } from '../../ui/number-fields.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useInputProblemStrings } from '../../ui/strings.ts';
import { Text } from '../../ui/text.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { ConversionConfirmation } from './conversion-confirmation.tsx';
import { PointsCard } from './points-card.tsx';
import { useStrings } from './strings.ts';

const EXAMPLE_SPEND_UV = 10_000;

export function ConversionForm({
  account,
  banner,
}: {
  account: Points;
  banner: ReactNode;
}): ReactElement {
  const t = useStrings();
  const tProblem = useInputProblemStrings();
  const { formatNumber, formatUv } = useFormatters();
  const [pointsText, setPointsText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [reviewedPoints, setReviewedPoints] = useState<number>();
  const { pointsBalance, minConvert, uvPerPoint, pointsPerUvSpent } = account;
  const typedPoints = parseAmount(pointsText);
  const canConvert = pointsBalance >= minConvert;

  function getPointPlaceholders(count: number): { points: string; unit: string } {
    return { points: formatNumber(count), unit: t('unit', { count }) };
  }

  function findError(): string | undefined {
    if (!typedPoints.isValid) return tProblem(typedPoints.problem);
    const problem = findConversionProblem(typedPoints.value, account);
    if (problem) return t(problem, getPointPlaceholders(minConvert));
    return typedPoints.value > pointsBalance ? t('notEnough') : undefined;
  }

  function reviewConversion(): void {
    setWasSubmitted(true);
    if (typedPoints.isValid && !findError()) setReviewedPoints(typedPoints.value);
  }

  const footer = (
    <>
      {typedPoints.isValid && (
        <Row
          gap="md"
          justify="space-between"
          accessible
          aria-live="polite"
          testID="conversion-preview"
        >
          <Text variant="label">{t('youReceive')}</Text>
          <Text variant="title" color="primary">
            {formatUv(calculatePointsValueUv(typedPoints.value, uvPerPoint))}
          </Text>
        </Row>
      )}
      <ConnectionGate>
        <Button label={t('convert')} onPress={reviewConversion} />
      </ConnectionGate>
    </>
  );
  return (
    <>
      <Screen title={t('title')} footer={footer}>
        {banner}
        <PointsCard {...account} />
        <Column gap="sm">
          <AmountField
            label={t('pointsToConvert')}
            unit={undefined}
            hint={t('minimumHint', getPointPlaceholders(minConvert))}
            error={wasSubmitted ? findError() : undefined}
            value={pointsText}
            onChangeText={setPointsText}
          />
          {canConvert && (
            <ChipRow>
              <Chip label={t('minimum')} onPress={() => setPointsText(String(minConvert))} />
              <Chip label={t('all')} onPress={() => setPointsText(String(pointsBalance))} />
            </ChipRow>
          )}
        </Column>
        <Banner
          icon={Fuel}
          title={
            canConvert
              ? undefined
              : t('shortfall', getPointPlaceholders(minConvert - pointsBalance))
          }
          message={t('earning', {
            amount: formatUv(EXAMPLE_SPEND_UV),
            ...getPointPlaceholders(calculatePointsEarned(EXAMPLE_SPEND_UV, pointsPerUvSpent)),
          })}
        />
      </Screen>
      {reviewedPoints !== undefined && (
        <ConversionConfirmation
          points={reviewedPoints}
          uvPerPoint={uvPerPoint}
          onClose={() => setReviewedPoints(undefined)}
        />
      )}
    </>
  );
}
