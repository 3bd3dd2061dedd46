import type { Home } from '@fuel-card/server/features/home/contract';
import { router, useFocusEffect } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import { useCallback, type ReactElement } from 'react';
import { IconBadge } from '../../ui/icon.tsx';
import { List, ListRow } from '../../ui/list-row.tsx';
import { DriverCardRow } from './driver-cards/driver-card-row.tsx';
import { useOverviewStrings } from './overview/strings.ts';
import { useDriverCards } from './queries.ts';

function DriverCardList(): ReactElement | null {
  const { data: cards = [], refetch } = useDriverCards();
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  if (cards.length === 0) return null;
  return (
    <List>
      {cards.map((card) => (
        <DriverCardRow
          key={card.id}
          card={card}
          onPress={() => router.navigate(`/driver-cards/${card.id}`)}
        />
      ))}
    </List>
  );
}

/** For an individual who drives for no company, it renders nothing and makes no request. */
export function FleetHomeSection({ home }: { home: Home }): ReactElement {
  const t = useOverviewStrings();
  return (
    <>
      {home.profile.accountType === 'pro' && (
        <ListRow
          leading={<IconBadge icon={Truck} tone="success" />}
          title={t('title')}
          subtitle={t('homeSubtitle')}
          onPress={() => router.navigate('/fleet')}
        />
      )}
      {(home.hasCompanyCard ?? home.hasDriverInvitation) && <DriverCardList />}
    </>
  );
}
