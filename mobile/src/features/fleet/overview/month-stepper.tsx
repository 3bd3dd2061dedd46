import { addMonths, type Month } from '@fuel-card/domain/month';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useFormatMonthTitle } from '../../../wallet/reports/use-format-month-title.ts';
import { useOverviewStrings } from './strings.ts';

interface MonthStepperProps {
  month: Month;
  currentMonth: Month;
  onChange: (month: Month) => void;
}

export function MonthStepper({ month, currentMonth, onChange }: MonthStepperProps): ReactElement {
  const t = useOverviewStrings();
  const formatMonthTitle = useFormatMonthTitle();
  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={t('previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text variant="label" aria-live="polite">
        {formatMonthTitle(month)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('nextMonth')}
        isDisabled={month >= currentMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
