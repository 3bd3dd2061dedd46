import { isRefusal } from '@fuel-card/domain/refusal';
import type { DeletionBlocker } from '@fuel-card/server/features/settings/contract';
import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useServices } from '../../platform/services.tsx';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { IconBadge } from '../../ui/icon.tsx';
import { Section } from '../../ui/layout.tsx';
import { List, ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryState } from '../../ui/states.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { PinSheet } from '../../wallet/pin-prompt.tsx';
import { useDeletionStrings } from './deletion-strings.ts';
import { useStrings } from './strings.ts';

/** Where the holder settles each blocker. The others end by themselves. */
const BLOCKER_LINKS: Partial<
  Record<DeletionBlocker, { labelKey: 'seeRefund' | 'seeOrders'; path: string }>
> = {
  balance: { labelKey: 'seeRefund', path: '/settings/refund' },
  open_order: { labelKey: 'seeOrders', path: '/orders' },
};

function BlockerBanner({ blocker }: { blocker: DeletionBlocker }): ReactElement {
  const t = useDeletionStrings();
  const link = BLOCKER_LINKS[blocker];
  const action = link && { label: t(link.labelKey), onPress: () => router.navigate(link.path) };
  return <Banner tone="warning" message={t(blocker)} action={action} />;
}

function Consequences(): ReactElement {
  const t = useDeletionStrings();
  const { formatNumber } = useFormatters();
  const pointsBalance = useHome().data?.pointsBalance ?? 0;
  return (
    <Section title={t('isFinal')}>
      <List>
        {pointsBalance > 0 && (
          <ListRow
            leading={<IconBadge icon={Star} tone="warning" />}
            title={t('pointsLost', { count: pointsBalance, points: formatNumber(pointsBalance) })}
            onPress={() => router.navigate('/points')}
          />
        )}
        <ListRow
          leading={<IconBadge icon={Eraser} />}
          title={t('erased')}
          subtitle={t('erasedAdvice')}
        />
        <ListRow
          leading={<IconBadge icon={Archive} />}
          title={t('kept')}
          subtitle={t('keptAdvice')}
        />
      </List>
    </Section>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const t = useDeletionStrings();
  const tSettings = useStrings();
  const { api } = useHolder();
  const { session, device } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const query = useQuery({
    queryKey: ['deletion-blockers'],
    queryFn: () => api.request('GET /account/deletion'),
    // Refetches when the holder comes back from settling a blocker.
    subscribed: useIsFocused(),
  });

  async function deleteAccount(pin: string): Promise<void> {
    try {
      await api.request('POST /account/deletion', { body: { pin } });
    } catch (error) {
      // Lists a new blocker. After a lost reply, it ends the session if the account is gone.
      if (!isRefusal(error, 'wrong_pin')) await query.refetch();
      if (!isRefusal(error, 'conflict')) throw error;
      setIsConfirming(false);
      return;
    }
    await session.signOut();
    device.showToast(t('deleted'));
  }

  const footer = query.data && (
    <ConnectionGate>
      <Button
        variant="danger"
        label={t('confirm')}
        isDisabled={query.data.blockers.length > 0}
        onPress={() => setIsConfirming(true)}
      />
    </ConnectionGate>
  );
  return (
    <>
      <Screen title={tSettings('deleteAccount')} footer={footer} onRefresh={query.refetch}>
        <QueryState query={query}>
          {({ blockers }) => (
            <>
              {blockers.map((blocker) => (
                <BlockerBanner key={blocker} blocker={blocker} />
              ))}
              <Consequences />
            </>
          )}
        </QueryState>
      </Screen>
      {isConfirming && (
        <PinSheet
          message={t('pinAdvice')}
          onSubmit={deleteAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
