import type { ReactElement } from 'react';
import { Button } from '../ui/button.tsx';
import { Screen } from '../ui/screen.tsx';
import { LoadingState } from '../ui/states.tsx';
import { useCommonStrings } from '../ui/strings.ts';
import { useWalletStrings } from './strings.ts';

/** Shown while an operation's result is unknown. */
export function CheckingScreen({ onLeave }: { onLeave: () => void }): ReactElement {
  const t = useWalletStrings();
  const tCommon = useCommonStrings();
  return (
    <Screen footer={<Button variant="text" label={tCommon('backToHome')} onPress={onLeave} />}>
      <LoadingState title={t('checking')} message={t('checkingAdvice')} />
    </Screen>
  );
}
