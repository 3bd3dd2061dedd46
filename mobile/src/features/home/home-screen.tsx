import type { Home } from '@fuel-card/server/features/home/contract';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../ui/banner.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryState } from '../../ui/states.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { CheckingBanner } from '../../wallet/operation-recovery.tsx';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { BalanceCard } from './balance-card.tsx';
import { BudgetSummary } from './budget-summary.tsx';
import { HomeActions } from './home-actions.tsx';
import { RecentTransactions } from './recent-transactions.tsx';
import { useStrings } from './strings.ts';
import { useHomeRefresh } from './use-home-refresh.ts';

function HeaderActions({ unreadCount }: { unreadCount: number }): ReactElement {
  const t = useStrings();
  return (
    <>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? t('unreadInbox', { count: unreadCount }) : t('inbox')}
        badgeCount={unreadCount}
        onPress={() => router.navigate('/inbox')}
      />
      <IconButton
        icon={Settings}
        label={t('settings')}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
}

interface HomeScreenProps {
  /** Other features' banners, shown above the card. */
  renderBanners?: (home: Home) => ReactNode;
  /** Other features' rows or panels, shown under the actions. */
  renderSections?: (home: Home) => ReactNode;
}

export function HomeScreen({ renderBanners, renderSections }: HomeScreenProps): ReactElement {
  const t = useStrings();
  const homeQuery = useHome();
  useHomeRefresh();
  return (
    <Screen
      title={t('title')}
      onBack={null}
      actions={<HeaderActions unreadCount={homeQuery.data?.unreadNoticeCount ?? 0} />}
      onRefresh={homeQuery.refetch}
    >
      <CheckingBanner />
      <StaleDataBanner query={homeQuery} />
      <QueryState query={homeQuery}>
        {(home) => (
          <>
            {home.cardStatus !== 'active' && (
              <Banner tone="danger" title={t('cardBlocked')} message={t(home.cardStatus)} />
            )}
            {renderBanners?.(home)}
            <BalanceCard home={home} updatedAtMs={homeQuery.dataUpdatedAt} />
            <HomeActions />
            {renderSections?.(home)}
            <BudgetSummary home={home} />
            <RecentTransactions transactions={home.recent} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
