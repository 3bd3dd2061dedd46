import type { ReactElement } from 'react';
import { goBack } from '../../platform/navigation.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState } from '../../ui/states.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { useStrings } from './strings.ts';

export function NotFoundScreen(): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  return (
    <Screen footer={<Button label={tCommon('back')} onPress={goBack} />}>
      <MessageState title={t('notFoundTitle')} message={t('notFoundAdvice')} />
    </Screen>
  );
}
