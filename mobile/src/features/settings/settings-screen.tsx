import { LANGUAGE_NAMES } from '@fuel-card/client/translate';
import type { Profile } from '@fuel-card/domain/profile';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Languages from 'lucide-react-native/icons/languages';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useLanguage } from '../../platform/i18n.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { IconBadge } from '../../ui/icon.tsx';
import { Column, Panel, Row, Section } from '../../ui/layout.tsx';
import { List, ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { SignOutSheet } from '../../wallet/sign-out-sheet.tsx';
import { useWalletStrings } from '../../wallet/strings.ts';
import { useFormatPhone } from '../../wallet/use-format-phone.ts';
import { LanguageSheet } from './language-sheet.tsx';
import { useStrings } from './strings.ts';

function ProfilePanel({ profile }: { profile: Profile }): ReactElement {
  const formatPhone = useFormatPhone();
  return (
    <Panel accessible>
      <Row gap="md">
        <Avatar name={profile.fullName} />
        <Column flex={1}>
          <Text variant="heading">{profile.fullName}</Text>
          <Text variant="caption" color="textMuted">
            {[formatPhone(profile.phone), profile.companyName, profile.city]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
      </Row>
    </Panel>
  );
}

/** Other features' `ListRow`s, which the route file passes: one row, or an array of keyed rows. */
interface SettingsScreenProps {
  securityRows?: ReactNode;
  accountRows?: ReactNode;
}

export function SettingsScreen({ securityRows, accountRows }: SettingsScreenProps): ReactElement {
  const t = useStrings();
  const tWallet = useWalletStrings();
  const language = useLanguage();
  const profile = useHome().data?.profile;
  const [openSheet, setOpenSheet] = useState<'language' | 'sign_out'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <Screen title={t('title')}>
        {profile && <ProfilePanel profile={profile} />}
        <Section title={t('security')}>
          <List>
            <ListRow
              leading={<IconBadge icon={LockKeyhole} />}
              title={t('changePin')}
              onPress={() => router.navigate('/settings/pin')}
            />
            <ListRow
              leading={<IconBadge icon={Smartphone} />}
              title={t('devices')}
              onPress={() => router.navigate('/settings/devices')}
            />
            {securityRows}
          </List>
        </Section>
        <Section title={t('account')}>
          <List>
            <ListRow
              leading={<IconBadge icon={Languages} />}
              title={t('language')}
              subtitle={LANGUAGE_NAMES[language]}
              onPress={() => setOpenSheet('language')}
            />
            {accountRows}
            <ListRow
              leading={<IconBadge icon={Banknote} />}
              title={t('refund')}
              onPress={() => router.navigate('/settings/refund')}
            />
            <ListRow
              leading={<IconBadge icon={LogOut} />}
              title={tWallet('signOut')}
              onPress={() => setOpenSheet('sign_out')}
            />
            <ListRow
              leading={<IconBadge icon={UserX} tone="danger" />}
              title={t('deleteAccount')}
              titleColor="danger"
              onPress={() => router.navigate('/settings/delete-account')}
            />
          </List>
        </Section>
      </Screen>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'sign_out' && <SignOutSheet onClose={closeSheet} />}
    </>
  );
}
