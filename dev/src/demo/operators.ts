import type { OperatorRow } from '@fuel-card/server/tables/operators';

type Flow = 'prompt' | 'redirect' | 'otp';

interface DemoOperator extends Pick<
  OperatorRow,
  'name' | 'ratePercent' | 'minAmount' | 'maxAmount'
> {
  /** Selects the flow of the Mobile Money stand-in. */
  code: Flow;
  /** Names a file in `pictures/`. */
  logo?: string;
}

/** Invented operators. */
export const DEMO_OPERATORS: Record<Flow, DemoOperator> = {
  prompt: {
    name: 'Kora Money',
    code: 'prompt',
    logo: 'kora-money',
    ratePercent: '2',
    minAmount: 100,
    maxAmount: 1_000_000,
  },
  redirect: {
    name: 'Lagune Pay',
    code: 'redirect',
    logo: 'lagune-pay',
    ratePercent: '1',
    minAmount: 500,
    maxAmount: 500_000,
  },
  otp: {
    name: 'Tamarin Cash',
    code: 'otp',
    ratePercent: '1.5',
    minAmount: 200,
    maxAmount: 750_000,
  },
};
