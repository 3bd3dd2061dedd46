import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import type { VehicleDetail } from '@fuel-card/server/features/fleet/contract';
import type { ReactElement } from 'react';
import { useLanguage } from '../../../platform/i18n.ts';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { Amount } from '../../../ui/amount.tsx';
import { DashedRule, DetailRows } from '../../../ui/detail-rows.tsx';
import { Column, Panel } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useVehicleStrings } from './strings.ts';

const CONSUMPTION_UNIT = 'L/100\u00A0km';

export function ConsumptionPanel({ vehicle }: { vehicle: VehicleDetail }): ReactElement {
  const t = useVehicleStrings();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const { consumption, intervals, fuelType, tankLitres } = vehicle;

  function formatFigure(value: number | string | undefined, unit: string): string | undefined {
    return value === undefined ? undefined : `${formatNumber(value)}\u00A0${unit}`;
  }

  const latestLPer100km = intervals.length > 1 ? intervals.at(-1)?.lPer100km : undefined;
  return (
    <Panel testID="consumption">
      <Column accessible>
        <Text variant="caption" color="textMuted">
          {t('consumption')}
        </Text>
        {consumption ? (
          <Amount value={consumption.lPer100km} unit={CONSUMPTION_UNIT} />
        ) : (
          <Text>{t('noConsumption')}</Text>
        )}
      </Column>
      <DashedRule />
      <DetailRows
        details={[
          { label: t('latestInterval'), value: formatFigure(latestLPer100km, CONSUMPTION_UNIT) },
          { label: t('costPerKm'), value: formatFigure(consumption?.costPerKmUv, 'UV') },
          { label: t('distance'), value: formatFigure(consumption?.distanceKm, 'km') },
          { label: t('fuel'), value: FUEL_NAMES[language][fuelType] },
          { label: t('tankDetail'), value: formatFigure(tankLitres, 'L') },
        ]}
      />
    </Panel>
  );
}
