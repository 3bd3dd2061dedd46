import type { Transaction } from '@fuel-card/domain/transaction';

export const PIN = '2580';
export const WRONG_PIN = '9713';

export const NETWORK = {
  name: 'Fuel Card',
  country: 'BJ',
  allowedCountries: ['BJ'],
  currency: 'XOF',
  timeZone: 'Africa/Porto-Novo',
};

export const HOME = {
  profile: { cardId: 'card', fullName: 'Awa Dossou', phone: '+2290197000001', language: 'en' },
  cardStatus: 'active',
  balanceUv: 4900,
  availableUv: 4900,
  pointsBalance: 0,
  month: '2027-01',
  daysLeftInMonth: 22,
  monthSpendUv: 0,
  budget: { monthlyLimitUv: null, perTxLimitUv: null, mode: 'warn' },
  unreadNoticeCount: 0,
  recent: [],
};

export const FUEL_TRANSACTION: Transaction = {
  id: 'transaction',
  cardId: 'card',
  receiptNumber: 'AAAA-BBBB-CCCC',
  type: 'fuel',
  status: 'succeeded',
  amountUv: -3000,
  feeUv: 0,
  pointsEarned: 30,
  isOverBudget: false,
  month: '2027-01',
  createdAt: '2027-01-10T09:00:00.000Z',
  balanceAfterUv: 1900,
  counterpartyName: 'Cotonou Centre',
};
