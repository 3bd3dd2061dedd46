import { MAX_ODOMETER_KM, type VehicleReading } from '@fuel-card/domain/consumption';
import { parseAmount } from '@fuel-card/domain/typed-numbers';
import type { VehicleChoice } from '@fuel-card/server/features/fleet/contract';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { bindField } from '../../../ui/bind-field.ts';
import { Button } from '../../../ui/button.tsx';
import { Column } from '../../../ui/layout.tsx';
import { List, RadioRow } from '../../../ui/list-row.tsx';
import { AmountField } from '../../../ui/number-fields.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useInputProblemStrings } from '../../../ui/strings.ts';
import { FieldError, FieldLabel } from '../../../ui/text-field.tsx';
import { ConnectionGate } from '../../../wallet/connection-gate.tsx';
import { ErrorBanner } from '../error-banner.tsx';
import { useRefuelStrings } from './strings.ts';
import { VehicleField } from './vehicle-field.tsx';

const TANK_STATES = ['full', 'partial'] as const;

/** It has no default, since a wrong "full" would skew the consumption. */
function TankField({ value, error, onChangeText }: ReturnType<typeof bindField>): ReactElement {
  const t = useRefuelStrings();
  return (
    <Column>
      <FieldLabel label={t('tankQuestion')} />
      <List role="radiogroup" aria-label={t('tankQuestion')}>
        {TANK_STATES.map((state) => (
          <RadioRow
            key={state}
            title={t(state)}
            isSelected={state === value}
            onSelect={() => onChangeText(state)}
          />
        ))}
      </List>
      {error !== undefined && <FieldError message={error} />}
    </Column>
  );
}

function toTankState(isTankFull: boolean | undefined): string {
  if (isTankFull === undefined) return '';
  return isTankFull ? 'full' : 'partial';
}

interface ReadingFormProps {
  vehicles: VehicleChoice[];
  initialReading: Partial<VehicleReading>;
  submitLabel: string;
  /** The request that `onSubmit` starts, if it starts one. */
  mutation?: { isPending: boolean; error: Error | null };
  onSubmit: (reading: VehicleReading) => void;
  onBack: () => void;
}

export function ReadingForm({
  vehicles,
  initialReading,
  submitLabel,
  mutation,
  onSubmit,
  onBack,
}: ReadingFormProps): ReactElement {
  const t = useRefuelStrings();
  const tProblem = useInputProblemStrings();
  const onlyVehicle = vehicles.length === 1 ? vehicles[0] : undefined;

  function findOdometerError(text: string): string | undefined {
    const odometer = parseAmount(text);
    if (!odometer.isValid) return tProblem(odometer.problem);
    return odometer.value > MAX_ODOMETER_KM ? tProblem('too_large') : undefined;
  }

  const form = useForm({
    defaultValues: {
      vehicleId: initialReading.vehicleId ?? onlyVehicle?.id ?? '',
      odometer: String(initialReading.odometerKm ?? ''),
      tank: toTankState(initialReading.isTankFull),
    },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => ({
        fields: {
          vehicleId: value.vehicleId === '' ? t('vehicleRequired') : undefined,
          odometer: findOdometerError(value.odometer),
          tank: value.tank === '' ? t('tankRequired') : undefined,
        },
      }),
    },
    onSubmit({ value: { vehicleId, odometer: odometerText, tank } }) {
      const odometer = parseAmount(odometerText);
      if (!odometer.isValid) return;
      onSubmit({ vehicleId, odometerKm: odometer.value, isTankFull: tank === 'full' });
    },
  });

  const footer = (
    <ConnectionGate>
      {mutation && <ErrorBanner error={mutation.error} />}
      <Button
        label={submitLabel}
        isBusy={mutation?.isPending}
        onPress={() => void form.handleSubmit()}
      />
    </ConnectionGate>
  );
  return (
    <Screen title={t('readingTitle')} onBack={onBack} footer={footer}>
      <form.Field name="vehicleId">
        {(field) => (
          <VehicleField
            vehicles={vehicles}
            vehicleId={field.state.value}
            error={bindField(field).error}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="tank">{(field) => <TankField {...bindField(field)} />}</form.Field>
      <form.Field name="odometer">
        {(field) => (
          <AmountField
            label={t('odometer')}
            hint={t('odometerHint')}
            unit="km"
            variant="title"
            {...bindField(field)}
          />
        )}
      </form.Field>
    </Screen>
  );
}
