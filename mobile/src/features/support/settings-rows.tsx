import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Phone from 'lucide-react-native/icons/phone';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useServices } from '../../platform/services.tsx';
import { IconBadge } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Overlay } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { ActionPanel } from './action-panel.tsx';
import { useStrings } from './strings.ts';

export function RecoveryCodeRow(): ReactElement {
  const t = useStrings();
  return (
    <ListRow
      leading={<IconBadge icon={KeyRound} />}
      title={t('recoveryCode')}
      onPress={() => router.navigate('/settings/recovery-code')}
    />
  );
}

export function ChangePhoneRow(): ReactElement {
  const t = useStrings();
  return (
    <ListRow
      leading={<IconBadge icon={Phone} />}
      title={t('changePhone')}
      onPress={() => router.navigate('/settings/phone')}
    />
  );
}

export function FreezeRow(): ReactElement {
  const t = useStrings();
  const { api } = useHolder();
  const { session, device } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const sheet = { title: t('freeze'), onClose: (): void => setIsConfirming(false) };

  async function freezeCard(): Promise<void> {
    await api.request('POST /card/freeze');
    await session.signOut();
    device.showToast(t('frozenTitle'));
  }

  return (
    <>
      <ListRow
        leading={<IconBadge icon={Snowflake} />}
        title={t('freeze')}
        subtitle={t('freezeHint')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Overlay {...sheet}>
          <ActionPanel
            {...sheet}
            actionLabel={t('confirmFreeze')}
            variant="danger"
            onSubmit={freezeCard}
          >
            <Text color="textMuted">{t('freezeEffect')}</Text>
          </ActionPanel>
        </Overlay>
      )}
    </>
  );
}
