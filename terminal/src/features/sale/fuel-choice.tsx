import type { FuelPrice, FuelType } from '@fuel-card/domain/fuel';
import type { ReactElement } from 'react';
import { useTerminalState } from '../../platform/terminal-state.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { ChoiceGroup } from '../../ui/choice-group.tsx';
import { useStrings } from './strings.ts';

/** The chosen fuel if it is in stock. With no choice yet, the only fuel in stock. */
export function useSelectedFuel(fuelType: FuelType | undefined): FuelPrice | undefined {
  const stockedFuels = useTerminalState().fuels.filter(({ isInStock }) => isInStock);
  if (stockedFuels.length === 1 && !fuelType) return stockedFuels[0];
  return stockedFuels.find((fuel) => fuel.fuelType === fuelType);
}

interface FuelChoiceProps {
  value: FuelType | undefined;
  isSubmitted: boolean;
  onChange: (fuelType: FuelType) => void;
}

export function FuelChoice({ value, isSubmitted, onChange }: FuelChoiceProps): ReactElement {
  const t = useStrings();
  const { formatFuel, formatUnitPrice } = useFormatters();
  const { fuels } = useTerminalState();
  return (
    <>
      {!fuels.some(({ isInStock }) => isInStock) && (
        <Banner tone="warning">{t('noFuelInStock')}</Banner>
      )}
      <ChoiceGroup
        label={t('fuel')}
        choices={fuels.map(({ fuelType, priceUv, isInStock }) => ({
          value: fuelType,
          label: formatFuel(fuelType),
          detail: isInStock ? formatUnitPrice(priceUv) : t('outOfStock'),
          isDisabled: !isInStock,
        }))}
        value={value}
        onChange={onChange}
        error={isSubmitted && !value ? t('chooseFuel') : undefined}
      />
    </>
  );
}
