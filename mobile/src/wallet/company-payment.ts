import type { Refusal } from '@fuel-card/domain/refusal';
import type { CompanyCardChoice } from '@fuel-card/server/features/fuel/contract';
import { createContext, use, type ReactElement } from 'react';
import type { DescribeRefusal } from './error-messages.ts';

export interface RefusalActions {
  onRetry: () => void;
  onClose: () => void;
}

/** What the Pay screens need when a driver has chosen a company's card. */
export interface CompanyPayment {
  choice: CompanyCardChoice;
  companyName: string;
  /** The largest ceiling that the driver's rules allow at this price, if they set one. */
  findMaxCeilingUv: (unitPriceUv: number) => number | undefined;
  describeRefusal: DescribeRefusal;
  renderRefusal: (refusal: Refusal, actions: RefusalActions) => ReactElement;
}

export const CompanyPaymentContext = createContext<CompanyPayment | undefined>(undefined);

/** Undefined when the holder's own card pays. */
export function useCompanyPayment(): CompanyPayment | undefined {
  return use(CompanyPaymentContext);
}
