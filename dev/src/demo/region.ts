export const DEMO_REGION = {
  country: 'BJ',
  currency: 'XOF',
  timeZone: 'Africa/Porto-Novo',
} as const;
