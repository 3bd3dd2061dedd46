import type { Home } from '@fuel-card/server/features/home/contract';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { useEffect, type ReactElement } from 'react';
import { useIsOnline } from '../../platform/connection.ts';
import { Banner } from '../../ui/banner.tsx';
import { IconBadge } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useKeptPasses } from './kept-passes.ts';
import { usePassListQuery } from './pass-queries.ts';
import { useStrings } from './strings.ts';

/** Updates the keychain whenever the held amount changes. With no pass, it costs no request. */
function useKeychainSync(heldUv: number, hasKeptPasses: boolean): void {
  const isEnabled = heldUv > 0 || hasKeptPasses;
  const { refetch } = usePassListQuery({ isEnabled });
  useEffect(() => {
    if (isEnabled) void refetch({ cancelRefetch: false });
  }, [heldUv, isEnabled, refetch]);
}

export function PassShortcut({ home }: { home: Home }): ReactElement {
  const t = useStrings();
  const pitch = t(useIsOnline() ? 'pitch' : 'offlinePitch');
  const keptCount = useKeptPasses().data?.length ?? 0;
  useKeychainSync(home.balanceUv - home.availableUv, keptCount > 0);
  return (
    <ListRow
      leading={<IconBadge icon={Ticket} />}
      title={t('title')}
      subtitle={keptCount > 0 ? t('keptCount', { count: keptCount }) : pitch}
      onPress={() => router.navigate('/passes')}
    />
  );
}

export function OfflinePassBanner(): ReactElement | null {
  const t = useStrings();
  const isOnline = useIsOnline();
  const [firstPass, ...otherPasses] = useKeptPasses().data ?? [];
  if (isOnline || !firstPass) return null;
  const path = otherPasses.length > 0 ? '/passes' : `/passes/${firstPass.id}`;
  return (
    <Banner
      tone="success"
      icon={Ticket}
      message={t('offlineBanner')}
      action={{ label: t('usePass'), onPress: () => router.navigate(path) }}
    />
  );
}
