import type { ReactElement } from 'react';
import { useServices } from '../../platform/services.tsx';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState } from '../../ui/states.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { useStrings } from './strings.ts';

export function UnreadableSessionScreen(): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const { session } = useServices();
  return (
    <Screen
      footer={
        <Button variant="text" label={t('signInAgain')} onPress={() => void session.signOut()} />
      }
    >
      <MessageState
        tone="danger"
        title={t('unreadableTitle')}
        message={t('unreadableAdvice')}
        action={{ label: tCommon('retry'), onPress: () => void session.restore() }}
      />
    </Screen>
  );
}
