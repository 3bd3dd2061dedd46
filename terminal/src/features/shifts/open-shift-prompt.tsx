import { useMutation } from '@tanstack/react-query';
import { Clock } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../platform/api.ts';
import { setTerminalState } from '../../platform/terminal-state.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { MessageState } from '../../ui/states.tsx';
import { useStrings } from './strings.ts';

export function OpenShiftPrompt(): ReactElement {
  const t = useStrings();
  const opening = useMutation({
    mutationFn: () => api.request('POST /terminal/shifts'),
    onSuccess: setTerminalState,
  });
  return (
    <MessageState icon={Clock} title={t('noShift')} advice={t('noShiftAdvice')}>
      <ErrorBanner error={opening.error} />
      <Button isBusy={opening.isPending} onClick={() => opening.mutate()}>
        {t('openShift')}
      </Button>
    </MessageState>
  );
}
