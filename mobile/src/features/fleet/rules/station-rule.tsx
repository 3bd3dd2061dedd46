import { MAX_RULE_STATIONS } from '@fuel-card/domain/driver-rules';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/button.tsx';
import { DetailRows } from '../../../ui/detail-rows.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Column } from '../../../ui/layout.tsx';
import { List, ListRow } from '../../../ui/list-row.tsx';
import { useCommonStrings } from '../../../ui/strings.ts';
import { Text } from '../../../ui/text.tsx';
import { StationPicker } from '../../../wallet/stations/station-picker.tsx';
import { useStations } from '../../../wallet/stations/use-stations.ts';
import { useRuleStrings } from './strings.ts';

function useGetStationName(): (stationId: string) => string {
  const t = useRuleStrings();
  const tCommon = useCommonStrings();
  const { entries, query } = useStations();
  const fallbackName = query.isPending ? tCommon('loading') : t('unknownStation');
  return (id) => entries.find(({ station }) => station.id === id)?.station.name ?? fallbackName;
}

export function AllowedStations({ stationIds }: { stationIds: string[] }): ReactElement {
  const t = useRuleStrings();
  const value = stationIds.map(useGetStationName()).join(', ');
  return <DetailRows details={[{ label: t('stations'), value }]} />;
}

interface StationsFieldProps {
  stationIds: string[];
  onChange: (stationIds: string[]) => void;
}

export function StationsField({ stationIds, onChange }: StationsFieldProps): ReactElement {
  const t = useRuleStrings();
  const getStationName = useGetStationName();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addStation({ id }: { id: string }): void {
    if (!stationIds.includes(id)) onChange([...stationIds, id]);
    setIsPickerOpen(false);
  }

  function renderStation(id: string): ReactElement {
    const name = getStationName(id);
    const removeButton = (
      <IconButton
        icon={X}
        label={t('removeStation', { name })}
        onPress={() => onChange(stationIds.filter((stationId) => stationId !== id))}
      />
    );
    return <ListRow key={id} title={name} trailing={removeButton} />;
  }

  return (
    <Column gap="sm">
      {stationIds.length === 0 ? (
        <Text variant="caption" color="textMuted">
          {t('everyStationHint')}
        </Text>
      ) : (
        <List>{stationIds.map(renderStation)}</List>
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('addStation')}
        isDisabled={stationIds.length >= MAX_RULE_STATIONS}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <StationPicker
          title={t('addStation')}
          onSelect={addStation}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
