import type { Home } from '@fuel-card/server/features/home/contract';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useDevice } from '../../platform/services.tsx';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { HOME_QUERY_KEY } from '../../wallet/home-query.ts';
import { PinSheet } from '../../wallet/pin-prompt.tsx';
import { useDescribeRefusal } from './refusal-messages.ts';
import { useStrings } from './strings.ts';

interface PinActionBannerProps {
  route: 'POST /recovery/request/cancel' | 'POST /card/reopen-sign-ins';
  title: string;
  message: string;
  actionLabel: string;
  successText: string;
}

function PinActionBanner({
  route,
  actionLabel,
  successText,
  ...banner
}: PinActionBannerProps): ReactElement {
  const { api, queryClient } = useHolder();
  const device = useDevice();
  const describeRefusal = useDescribeRefusal();
  const [isAskingPin, setIsAskingPin] = useState(false);

  async function submitPin(pin: string): Promise<void> {
    await api.request(route, { body: { pin } });
    setIsAskingPin(false);
    device.showToast(successText);
    await queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
  }

  return (
    <>
      <Banner
        tone="warning"
        {...banner}
        action={{ label: actionLabel, onPress: () => setIsAskingPin(true) }}
      />
      {isAskingPin && (
        <PinSheet
          message={actionLabel}
          describeRefusal={describeRefusal}
          onSubmit={submitPin}
          onClose={() => setIsAskingPin(false)}
        />
      )}
    </>
  );
}

export function SecurityBanners({ home }: { home: Home }): ReactElement {
  const t = useStrings();
  const { formatDate } = useFormatters();
  return (
    <>
      {home.hasOpenRecoveryRequest && (
        <PinActionBanner
          route="POST /recovery/request/cancel"
          title={t('requestTitle')}
          message={t('requestWarning')}
          actionLabel={t('cancelRequest')}
          successText={t('requestCancelled')}
        />
      )}
      {home.areSignInsClosed && (
        <PinActionBanner
          route="POST /card/reopen-sign-ins"
          title={t('signInsClosedTitle')}
          message={t('signInsClosed')}
          actionLabel={t('reopenSignIns')}
          successText={t('signInsReopened')}
        />
      )}
      {home.profile.phone === '' && (
        <Banner
          tone="warning"
          title={t('noPhoneTitle')}
          message={t('noPhone')}
          action={{ label: t('addPhone'), onPress: () => router.navigate('/settings/phone') }}
        />
      )}
      {home.pumpOnlyUntil !== undefined && (
        <Banner message={t('pumpOnly', { date: formatDate(home.pumpOnlyUntil, 'dayAndTime') })} />
      )}
    </>
  );
}

export function RecoveryCodeOffer(): ReactElement {
  const t = useStrings();
  return (
    <Banner
      icon={KeyRound}
      message={t('offerMessage')}
      action={{ label: t('createCode'), onPress: () => router.navigate('/settings/recovery-code') }}
    />
  );
}
