import { isRefusal } from '@fuel-card/domain/refusal';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useStore } from '../../platform/store.ts';
import { currentSaleIdStore } from '../../platform/stores.ts';
import { QueryPlaceholder } from '../../ui/states.tsx';
import { leaveSale, recoveryQuery, usePaymentRequest } from './current-sale.ts';
import { NewSale } from './new-sale.tsx';
import { PourStep } from './pour-step.tsx';
import { ResultStep } from './result-step.tsx';
import { WaitingStep } from './waiting-step.tsx';

/** The step follows from the server's status alone. */
function CurrentSale({ id }: { id: string }): ReactElement {
  const query = usePaymentRequest(id);
  const request = query.data;

  // The stored id is another station's if the device was paired again.
  const isUnknown = isRefusal(query.error, 'not_found');
  useEffect(() => {
    if (isUnknown) leaveSale();
  }, [isUnknown]);

  if (!request) return <QueryPlaceholder query={query} />;
  const { status } = request;
  if (status === 'pending') return <WaitingStep request={request} />;
  if (status === 'authorized' || status === 'lapsed') return <PourStep request={request} />;
  return <ResultStep request={request} status={status} />;
}

export function SalePage(): ReactElement {
  const recovery = useQuery(recoveryQuery);
  const saleId = useStore(currentSaleIdStore);
  if (!recovery.data) return <QueryPlaceholder query={recovery} />;
  return saleId ? <CurrentSale key={saleId} id={saleId} /> : <NewSale />;
}
