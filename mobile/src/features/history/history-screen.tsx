import { SPACING } from '@fuel-card/client/design-tokens';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeaderButton } from '../../ui/header-button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { ConsumptionTab } from './consumption-tab.tsx';
import { FilterChips } from './filter-chips.tsx';
import { StatementSheet } from '../../wallet/reports/statement-sheet.tsx';
import { useStrings } from './strings.ts';
import { TransactionList } from './transaction-list.tsx';
import type { HistoryFilter } from './transaction-queries.ts';

const TABS = ['transactions', 'consumption'] as const;

export function HistoryScreen(): ReactElement {
  const t = useStrings();
  const currentMonth = useHome().data?.month;
  const [tab, setTab] = useState<(typeof TABS)[number]>('transactions');
  const [filter, setFilter] = useState<HistoryFilter>({});
  const [isStatementOpen, setIsStatementOpen] = useState(false);

  const statementButton = currentMonth && (
    <HeaderButton
      icon={FileText}
      label={t('openStatement')}
      onPress={() => setIsStatementOpen(true)}
    />
  );
  return (
    <>
      <Screen title={t('title')} actions={statementButton} isScrollable={false}>
        <Column gap="sm" style={styles.controls}>
          <SegmentedControl
            label={t('view')}
            options={TABS.map((value) => ({ value, label: t(value) }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'transactions' && <FilterChips filter={filter} onChange={setFilter} />}
        </Column>
        {tab === 'transactions' ? (
          // The key resets the scroll position when the filter changes.
          <TransactionList
            key={JSON.stringify(filter)}
            filter={filter}
            onClearFilter={() => setFilter({})}
          />
        ) : (
          <ConsumptionTab />
        )}
      </Screen>
      {isStatementOpen && currentMonth && (
        <StatementSheet
          route="GET /statement"
          title={t('statement')}
          advice={t('statementAdvice')}
          initialMonth={filter.month ?? currentMonth}
          onClose={() => setIsStatementOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
