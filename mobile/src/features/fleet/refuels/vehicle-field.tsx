import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import type { VehicleChoice } from '@fuel-card/server/features/fleet/contract';
import CarFront from 'lucide-react-native/icons/car-front';
import { useState, type ReactElement } from 'react';
import { useLanguage } from '../../../platform/i18n.ts';
import { IconBadge } from '../../../ui/icon.tsx';
import { Column } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { ResultList } from '../../../ui/result-list.tsx';
import { SearchScreen } from '../../../ui/search-screen.tsx';
import { Overlay } from '../../../ui/sheet.tsx';
import { MessageState } from '../../../ui/states.tsx';
import { FieldError, FieldLabel } from '../../../ui/text-field.tsx';
import { matchesSearch } from '../match-name.ts';
import { useRefuelStrings } from './strings.ts';

interface VehicleFieldProps {
  vehicles: VehicleChoice[];
  vehicleId: string;
  error: string | undefined;
  onChange: (vehicleId: string) => void;
}

export function VehicleField({
  vehicles,
  vehicleId,
  error,
  onChange,
}: VehicleFieldProps): ReactElement {
  const t = useRefuelStrings();
  const fuelNames = FUEL_NAMES[useLanguage()];
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const selectedVehicle = vehicles.find(({ id }) => id === vehicleId);

  function closePicker(): void {
    setIsPickerOpen(false);
    setSearchText('');
  }

  function selectVehicle(id: string): void {
    onChange(id);
    closePicker();
  }

  return (
    <Column>
      <FieldLabel label={t('vehicle')} />
      <ListRow
        leading={<IconBadge icon={CarFront} tone={selectedVehicle ? 'success' : 'neutral'} />}
        title={selectedVehicle?.label ?? t('chooseVehicle')}
        subtitle={selectedVehicle && fuelNames[selectedVehicle.fuelType]}
        onPress={() => setIsPickerOpen(true)}
      />
      {error !== undefined && <FieldError message={error} />}
      {isPickerOpen && (
        <Overlay title={t('chooseVehicle')} onClose={closePicker}>
          <SearchScreen
            title={t('chooseVehicle')}
            onBack={closePicker}
            label={t('searchVehicle')}
            value={searchText}
            onChangeText={setSearchText}
          >
            <ResultList
              items={vehicles.filter(({ label }) => matchesSearch(label, searchText))}
              getKey={({ id }) => id}
              emptyState={<MessageState title={t('noMatch')} />}
              renderItem={({ id, label, fuelType }) => (
                <ListRow
                  title={label}
                  subtitle={fuelNames[fuelType]}
                  onPress={() => selectVehicle(id)}
                />
              )}
            />
          </SearchScreen>
        </Overlay>
      )}
    </Column>
  );
}
