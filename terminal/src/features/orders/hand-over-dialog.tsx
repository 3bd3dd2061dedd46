import { PICKUP_CODE_LENGTH } from '@fuel-card/domain/shop';
import type { OrderSummary } from '@fuel-card/server/features/shop/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { runOperation } from '../../platform/operations.ts';
import { Banner, ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Form } from '../../ui/form.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { OrderLines } from './order-lines.tsx';
import { useStrings } from './strings.ts';
import { refreshOrders } from './use-orders.ts';

export function HandOverDialog({
  order,
  onClose,
}: {
  order: OrderSummary;
  onClose: () => void;
}): ReactElement {
  const t = useStrings();
  const [text, setText] = useState('');
  const [hasWrongLength, setHasWrongLength] = useState(false);
  const collection = useMutation({
    mutationFn: (code: string) =>
      runOperation('POST /terminal/orders/:id/collect', {
        params: { id: order.id },
        body: { code },
      }),
    onSettled: refreshOrders,
  });

  function submitCode(): void {
    const code = text.replace(/\D/g, '');
    setHasWrongLength(code.length !== PICKUP_CODE_LENGTH);
    if (code.length === PICKUP_CODE_LENGTH) collection.mutate(code);
  }

  return (
    <Dialog
      title={t('handOverTitle')}
      isFinished={collection.isSuccess}
      isBusy={collection.isPending}
      onClose={onClose}
    >
      <p className="muted">{order.receiptNumber}</p>
      {collection.isSuccess ? (
        <>
          <Banner tone="success">{t('codeAccepted')}</Banner>
          <OrderLines lines={order.items} />
        </>
      ) : (
        <Form onSubmit={submitCode}>
          <TextField
            label={t('pickupCode')}
            variant="figure"
            inputMode="numeric"
            maxLength={20}
            value={text}
            onChangeText={setText}
            error={
              hasWrongLength ? t('pickupCodeLength', { length: PICKUP_CODE_LENGTH }) : undefined
            }
          />
          <ErrorBanner error={collection.error} />
          <Button type="submit" isBusy={collection.isPending}>
            {t('checkCode')}
          </Button>
        </Form>
      )}
    </Dialog>
  );
}
