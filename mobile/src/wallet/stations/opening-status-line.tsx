import { DAY_MINUTES, formatClockTime, type OpeningWeek } from '@fuel-card/domain/opening-hours';
import { getOpeningStatus, type OpeningStatus } from '@fuel-card/domain/opening-status';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useLanguage } from '../../platform/i18n.ts';
import { Icon, type Glyph } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import type { ColorName } from '../../ui/theme.ts';
import { DAY_NAMES, useStationListStrings } from './strings.ts';

const STATE_STYLES: Record<OpeningStatus['state'], { icon: Glyph; color: ColorName }> = {
  open: { icon: CircleCheck, color: 'success' },
  closed: { icon: CircleMinus, color: 'danger' },
  unknown: { icon: Clock, color: 'textMuted' },
};

function useStatusText({ state, nextChange }: OpeningStatus): string {
  const t = useStationListStrings();
  const dayNames = DAY_NAMES[useLanguage()];
  if (state === 'unknown' || !nextChange) return t(state);

  const { dayIndex, dayMinute, minutesFromNow } = nextChange;
  // People name a closing at 00:00 after the day that it ends.
  const closesAtMidnight = state === 'open' && dayMinute === 0;
  const time = closesAtMidnight ? t('midnight') : formatClockTime(dayMinute);
  if (minutesFromNow < DAY_MINUTES) return t(`${state}Until`, { time });
  const day = dayNames.at(closesAtMidnight ? dayIndex - 1 : dayIndex) ?? '';
  return t(`${state}UntilDay`, { day, time });
}

interface OpeningStatusLineProps {
  week: OpeningWeek | null;
  /** From `useWeekMinute`. */
  weekMinute: number;
}

export function OpeningStatusLine({ week, weekMinute }: OpeningStatusLineProps): ReactElement {
  const status = getOpeningStatus(week, weekMinute);
  const statusText = useStatusText(status);
  const { icon, color } = STATE_STYLES[status.state];
  return (
    <Row gap="xs">
      <Icon icon={icon} color={color} size={16} />
      <Text variant="caption" color={color} isStrong>
        {statusText}
      </Text>
    </Row>
  );
}
