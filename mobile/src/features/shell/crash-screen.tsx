import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useServices } from '../../platform/services.tsx';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState } from '../../ui/states.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { useStrings } from './strings.ts';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const { analytics } = useServices();
  useEffect(() => analytics.trackError('render_failed', error), [analytics, error]);
  return (
    <Screen footer={<Button label={tCommon('retry')} onPress={() => void retry()} />}>
      <MessageState tone="danger" title={t('crashTitle')} message={t('crashAdvice')} />
    </Screen>
  );
}
