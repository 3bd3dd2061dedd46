import { SPACING } from '@fuel-card/client/design-tokens';
import { formatNumber } from '@fuel-card/domain/format';
import type { Language } from '@fuel-card/domain/language';
import type { VehicleRecord } from '@fuel-card/domain/vehicle';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useLanguage } from '../../../platform/i18n.ts';
import { Column, Divider } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { formatEngine, formatMake, formatModel, formatVehicle } from './vehicle-names.ts';
import type { VehicleModel } from './vehicle-search.ts';

/** A make, one of its models, or one of a model's records. */
export type VehicleOption = string | VehicleModel | VehicleRecord;

/** What fits above the keyboard. The other rows follow in batches. */
const FIRST_ROW_COUNT = 6;
const BATCH_ROW_COUNT = 2;

/** In list heights, centred on the viewport. */
const WINDOW_SIZE = 3;

/** With the index as its key, a row is updated by the next search instead of mounted again. */
function getRowKey(_option: VehicleOption, index: number): string {
  return String(index);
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

/**
 * One list for makes, models and records. It is a FlatList, which React renders in slices: FlashList
 * mounts a screenful of rows in a layout effect, during which no key is handled.
 */
export const VehicleResults = memo(function VehicleResults({
  options,
  onSelect,
}: VehicleResultsProps): ReactElement {
  const language = useLanguage();
  const listRef = useRef<FlatList<VehicleOption>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [options]);

  return (
    <FlatList
      ref={listRef}
      data={options}
      keyExtractor={getRowKey}
      renderItem={({ item }) => <OptionRow option={item} language={language} onSelect={onSelect} />}
      ItemSeparatorComponent={Divider}
      initialNumToRender={FIRST_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      updateCellsBatchingPeriod={0}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
