import type { Pass } from '@fuel-card/server/features/passes/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { useErrorMessages } from '../../wallet/error-messages.ts';
import { cachePass } from './pass-queries.ts';
import { useStrings } from './strings.ts';

interface CancelPassSheetProps {
  pass: Pass;
  onClose: () => void;
}

/** Cancelling twice is harmless, so after a lost reply the holder only presses again. */
export function CancelPassSheet({ pass, onClose }: CancelPassSheetProps): ReactElement {
  const t = useStrings();
  const { formatUv } = useFormatters();
  const { describeError } = useErrorMessages();
  const { api, queryClient } = useHolder();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.request('POST /passes/:id/cancel', { params: { id: pass.id } }),
    onSuccess(updatedPass) {
      cachePass(queryClient, updatedPass);
      onClose();
    },
  });

  const footer = (
    <ConnectionGate>
      <Button
        variant="danger"
        label={t('confirmCancel')}
        isBusy={isPending}
        onPress={() => mutate()}
      />
    </ConnectionGate>
  );
  return (
    <Sheet title={t('cancelTitle')} onClose={onClose} footer={footer}>
      <Text color="textMuted">
        {t('cancelAdvice', { amount: formatUv(pass.amountUv) })}
        {pass.smsStatus && ` ${t('cancelSmsAdvice')}`}
      </Text>
      {error && <Banner tone="danger" message={describeError(error)} />}
    </Sheet>
  );
}
