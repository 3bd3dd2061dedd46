import type { VehicleRecord } from '@fuel-card/domain/vehicle';
import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { IconButton } from '../../../ui/icon-button.tsx';
import { ScrollBody } from '../../../ui/screen.tsx';
import { SearchScreen } from '../../../ui/search-screen.tsx';
import { Overlay } from '../../../ui/sheet.tsx';
import { ErrorState, LoadingState, MessageState } from '../../../ui/states.tsx';
import { VehicleCredits } from './vehicle-credits.tsx';
import { VehicleResults, type VehicleOption } from './vehicle-results.tsx';
import { createVehicleIndex, type VehicleIndex, type VehicleModel } from './vehicle-search.ts';
import { useVehicleStrings } from './vehicle-strings.ts';

/** Listed before the alphabetical makes, since most holders ride or drive one of these. */
const FIRST_MAKES = ['motorbike', 'scooter', 'toyota'];

/** The list is large, so it is evaluated when the picker first opens, not when the app starts. */
async function loadVehicleIndex(): Promise<VehicleIndex> {
  const { default: records } = await import('./vehicles.generated.json');
  return createVehicleIndex(records);
}

interface PickerState {
  searchText: string;
  make: string | undefined;
  model: VehicleModel | undefined;
}

/** A single model is replaced by its records, which saves a tap. */
function expandSingleModel(models: VehicleModel[]): VehicleOption[] {
  return models.length === 1 ? models.flatMap(({ records }) => records) : models;
}

function listOptions(
  { models, search }: VehicleIndex,
  { searchText, make, model }: PickerState,
): VehicleOption[] {
  if (model) return model.records;
  if (searchText !== '') return expandSingleModel(search(searchText));
  if (make) return expandSingleModel(models.filter((candidate) => candidate.make === make));
  return [...new Set([...FIRST_MAKES, ...models.map((candidate) => candidate.make)])];
}

interface VehiclePickerProps {
  onSelect: (record: VehicleRecord) => void;
  onClose: () => void;
}

/** Leads from make to model to year, by tapping or by typing. */
export function VehiclePicker({ onSelect, onClose }: VehiclePickerProps): ReactElement {
  const t = useVehicleStrings();
  const indexQuery = useQuery({
    queryKey: ['vehicle-index'],
    queryFn: loadVehicleIndex,
    staleTime: 'static',
  });
  const [searchText, setSearchText] = useState('');
  const [make, setMake] = useState<string>();
  const [model, setModel] = useState<VehicleModel>();
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);
  const trimmedText = searchText.trim();
  const vehicleIndex = indexQuery.data;
  const options = useMemo(
    () => vehicleIndex && listOptions(vehicleIndex, { searchText: trimmedText, make, model }),
    [vehicleIndex, trimmedText, make, model],
  );

  const selectOption = useCallback(
    (option: VehicleOption) => {
      if (typeof option === 'string') setMake(option);
      else if ('records' in option) setModel(option);
      else onSelect(option);
    },
    [onSelect],
  );

  function changeSearchText(text: string): void {
    setSearchText(text);
    setModel(undefined);
  }

  function goBackOneStep(): void {
    if (areCreditsOpen) setAreCreditsOpen(false);
    else if (model) setModel(undefined);
    else if (make && searchText === '') setMake(undefined);
    else onClose();
  }

  function renderResults(): ReactElement {
    if (indexQuery.isError) return <ErrorState onRetry={() => void indexQuery.refetch()} />;
    if (!options) return <LoadingState />;
    if (options.length > 0) return <VehicleResults options={options} onSelect={selectOption} />;
    return (
      <ScrollBody>
        <MessageState
          icon={SearchX}
          title={t('noMatch')}
          message={t('noMatchAdvice')}
          action={{ label: t('typeConsumption'), onPress: onClose }}
        />
      </ScrollBody>
    );
  }

  return (
    <Overlay title={t('title')} onClose={goBackOneStep}>
      {areCreditsOpen ? (
        <VehicleCredits onBack={goBackOneStep} />
      ) : (
        <SearchScreen
          title={t('title')}
          onBack={goBackOneStep}
          actions={
            <IconButton icon={Info} label={t('sources')} onPress={() => setAreCreditsOpen(true)} />
          }
          label={t('searchField')}
          value={searchText}
          onChangeText={changeSearchText}
          isTransition
        >
          {renderResults()}
        </SearchScreen>
      )}
    </Overlay>
  );
}
