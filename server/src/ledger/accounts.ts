export type AccountType =
  | 'card'
  | 'station'
  | 'operator'
  | 'fees'
  | 'shop'
  | 'loyalty'
  | 'refunds_owed'
  | 'bank'
  | 'adjustments';

/** A positive balance is what the network owes the account. Only cards store a running balance. */
export interface Account {
  type: AccountType;
  id: string | null;
}

export const FEES_ACCOUNT: Account = { type: 'fees', id: null };
export const SHOP_ACCOUNT: Account = { type: 'shop', id: null };
/** Issues points, and pays for their conversion. */
export const LOYALTY_ACCOUNT: Account = { type: 'loyalty', id: null };
export const REFUNDS_OWED_ACCOUNT: Account = { type: 'refunds_owed', id: null };
/** Money that the network has paid out. */
export const BANK_ACCOUNT: Account = { type: 'bank', id: null };
export const ADJUSTMENTS_ACCOUNT: Account = { type: 'adjustments', id: null };

export function getCardAccount(cardId: string): Account {
  return { type: 'card', id: cardId };
}

export function getStationAccount(stationId: string): Account {
  return { type: 'station', id: stationId };
}

export function getOperatorAccount(operatorId: string): Account {
  return { type: 'operator', id: operatorId };
}
