import type { Pass } from '@fuel-card/server/features/fuel-pass/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Text } from '../../ui/text.tsx';
import { ConfirmSheet } from '../../wallet/confirm-sheet.tsx';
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
  const { api, queryClient } = useHolder();
  const cancellation = useMutation({
    mutationFn: () => api.request('POST /passes/:id/cancel', { params: { id: pass.id } }),
    onSuccess(updatedPass) {
      cachePass(queryClient, updatedPass);
      onClose();
    },
  });

  return (
    <ConfirmSheet
      title={t('cancelTitle')}
      confirmLabel={t('confirmCancel')}
      mutation={cancellation}
      onConfirm={cancellation.mutate}
      onClose={onClose}
    >
      <Text color="textMuted">
        {t('cancelAdvice', { amount: formatUv(pass.amountUv) })}
        {pass.smsStatus && ` ${t('cancelSmsAdvice')}`}
      </Text>
    </ConfirmSheet>
  );
}
