import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { SwitchRow } from '../../ui/list-row.tsx';
import { DecimalField } from '../../ui/number-fields.tsx';
import type { Stations } from '../../wallet/stations/use-stations.ts';
import { RoutePicker } from './route/route-picker.tsx';
import { useStrings } from './strings.ts';
import { parseDistance, type TripSectionProps } from './trip-form.ts';
import { useNumberText } from './use-number-text.ts';

interface DistanceSectionProps extends TripSectionProps {
  stations: Stations;
}

export function DistanceSection({ form, onChange, stations }: DistanceSectionProps): ReactElement {
  const t = useStrings();
  const { toFieldText, getFieldError } = useNumberText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectRoute(distanceKm: string, routeName: string): void {
    onChange({ distanceText: toFieldText(distanceKm), routeName });
    setIsPickerOpen(false);
  }

  function switchToTypedDistance(): void {
    // An earlier route's distance must not pass for that of the route that failed.
    if (form.routeName) onChange({ distanceText: '', routeName: undefined });
    setIsPickerOpen(false);
  }

  return (
    <Column>
      <Column gap="sm">
        <DecimalField
          label={t('distance')}
          unit="km"
          value={form.distanceText}
          onChangeText={(distanceText) => onChange({ distanceText, routeName: undefined })}
          hint={form.routeName && t('byRoad', { routeName: form.routeName })}
          error={getFieldError(parseDistance(form.distanceText))}
        />
        <Button
          variant="secondary"
          icon={MapIcon}
          label={t('chooseOnMap')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Column>
      <SwitchRow
        title={t('returnTrip')}
        value={form.isReturnTrip}
        onChange={(isReturnTrip) => onChange({ isReturnTrip })}
      />
      {isPickerOpen && (
        <RoutePicker
          stations={stations}
          onSelect={selectRoute}
          onTypeDistance={switchToTypedDistance}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
