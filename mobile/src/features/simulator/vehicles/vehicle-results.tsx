import { formatNumber } from '@fuel-card/domain/format';
import type { Language } from '@fuel-card/domain/language';
import type { VehicleRecord } from '@fuel-card/domain/vehicle';
import { memo, type ReactElement } from 'react';
import { useLanguage } from '../../../platform/i18n.ts';
import { Column } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { ResultList } from '../../../ui/result-list.tsx';
import { Text } from '../../../ui/text.tsx';
import { formatEngine, formatMake, formatModel, formatVehicle } from './vehicle-names.ts';
import type { VehicleModel } from './vehicle-search.ts';

/** A make, one of its models, or one of a model's records. */
export type VehicleOption = string | VehicleModel | VehicleRecord;

function getOptionKey(option: VehicleOption): string {
  if (typeof option === 'string') return option;
  return 'records' in option ? `${option.make} ${option.model}` : Object.values(option).join();
}

function formatYearRange({ records }: VehicleModel): string {
  const years = new Set([records.at(-1)?.year, records[0]?.year]);
  return [...years].join(' – ');
}

interface OptionRowProps {
  option: VehicleOption;
  language: Language;
  onSelect: (option: VehicleOption) => void;
}

/** Memoized, since most keystrokes leave most rows as they are. */
const OptionRow = memo(function OptionRow({
  option,
  language,
  onSelect,
}: OptionRowProps): ReactElement {
  const selectOption = (): void => onSelect(option);
  if (typeof option === 'string') {
    return <ListRow title={formatMake(option, language)} onPress={selectOption} />;
  }
  if ('records' in option) {
    return (
      <ListRow
        title={formatModel(option, language)}
        subtitle={formatYearRange(option)}
        onPress={selectOption}
      />
    );
  }
  return (
    <ListRow
      title={formatVehicle(option, language)}
      subtitle={formatEngine(option, language)}
      onPress={selectOption}
      trailing={
        <Column align="flex-end">
          <Text variant="heading">{formatNumber(option.lPer100km, language)}</Text>
          <Text variant="caption" color="textMuted">
            L/100 km
          </Text>
        </Column>
      }
    />
  );
});

interface VehicleResultsProps extends Pick<OptionRowProps, 'onSelect'> {
  options: VehicleOption[];
}

/** One list for makes, models and records, so that a keystroke recycles rows and mounts few. */
export const VehicleResults = memo(function VehicleResults({
  options,
  onSelect,
}: VehicleResultsProps): ReactElement {
  const language = useLanguage();
  return (
    <ResultList
      items={options}
      getKey={getOptionKey}
      renderItem={(option) => <OptionRow option={option} language={language} onSelect={onSelect} />}
    />
  );
});
