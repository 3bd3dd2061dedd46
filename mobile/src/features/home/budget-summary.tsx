import type { Home } from '@fuel-card/server/features/home/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, Panel, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { BudgetProgress } from '../../wallet/budget-progress.tsx';
import { useStrings } from './strings.ts';

export function BudgetSummary({ home }: { home: Home }): ReactElement {
  const t = useStrings();
  const { formatUv, formatNumber } = useFormatters();
  const limitUv = home.budget.monthlyLimitUv;
  return (
    <Touchable onPress={() => router.navigate('/budget')}>
      <Panel gap="sm">
        <Row gap="sm">
          <Column flex={1}>
            <Text variant="caption" color="textMuted">
              {t('monthSpend')}
            </Text>
            <Text variant="heading">
              {limitUv === null
                ? formatUv(home.monthSpendUv)
                : t('spendOfLimit', {
                    spend: formatNumber(home.monthSpendUv),
                    limit: formatUv(limitUv),
                  })}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color="textMuted" size={20} />
        </Row>
        {limitUv === null ? (
          <Text variant="caption" color="primary" isStrong>
            {t('setBudget')}
          </Text>
        ) : (
          <BudgetProgress home={home} limitUv={limitUv} />
        )}
      </Panel>
    </Touchable>
  );
}
