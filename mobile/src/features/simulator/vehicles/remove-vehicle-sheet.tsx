import type { Vehicle } from '@fuel-card/server/features/simulator/contract';
import type { ReactElement } from 'react';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { ConnectionGate } from '../../../wallet/connection-gate.tsx';
import { useErrorMessages } from '../../../wallet/error-messages.ts';
import { useRemoveVehicle } from './use-saved-vehicles.ts';
import { useVehicleStrings } from './vehicle-strings.ts';

interface RemoveVehicleSheetProps {
  vehicle: Vehicle;
  onRemoved: () => void;
  onClose: () => void;
}

export function RemoveVehicleSheet({
  vehicle,
  onRemoved,
  onClose,
}: RemoveVehicleSheetProps): ReactElement {
  const t = useVehicleStrings();
  const { describeError } = useErrorMessages();
  const removal = useRemoveVehicle();
  const removeButton = (
    <Button
      variant="danger"
      label={t('removeAction')}
      isBusy={removal.isPending}
      onPress={() => removal.mutate(vehicle.id, { onSuccess: onRemoved })}
    />
  );
  return (
    <Sheet
      title={t('remove')}
      onClose={onClose}
      footer={<ConnectionGate>{removeButton}</ConnectionGate>}
    >
      <Text>{t('removeQuestion', { label: vehicle.label })}</Text>
      {removal.isError && <Banner tone="danger" message={describeError(removal.error)} />}
    </Sheet>
  );
}
