import type { CorrectionInput } from '@fuel-card/server/features/forecourt/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { runOperation } from '../../platform/operations.ts';
import { currentSaleIdStore } from '../../platform/stores.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { PinPad } from '../../ui/pin-pad.tsx';
import { useCorrectionStrings } from './strings.ts';
import { refreshSale, resetSale } from './use-sale.ts';

interface ApprovalDialogProps {
  saleId: string;
  correction: CorrectionInput;
  supervisorName: string;
  onClose: () => void;
}

/** Takes the supervisor's PIN, and sends the correction. The attendant stays signed in. */
export function ApprovalDialog({
  saleId,
  correction,
  supervisorName,
  onClose,
}: ApprovalDialogProps): ReactElement {
  const t = useCorrectionStrings();
  const navigate = useNavigate();
  const { formatUv } = useFormatters();
  const { fromAmountUv, toAmountUv } = correction;

  const approval = useMutation({
    mutationFn: (pin: string) =>
      runOperation('POST /terminal/sales/:id/corrections', {
        params: { id: saleId },
        body: { ...correction, pin },
      }),
    onSuccess() {
      // The Sale tab must not go on showing the old amount as paid.
      if (currentSaleIdStore.getValue() === saleId) currentSaleIdStore.setValue(undefined);
      void navigate(`/receipts/${saleId}`, { replace: true });
      resetSale(saleId);
    },
    onError: () => refreshSale(saleId),
  });

  return (
    <Dialog
      title={t('summary', { from: formatUv(fromAmountUv), to: formatUv(toAmountUv) })}
      isBusy={approval.isPending}
      onClose={onClose}
    >
      <p className="muted">
        {t('enterPin', { name: supervisorName, refund: formatUv(fromAmountUv - toAmountUv) })}
      </p>
      <ErrorBanner error={approval.error} />
      <PinPad isBusy={approval.isPending} onComplete={approval.mutate} />
    </Dialog>
  );
}
