import { useState, type ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { useNearbyStations } from '../../wallet/stations/use-stations.ts';
import { DistanceSection } from './distance-section.tsx';
import { FuelSection } from './fuel-section.tsx';
import { findStationPrice } from './station-price.ts';
import { useStrings } from './strings.ts';
import { EMPTY_TRIP_FORM, estimateTrip, type TripForm } from './trip-form.ts';
import { TripResult } from './trip-result.tsx';
import { VehicleSection } from './vehicle-section.tsx';

export function SimulatorScreen(): ReactElement {
  const t = useStrings();
  const stations = useNearbyStations();
  const [form, setForm] = useState(EMPTY_TRIP_FORM);
  const stationPrice = findStationPrice(stations.entries, form.fuelType);
  const priceText = form.typedPrices[form.fuelType] ?? String(stationPrice?.priceUv ?? '');

  function updateForm(changes: Partial<TripForm>): void {
    setForm((currentForm) => ({ ...currentForm, ...changes }));
  }

  return (
    <Screen title={t('title')} footer={<TripResult cost={estimateTrip(form, priceText)} />}>
      <StaleDataBanner query={stations.query} />
      <DistanceSection form={form} onChange={updateForm} stations={stations} />
      <VehicleSection form={form} onChange={updateForm} />
      <FuelSection
        form={form}
        onChange={updateForm}
        priceText={priceText}
        stationPrice={stationPrice}
        isLoadingPrices={stations.query.isPending}
        location={stations.location}
      />
    </Screen>
  );
}
