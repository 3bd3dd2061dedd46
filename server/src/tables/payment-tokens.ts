import { defineSelector, defineTable } from '../platform/database/table.ts';

export interface PaymentTokenRow {
  id: string;
  /** The card that proves the PIN. */
  holderCardId: string;
  /** The card that is debited. For a company's driver, it is not `holderCardId`. */
  payingCardId: string;
  tokenHash: string;
  shortCodeHash: string;
  status: 'active' | 'used' | 'replaced' | 'expired';
  /** The request that used the token. */
  requestId: string | null;
  expiresAt: Date;
}

export const paymentTokensTable = defineTable<PaymentTokenRow>()({
  name: 'payment_tokens',
  columns: {
    id: 'uuid',
    holderCardId: 'uuid',
    payingCardId: 'uuid',
    tokenHash: 'text',
    shortCodeHash: 'text',
    status: 'text',
    requestId: 'uuid',
    expiresAt: 'timestamptz',
  },
  mutableFields: ['status', 'requestId'],
});

export const paymentTokenByHash = defineSelector(paymentTokensTable, 'tokenHash');

export const activeTokensByHolder = defineSelector(
  paymentTokensTable,
  'holderCardId',
  `status = 'active'`,
);

/** A short code is unique only among active tokens. */
export const activeTokenByShortCodeHash = defineSelector(
  paymentTokensTable,
  'shortCodeHash',
  `status = 'active'`,
);
