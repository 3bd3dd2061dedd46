/** Invented operators. `code` selects the flow of the Mobile Money stand-in. */
export const DEMO_OPERATORS = {
  prompt: {
    name: 'Kora Money',
    code: 'prompt',
    ratePercent: '2',
    minAmount: 100,
    maxAmount: 1_000_000,
  },
  redirect: {
    name: 'Lagune Pay',
    code: 'redirect',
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
