import type { VehicleRecord } from '@fuel-card/domain/vehicle';
import { useMemo, type ReactElement } from 'react';
import { useLanguage } from '../../../platform/i18n.ts';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { Column } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { ResultList } from '../../../ui/result-list.tsx';
import { Text } from '../../../ui/text.tsx';
import { formatEngine, formatMake, formatModel, formatVehicle } from './vehicle-names.ts';
import type { VehicleModel } from './vehicle-search.ts';

/** Listed before the alphabetical makes, since most holders ride or drive one of these. */
const FIRST_MAKES = ['motorbike', 'scooter', 'toyota'];

interface ResultsProps<Selection> {
  models: VehicleModel[];
  onSelect: (selection: Selection) => void;
}

export function MakeResults({ models, onSelect }: ResultsProps<string>): ReactElement {
  const language = useLanguage();
  const makes = useMemo(
    () => [...new Set([...FIRST_MAKES, ...models.map(({ make }) => make)])],
    [models],
  );
  return (
    <ResultList
      items={makes}
      getKey={String}
      renderItem={(make) => (
        <ListRow title={formatMake(make, language)} onPress={() => onSelect(make)} />
      )}
    />
  );
}

function formatYearRange({ records }: VehicleModel): string {
  const years = new Set([records.at(-1)?.year, records[0]?.year]);
  return [...years].join(' – ');
}

export function ModelResults({ models, onSelect }: ResultsProps<VehicleModel>): ReactElement {
  const language = useLanguage();
  return (
    <ResultList
      items={models}
      getKey={({ make, model }) => `${make} ${model}`}
      renderItem={(model) => (
        <ListRow
          title={formatModel(model, language)}
          subtitle={formatYearRange(model)}
          onPress={() => onSelect(model)}
        />
      )}
    />
  );
}

interface RecordResultsProps {
  records: VehicleRecord[];
  onSelect: (record: VehicleRecord) => void;
}

export function RecordResults({ records, onSelect }: RecordResultsProps): ReactElement {
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  return (
    <ResultList
      items={records}
      getKey={(record) => Object.values(record).join()}
      renderItem={(record) => (
        <ListRow
          title={formatVehicle(record, language)}
          subtitle={formatEngine(record, language)}
          onPress={() => onSelect(record)}
          trailing={
            <Column align="flex-end">
              <Text variant="heading">{formatNumber(record.lPer100km)}</Text>
              <Text variant="caption" color="textMuted">
                L/100 km
              </Text>
            </Column>
          }
        />
      )}
    />
  );
}
