import type { VehicleRecord } from '@fuel-card/domain/vehicle';
import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../ui/icon-button.tsx';
import { ScrollBody } from '../../../ui/screen.tsx';
import { SearchScreen } from '../../../ui/search-screen.tsx';
import { Overlay } from '../../../ui/sheet.tsx';
import { ErrorState, LoadingState, MessageState } from '../../../ui/states.tsx';
import { VehicleCredits } from './vehicle-credits.tsx';
import { MakeResults, ModelResults, RecordResults } from './vehicle-results.tsx';
import { createVehicleIndex, type VehicleIndex, type VehicleModel } from './vehicle-search.ts';
import { useVehicleStrings } from './vehicle-strings.ts';

/** The list is large, so it is evaluated when the picker first opens, not when the app starts. */
async function loadVehicleIndex(): Promise<VehicleIndex> {
  const { default: records } = await import('./vehicles.generated.json');
  return createVehicleIndex(records);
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

  function renderModels(models: VehicleModel[]): ReactElement {
    if (models.length > 1) return <ModelResults models={models} onSelect={setModel} />;
    if (models[0]) return <RecordResults records={models[0].records} onSelect={onSelect} />;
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

  function renderResults(): ReactElement {
    if (indexQuery.isError) return <ErrorState onRetry={() => void indexQuery.refetch()} />;
    if (indexQuery.isPending) return <LoadingState />;
    const { models, search } = indexQuery.data;
    if (model) return renderModels([model]);
    if (searchText.trim() !== '') return renderModels(search(searchText));
    if (make) return renderModels(models.filter((candidate) => candidate.make === make));
    return <MakeResults models={models} onSelect={setMake} />;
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
        >
          {renderResults()}
        </SearchScreen>
      )}
    </Overlay>
  );
}
