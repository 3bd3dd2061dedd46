import { INVITATION_LIFETIME_DAYS } from '@fuel-card/domain/driver-rules';
import type { Driver } from '@fuel-card/server/features/fleet/contract';
import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../../platform/holder.ts';
import { Avatar } from '../../../ui/avatar.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Column, Row, Section } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { StaleDataBanner } from '../../../wallet/stale-data-banner.tsx';
import { useFormatPhone } from '../../../wallet/use-format-phone.ts';
import { QueryStateScreen } from '../../../ui/query-state-screen.tsx';
import { useDriver, useRefreshFleet } from '../queries.ts';
import { RecentRefuels } from '../refuels/refuel-lists.tsx';
import { RemovalSheet } from '../removal-sheet.tsx';
import { RulesPanel } from '../rules/rules-panel.tsx';
import { useRuleStrings } from '../rules/strings.ts';
import { renderDriverAction } from './driver-action.tsx';
import { DriverStatusLabel } from './driver-status-label.tsx';
import { useDriverStrings } from './strings.ts';

function DriverDetails({ id, name, phone, status, rules, usedUv }: Driver): ReactElement {
  const t = useDriverStrings();
  const tRules = useRuleStrings();
  const formatPhone = useFormatPhone();
  const editButton = (
    <Button
      variant="text"
      label={t('editRules')}
      onPress={() => router.navigate(`/fleet/rules/${id}`)}
    />
  );
  return (
    <>
      <Row gap="md">
        <Avatar name={name} />
        <Column flex={1}>
          {phone !== undefined && <Text variant="label">{formatPhone(phone)}</Text>}
          <DriverStatusLabel status={status} />
        </Column>
      </Row>
      {status === 'invited' && (
        <Banner message={t('invitedAdvice', { dayCount: INVITATION_LIFETIME_DAYS })} />
      )}
      {status !== 'removed' && (
        <Section title={tRules('title')} action={editButton}>
          <RulesPanel rules={rules} usedUv={usedUv} />
        </Section>
      )}
      {status !== 'invited' && status !== 'expired' && <RecentRefuels source="driver" id={id} />}
    </>
  );
}

export function DriverScreen(): ReactElement {
  const t = useDriverStrings();
  const { api } = useHolder();
  const refreshFleet = useRefreshFleet();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDriver(id);
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const driver = query.data;
  if (!driver) return <QueryStateScreen title={t('title')} query={query} />;

  const removeButton = driver.status !== 'removed' && (
    <IconButton icon={Trash} label={t('remove')} onPress={() => setIsRemovalOpen(true)} />
  );
  return (
    <>
      <Screen
        title={driver.name}
        actions={removeButton}
        footer={renderDriverAction(driver)}
        onRefresh={refreshFleet}
      >
        <StaleDataBanner query={query} />
        <DriverDetails {...driver} />
      </Screen>
      {isRemovalOpen && (
        <RemovalSheet
          title={t('remove')}
          message={t('removeAdvice', { name: driver.name })}
          confirmLabel={t('removeAction')}
          sendRemoval={() => api.request('DELETE /fleet/drivers/:id', { params: { id } })}
          onClose={() => setIsRemovalOpen(false)}
        />
      )}
    </>
  );
}
