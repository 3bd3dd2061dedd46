import type { FuelQuantity, PaymentRequest } from '@fuel-card/domain/payment-request';
import { isRefusal } from '@fuel-card/domain/refusal';
import type { SaleInput } from '@fuel-card/server/features/fuel/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { runOperation } from '../../platform/operations.ts';
import { useStore } from '../../platform/store.ts';
import { EMPTY_QUANTITY_ENTRY } from '../../ui/quantity-entry.ts';
import { scannedCodeStore, showRequest } from './current-sale.ts';
import { EntryStep, type SaleDraft } from './entry-step.tsx';
import { PassStep } from './pass-step.tsx';
import { isPassCode } from './payment-code.ts';
import { ScanStep } from './scan-step.tsx';

/** Without a `quantity`, asks for a fill. */
function openRequest({
  quantity,
  ...input
}: SaleInput & { quantity?: FuelQuantity }): Promise<PaymentRequest> {
  return quantity
    ? runOperation('POST /terminal/payment-requests', { body: { ...input, ...quantity } })
    : runOperation('POST /terminal/fills', { body: input });
}

function isCodeRefusal(error: Error | null): boolean {
  return (
    isRefusal(error, 'token_invalid') ||
    isRefusal(error, 'token_expired') ||
    isRefusal(error, 'rate_limited')
  );
}

export function NewSale(): ReactElement {
  const token = useStore(scannedCodeStore);
  // Kept here, so that the figures survive a refused code and the scan of the next one.
  const [draft, setDraft] = useState<SaleDraft>({ entry: EMPTY_QUANTITY_ENTRY });
  const [isTypingPass, setIsTypingPass] = useState(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: openRequest,
    onSuccess: showRequest,
    onError(failure) {
      if (isCodeRefusal(failure)) scannedCodeStore.setValue(undefined);
    },
  });

  function discardSale(): void {
    reset();
    setIsTypingPass(false);
    setDraft({ entry: EMPTY_QUANTITY_ENTRY });
    scannedCodeStore.setValue(undefined);
  }

  const isPassSale = token ? isPassCode(token) : isTypingPass;
  if (isPassSale) return <PassStep key={token} scannedCode={token} onBack={discardSale} />;
  if (!token) return <ScanStep error={error} onTypePass={() => setIsTypingPass(true)} />;
  return (
    <EntryStep
      draft={draft}
      isBusy={isPending}
      error={isCodeRefusal(error) ? null : error}
      onChange={setDraft}
      onSubmit={(fuelType, quantity) => mutate({ token, fuelType, quantity })}
      onBack={discardSale}
    />
  );
}
