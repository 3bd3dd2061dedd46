import {
  DAY_MINUTES,
  formatClockTime,
  isOpenAllDay,
  type OpeningInterval,
} from '@fuel-card/domain/opening-hours';
import type { OpeningHours } from '@fuel-card/server/features/stations/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../platform/i18n.ts';
import { Row, Section } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { DAY_NAMES } from '../../wallet/stations/strings.ts';
import { useStrings } from './strings.ts';

interface OpeningHoursSectionProps {
  hours: OpeningHours;
  weekMinute: number;
}

/** The week, with today in bold. Hours that could not be read are shown as staff wrote them. */
export function OpeningHoursSection({
  hours,
  weekMinute,
}: OpeningHoursSectionProps): ReactElement | null {
  const t = useStrings();
  const dayNames = DAY_NAMES[useLanguage()];
  const todayIndex = Math.floor(weekMinute / DAY_MINUTES);

  function formatDay(intervals: OpeningInterval[]): string {
    if (intervals.length === 0) return t('closed');
    if (isOpenAllDay(intervals)) return t('allDay');
    return intervals
      .map(
        ({ startMinute, endMinute }) =>
          `${formatClockTime(startMinute)} – ${formatClockTime(endMinute)}`,
      )
      .join('\n');
  }

  if (hours.text.trim() === '') return null;
  return (
    <Section title={t('openingHours')}>
      {hours.week === null && <Text>{hours.text}</Text>}
      {hours.week?.map((intervals, dayIndex) => (
        <Row key={dayIndex} gap="md" align="flex-start" justify="space-between" accessible>
          <Text isStrong={dayIndex === todayIndex} style={styles.day}>
            {dayNames[dayIndex]}
          </Text>
          <Text isStrong={dayIndex === todayIndex} align="right">
            {formatDay(intervals)}
          </Text>
        </Row>
      ))}
      <Text variant="caption" color="textMuted">
        {t('holidayNote')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  day: { textTransform: 'capitalize' },
});
