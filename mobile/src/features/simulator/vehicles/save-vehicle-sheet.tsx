import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import { MAX_SAVED_VEHICLES, MAX_VEHICLE_LABEL_LENGTH } from '@fuel-card/domain/vehicle';
import type { Vehicle, VehicleFields } from '@fuel-card/server/features/simulator/contract';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useLanguage } from '../../../platform/i18n.ts';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { ConnectionGate } from '../../../wallet/connection-gate.tsx';
import { useErrorMessages } from '../../../wallet/error-messages.ts';
import { useSaveVehicle } from './use-saved-vehicles.ts';
import { useVehicleStrings } from './vehicle-strings.ts';

interface SaveVehicleSheetProps {
  /** Its `label` is a suggestion. */
  fields: VehicleFields;
  onSaved: (vehicle: Vehicle) => void;
  onClose: () => void;
}

export function SaveVehicleSheet({
  fields,
  onSaved,
  onClose,
}: SaveVehicleSheetProps): ReactElement {
  const t = useVehicleStrings();
  const fuelName = FUEL_NAMES[useLanguage()][fields.fuelType];
  const { formatNumber } = useFormatters();
  // One id for the sheet's lifetime, so that a retry after a lost reply saves no duplicate.
  const [id] = useState(randomUUID);
  const [label, setLabel] = useState(fields.label);
  const save = useSaveVehicle();
  const { describeError } = useErrorMessages(({ code }) =>
    code === 'limit_reached' ? t('limitReached', { limit: MAX_SAVED_VEHICLES }) : undefined,
  );

  const saveButton = (
    <Button
      label={t('saveAction')}
      isDisabled={label.trim() === ''}
      isBusy={save.isPending}
      onPress={() => save.mutate({ ...fields, id, label }, { onSuccess: onSaved })}
    />
  );
  return (
    <Sheet
      title={t('saveTitle')}
      onClose={onClose}
      footer={<ConnectionGate>{saveButton}</ConnectionGate>}
    >
      <TextField
        label={t('nameField')}
        hint={`${formatNumber(fields.lPer100km)} L/100 km · ${fuelName}`}
        value={label}
        onChangeText={setLabel}
        maxLength={MAX_VEHICLE_LABEL_LENGTH}
      />
      {save.isError && <Banner tone="danger" message={describeError(save.error)} />}
    </Sheet>
  );
}
