import {
  getPlateKey,
  MAX_PLATE_LENGTH,
  type CompanyVehicle,
  type CompanyVehicleFields,
} from '@fuel-card/domain/company-vehicle';
import { FUEL_NAMES, FUEL_TYPES } from '@fuel-card/domain/fuel';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../../platform/holder.ts';
import { useLanguage } from '../../../platform/i18n.ts';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { bindField } from '../../../ui/bind-field.ts';
import { Button } from '../../../ui/button.tsx';
import { DecimalField } from '../../../ui/number-fields.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { useInputProblemStrings } from '../../../ui/strings.ts';
import { TextField } from '../../../ui/text-field.tsx';
import { ConnectionGate } from '../../../wallet/connection-gate.tsx';
import { useTankValidator } from '../../../wallet/tank-size.ts';
import { ErrorBanner } from '../error-banner.tsx';
import { useRefreshFleet } from '../queries.ts';
import { useVehicleStrings } from './strings.ts';

const EMPTY_FIELDS: CompanyVehicleFields = { plate: '', fuelType: 'diesel', tankLitres: '' };

interface VehicleSheetProps {
  /** Without it, the sheet adds a vehicle. */
  vehicle?: CompanyVehicle;
  onClose: () => void;
}

export function VehicleSheet({ vehicle, onClose }: VehicleSheetProps): ReactElement {
  const t = useVehicleStrings();
  const tProblem = useInputProblemStrings();
  const findTankError = useTankValidator();
  const fuelNames = FUEL_NAMES[useLanguage()];
  const { formatFieldNumber } = useFormatters();
  const { api } = useHolder();
  // One id for the sheet's lifetime, so that a retry after a lost reply saves no duplicate.
  const [id] = useState(() => vehicle?.id ?? randomUUID());
  const saving = useMutation({
    mutationFn: (body: CompanyVehicleFields) =>
      api.request('PUT /fleet/vehicles/:id', { params: { id }, body }),
    onSuccess: useRefreshFleet(),
  });

  const { plate, fuelType, tankLitres } = vehicle ?? EMPTY_FIELDS;
  const form = useForm({
    defaultValues: { plate, fuelType, tankLitres: tankLitres && formatFieldNumber(tankLitres) },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => ({
        fields: {
          plate: getPlateKey(value.plate) === '' ? tProblem('empty') : undefined,
          tankLitres: findTankError(value.tankLitres),
        },
      }),
    },
    onSubmit: ({ value }) => saving.mutate(value, { onSuccess: onClose }),
  });

  const footer = (
    <ConnectionGate>
      <ErrorBanner error={saving.error} />
      <Button
        label={t('save')}
        isBusy={saving.isPending}
        onPress={() => void form.handleSubmit()}
      />
    </ConnectionGate>
  );
  return (
    <Sheet title={t(vehicle ? 'edit' : 'add')} onClose={onClose} footer={footer}>
      <form.Field name="plate">
        {(field) => (
          <TextField
            label={t('plate')}
            variant="heading"
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={MAX_PLATE_LENGTH}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="fuelType">
        {(field) => (
          <SegmentedControl
            label={t('fuel')}
            options={FUEL_TYPES.map((value) => ({ value, label: fuelNames[value] }))}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="tankLitres">
        {(field) => <DecimalField label={t('tank')} unit="L" {...bindField(field)} />}
      </form.Field>
    </Sheet>
  );
}
