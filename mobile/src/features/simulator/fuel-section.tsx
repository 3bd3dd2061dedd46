import { FUEL_NAMES, FUEL_TYPES } from '@fuel-card/domain/fuel';
import type { ReactElement } from 'react';
import { useLanguage } from '../../platform/i18n.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { AmountField } from '../../ui/number-fields.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { formatDistance } from '../../wallet/stations/format-distance.ts';
import type { LocationState } from '../../wallet/stations/use-location.ts';
import type { StationPrice } from './station-price.ts';
import { useStrings } from './strings.ts';
import { parsePrice, type TripSectionProps } from './trip-form.ts';
import { useNumberText } from './use-number-text.ts';

interface FuelSectionProps extends TripSectionProps {
  priceText: string;
  stationPrice: StationPrice | undefined;
  isLoadingPrices: boolean;
  location: LocationState;
}

export function FuelSection({
  form,
  onChange,
  priceText,
  stationPrice,
  isLoadingPrices,
  location,
}: FuelSectionProps): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { getFieldError } = useNumberText();
  const fuelNames = FUEL_NAMES[language];
  const isPriceTyped = form.typedPrices[form.fuelType] !== undefined;
  const needsPermission = location.permission !== undefined && location.permission !== 'granted';

  function setTypedPrice(text: string | undefined): void {
    onChange({ typedPrices: { ...form.typedPrices, [form.fuelType]: text } });
  }

  function describePriceSource(): string {
    if (!stationPrice) return t('noStationPrice');
    const { station, distanceKm } = stationPrice;
    return distanceKm === undefined
      ? t('stationPrice', { station: station.name })
      : t('nearbyStationPrice', {
          station: station.name,
          distance: formatDistance(distanceKm, language),
        });
  }

  return (
    <Column gap="md">
      <SegmentedControl
        label={t('fuel')}
        options={FUEL_TYPES.map((value) => ({ value, label: fuelNames[value] }))}
        value={form.fuelType}
        onChange={(fuelType) => onChange({ fuelType })}
      />
      <AmountField
        label={t('price')}
        variant="heading"
        value={priceText}
        onChangeText={setTypedPrice}
        hint={isPriceTyped || isLoadingPrices ? undefined : describePriceSource()}
        error={getFieldError(parsePrice(priceText))}
      />
      {isPriceTyped && stationPrice && (
        <Button
          variant="text"
          label={t('useStationPrice')}
          onPress={() => setTypedPrice(undefined)}
        />
      )}
      {!isPriceTyped && stationPrice && needsPermission && (
        <Button variant="text" label={t('useNearestStation')} onPress={location.requestLocation} />
      )}
      {stationPrice?.outOfStockStation && (
        <Banner
          tone="warning"
          message={t('outOfStock', {
            fuel: fuelNames[form.fuelType],
            station: stationPrice.outOfStockStation.name,
          })}
        />
      )}
    </Column>
  );
}
