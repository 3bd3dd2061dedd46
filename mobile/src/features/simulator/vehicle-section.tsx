import type { VehicleRecord } from '@fuel-card/domain/vehicle';
import type { Vehicle } from '@fuel-card/server/features/simulator/contract';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../platform/i18n.ts';
import { Button } from '../../ui/button.tsx';
import { Chip, ChipRow } from '../../ui/chips.tsx';
import { Column } from '../../ui/layout.tsx';
import { DecimalField } from '../../ui/number-fields.tsx';
import { MeasuredConsumption } from './vehicles/measured-consumption.tsx';
import { RemoveVehicleSheet } from './vehicles/remove-vehicle-sheet.tsx';
import { SaveVehicleSheet } from './vehicles/save-vehicle-sheet.tsx';
import { useStrings } from './strings.ts';
import { parseConsumption, type TripSectionProps } from './trip-form.ts';
import { useNumberText } from './use-number-text.ts';
import { useSavedVehicles } from './vehicles/use-saved-vehicles.ts';
import { formatVehicle } from './vehicles/vehicle-names.ts';
import { VehiclePicker } from './vehicles/vehicle-picker.tsx';
import { useVehicleStrings } from './vehicles/vehicle-strings.ts';

const NO_VEHICLE = { record: undefined, savedVehicle: undefined };

export function VehicleSection({ form, onChange }: TripSectionProps): ReactElement {
  const t = useVehicleStrings();
  const fieldLabel = useStrings()('consumption');
  const language = useLanguage();
  const { toFieldText, getFieldError } = useNumberText();
  const savedVehicles = useSavedVehicles();
  const [dialog, setDialog] = useState<'picker' | 'save' | 'edit' | 'remove'>();
  const { record, savedVehicle, fuelType } = form;
  const consumption = parseConsumption(form.consumptionText);
  const recordName = record ? formatVehicle(record, language) : '';

  function closeDialog(): void {
    setDialog(undefined);
  }

  function selectVehicle(vehicle: Vehicle | VehicleRecord): void {
    onChange({
      ...NO_VEHICLE,
      ...('id' in vehicle ? { savedVehicle: vehicle } : { record: vehicle }),
      consumptionText: toFieldText(vehicle.lPer100km),
      fuelType: vehicle.fuelType,
    });
    closeDialog();
  }

  function deselectVehicle(): void {
    onChange(NO_VEHICLE);
    closeDialog();
  }

  function renderVehicleChip(vehicle: Vehicle): ReactElement {
    const isSelected = vehicle.id === savedVehicle?.id;
    // The wrapper keeps a single chip from stretching into the shape of a main button.
    return (
      <View key={vehicle.id}>
        <Chip
          label={vehicle.label}
          icon={isSelected ? Check : undefined}
          isSelected={isSelected}
          onPress={() => selectVehicle(vehicle)}
        />
      </View>
    );
  }

  return (
    <Column gap="sm">
      <DecimalField
        label={fieldLabel}
        unit="L/100 km"
        value={form.consumptionText}
        onChangeText={(consumptionText) => onChange({ consumptionText, ...NO_VEHICLE })}
        hint={record && `${recordName}. ${t(record.source)}`}
        error={getFieldError(consumption)}
      />
      {savedVehicles.length > 0 && <ChipRow>{savedVehicles.map(renderVehicleChip)}</ChipRow>}
      {savedVehicle && (
        <MeasuredConsumption
          vehicleId={savedVehicle.id}
          currentLPer100km={consumption.isValid ? consumption.value : undefined}
          onUse={(lPer100km) => onChange({ consumptionText: toFieldText(lPer100km) })}
        />
      )}
      <Button
        variant="secondary"
        icon={CarFront}
        label={t('title')}
        onPress={() => setDialog('picker')}
      />
      {savedVehicle && (
        <Column>
          <Button variant="text" label={t('edit')} onPress={() => setDialog('edit')} />
          <Button variant="text" label={t('remove')} onPress={() => setDialog('remove')} />
        </Column>
      )}
      {!savedVehicle && consumption.isValid && consumption.value !== '0' && (
        <Button variant="text" label={t('save')} onPress={() => setDialog('save')} />
      )}

      {dialog === 'picker' && <VehiclePicker onSelect={selectVehicle} onClose={closeDialog} />}
      {dialog === 'save' && consumption.isValid && (
        <SaveVehicleSheet
          vehicle={{ label: recordName, lPer100km: consumption.value, fuelType }}
          onSaved={selectVehicle}
          onClose={closeDialog}
        />
      )}
      {dialog === 'edit' && savedVehicle && (
        <SaveVehicleSheet vehicle={savedVehicle} onSaved={selectVehicle} onClose={closeDialog} />
      )}
      {dialog === 'remove' && savedVehicle && (
        <RemoveVehicleSheet
          vehicle={savedVehicle}
          onRemoved={deselectVehicle}
          onClose={closeDialog}
        />
      )}
    </Column>
  );
}
