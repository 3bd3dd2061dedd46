import type { Language } from './language.ts';

/** The ledger's account types as staff read them, in the order of a trial balance. */
export const ACCOUNT_NAMES = {
  fr: {
    operator: 'Opérateur',
    bank: 'Banque (versements)',
    card: 'Cartes des titulaires',
    station: 'Stations',
    refunds_owed: 'Remboursements dus',
    fees: 'Frais de recharge',
    shop: 'Boutique',
    loyalty: 'Fidélité',
    adjustments: 'Régularisations',
  },
  en: {
    operator: 'Operator',
    bank: 'Bank (payouts)',
    card: 'Holders’ cards',
    station: 'Stations',
    refunds_owed: 'Refunds owed',
    fees: 'Top-up fees',
    shop: 'Shop',
    loyalty: 'Loyalty',
    adjustments: 'Adjustments',
  },
};

export function getAccountName(
  account: { accountType: keyof typeof ACCOUNT_NAMES.en; operatorName: string | null },
  language: Language,
): string {
  const typeName = ACCOUNT_NAMES[language][account.accountType];
  return account.operatorName ? `${typeName} · ${account.operatorName}` : typeName;
}

function splitBalance(balanceUv: number): [debitUv: number, creditUv: number] {
  return balanceUv < 0 ? [-balanceUv, 0] : [0, balanceUv];
}

/** The six columns of a trial balance: debit and credit at opening, in the month, and at closing. */
export function listTrialBalanceAmounts(
  account: Record<'openingUv' | 'debitUv' | 'creditUv' | 'closingUv', number>,
): number[] {
  const { openingUv, debitUv, creditUv, closingUv } = account;
  return [...splitBalance(openingUv), debitUv, creditUv, ...splitBalance(closingUv)];
}
