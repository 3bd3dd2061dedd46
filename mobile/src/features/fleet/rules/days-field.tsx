import { DAY_CODES } from '@fuel-card/domain/opening-hours';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../ui/chips.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { FieldError } from '../../../ui/text-field.tsx';
import { useRuleStrings } from './strings.ts';

interface DaysFieldProps {
  dayIndexes: number[];
  onChange: (dayIndexes: number[]) => void;
}

export function DaysField({ dayIndexes, onChange }: DaysFieldProps): ReactElement {
  const t = useRuleStrings();

  function renderDay(code: (typeof DAY_CODES)[number], dayIndex: number): ReactElement {
    const isSelected = dayIndexes.includes(dayIndex);
    const otherIndexes = dayIndexes.filter((index) => index !== dayIndex);
    return (
      <Column key={code}>
        <Chip
          label={t(code)}
          icon={isSelected ? Check : X}
          isSelected={isSelected}
          onPress={() => onChange(isSelected ? otherIndexes : [...otherIndexes, dayIndex])}
        />
      </Column>
    );
  }

  return (
    <Column gap="xs">
      <Row gap="sm" role="group" aria-label={t('days')} style={styles.days}>
        {DAY_CODES.map(renderDay)}
      </Row>
      {dayIndexes.length === 0 && <FieldError message={t('noDay')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  days: { flexWrap: 'wrap' },
});
