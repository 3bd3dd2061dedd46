import type { ReactElement } from 'react';
import { useServices } from '../platform/services.tsx';
import { Button } from '../ui/button.tsx';
import { Sheet } from '../ui/sheet.tsx';
import { Text } from '../ui/text.tsx';
import { useWalletStrings } from './strings.ts';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useWalletStrings();
  const { session } = useServices();
  return (
    <Sheet
      title={t('signOutTitle')}
      onClose={onClose}
      isVisibleWhenLocked
      footer={
        <Button variant="danger" label={t('signOut')} onPress={() => void session.signOut()} />
      }
    >
      <Text color="textMuted">{t('signOutAdvice')}</Text>
    </Sheet>
  );
}
