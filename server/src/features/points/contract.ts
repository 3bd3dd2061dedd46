import type { PointsRule } from '@fuel-card/domain/points';
import type { Transaction } from '@fuel-card/domain/transaction';

export interface Points extends PointsRule {
  pointsBalance: number;
}

export interface Conversion {
  points: number;
  /** The value that the screen showed. */
  amountUv: number;
}

export interface PointsApi {
  'GET /points': { response: Points };
  /** More points than the card has is `insufficient_balance` with the reason `points`. */
  'POST /points/conversions': {
    idempotent: true;
    body: Conversion & { pin: string };
    response: Transaction;
  };
}
