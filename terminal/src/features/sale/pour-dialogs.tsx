import type { FuelQuantity, PaymentRequest } from '@fuel-card/domain/payment-request';
import { isRefusal } from '@fuel-card/domain/refusal';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api } from '../../platform/api.ts';
import { runOperation } from '../../platform/operations.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { BigAmount } from '../../ui/big-amount.tsx';
import { ConfirmDialog } from '../../ui/dialog.tsx';
import { showRequest } from './current-sale.ts';
import { useStrings } from './strings.ts';

interface PourDialogProps {
  id: string;
  onClose: () => void;
}

async function chargeSale(id: string, poured: FuelQuantity): Promise<PaymentRequest> {
  const params = { id };
  try {
    return await runOperation('POST /terminal/payment-requests/:id/charge', {
      params,
      body: poured,
    });
  } catch (error) {
    if (!isRefusal(error, 'conflict')) throw error;
    // Another terminal has charged or voided it.
    return api.request('GET /terminal/payment-requests/:id', { params, query: {} });
  }
}

export function ChargeDialog({
  id,
  poured,
  onClose,
}: PourDialogProps & { poured: FuelQuantity }): ReactElement {
  const t = useStrings();
  const { formatUv } = useFormatters();
  const charge = useMutation({ mutationFn: () => chargeSale(id, poured), onSuccess: showRequest });
  return (
    <ConfirmDialog
      title={t('chargeTitle')}
      confirmLabel={t('chargeAmount', { amount: formatUv(poured.amountUv) })}
      variant="accent"
      mutation={charge}
      onClose={onClose}
    >
      <div className="brand-panel">
        <BigAmount value={poured.amountUv} unit="UV" />
        <BigAmount value={poured.litres} unit="L" />
      </div>
      <p className="muted">{t('chargeAdvice')}</p>
    </ConfirmDialog>
  );
}

export function VoidDialog({ id, onClose }: PourDialogProps): ReactElement {
  const t = useStrings();
  const voiding = useMutation({
    mutationFn: () => api.request('POST /terminal/payment-requests/:id/void', { params: { id } }),
    onSuccess: showRequest,
  });
  return (
    <ConfirmDialog
      title={t('voidTitle')}
      confirmLabel={t('voidFill')}
      variant="danger"
      mutation={voiding}
      onClose={onClose}
    >
      <p className="muted">{t('voidAdvice')}</p>
    </ConfirmDialog>
  );
}
