import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import { MAX_SAVED_VEHICLES, MAX_VEHICLE_LABEL_LENGTH } from '@fuel-card/domain/vehicle';
import type { Vehicle, VehicleFields } from '@fuel-card/server/features/simulator/contract';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useLanguage } from '../../../platform/i18n.ts';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { Banner } from '../../../ui/banner.tsx';
import { bindField } from '../../../ui/bind-field.ts';
import { Button } from '../../../ui/button.tsx';
import { DecimalField } from '../../../ui/number-fields.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { useInputProblemStrings } from '../../../ui/strings.ts';
import { TextField } from '../../../ui/text-field.tsx';
import { ConnectionGate } from '../../../wallet/connection-gate.tsx';
import { useErrorMessages } from '../../../wallet/error-messages.ts';
import { useTankValidator } from '../../../wallet/tank-size.ts';
import { useSaveVehicle } from './use-saved-vehicles.ts';
import { useVehicleStrings } from './vehicle-strings.ts';

interface SaveVehicleSheetProps {
  /** Without an `id`, the sheet adds a vehicle, and `label` is a suggestion. */
  vehicle: VehicleFields & { id?: string };
  onSaved: (vehicle: Vehicle) => void;
  onClose: () => void;
}

export function SaveVehicleSheet({
  vehicle,
  onSaved,
  onClose,
}: SaveVehicleSheetProps): ReactElement {
  const { lPer100km, fuelType, tankLitres } = vehicle;
  const t = useVehicleStrings();
  const tProblem = useInputProblemStrings();
  const findTankError = useTankValidator();
  const fuelName = FUEL_NAMES[useLanguage()][fuelType];
  const { formatNumber, formatFieldNumber } = useFormatters();
  // One id for the sheet's lifetime, so that a retry after a lost reply saves no duplicate.
  const [id] = useState(() => vehicle.id ?? randomUUID());
  const save = useSaveVehicle();
  const { describeError } = useErrorMessages(({ code }) =>
    code === 'limit_reached' ? t('limitReached', { limit: MAX_SAVED_VEHICLES }) : undefined,
  );

  const form = useForm({
    defaultValues: {
      label: vehicle.label,
      tankText: tankLitres ? formatFieldNumber(tankLitres) : '',
    },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value: { label, tankText } }) => ({
        fields: {
          label: label.trim() === '' ? tProblem('empty') : undefined,
          tankText: tankText.trim() === '' ? undefined : findTankError(tankText),
        },
      }),
    },
    onSubmit: ({ value: { label, tankText } }) =>
      save.mutate(
        { id, label, lPer100km, fuelType, tankLitres: tankText.trim() || undefined },
        { onSuccess: onSaved },
      ),
  });

  const footer = (
    <ConnectionGate>
      <Button
        label={t('saveAction')}
        isBusy={save.isPending}
        onPress={() => void form.handleSubmit()}
      />
    </ConnectionGate>
  );
  return (
    <Sheet title={t(vehicle.id ? 'edit' : 'saveTitle')} onClose={onClose} footer={footer}>
      <form.Field name="label">
        {(field) => (
          <TextField
            label={t('nameField')}
            hint={`${formatNumber(lPer100km)} L/100 km · ${fuelName}`}
            maxLength={MAX_VEHICLE_LABEL_LENGTH}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="tankText">
        {(field) => (
          <DecimalField
            label={t('tankField')}
            hint={t('tankHint')}
            unit="L"
            {...bindField(field)}
          />
        )}
      </form.Field>
      {save.isError && <Banner tone="danger" message={describeError(save.error)} />}
    </Sheet>
  );
}
