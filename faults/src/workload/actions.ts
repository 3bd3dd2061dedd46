import type { ActionContext } from './action-context.ts';
import { abandonFill, buyFuel, correctSale, fillTank, voidFill } from './fuel-actions.ts';
import { adjustCard, payRefund, payStation, settleShortPayment } from './staff-actions.ts';
import {
  cancelOrder,
  cancelRefund,
  convertPoints,
  placeOrder,
  sendTransfer,
  topUpCard,
} from './wallet-actions.ts';

export interface Action {
  /** Its relative frequency. */
  weight: number;
  /** A few operations in sequence. The first refusal ends it. */
  run: (context: ActionContext) => Promise<unknown>;
}

/** Every way in which money moves. */
export const ACTIONS: Action[] = [
  { weight: 14, run: topUpCard },
  { weight: 18, run: buyFuel },
  { weight: 6, run: fillTank },
  { weight: 2, run: voidFill },
  { weight: 2, run: abandonFill },
  { weight: 4, run: correctSale },
  { weight: 28, run: sendTransfer },
  { weight: 8, run: convertPoints },
  { weight: 5, run: placeOrder },
  { weight: 4, run: cancelOrder },
  { weight: 3, run: cancelRefund },
  { weight: 2, run: payRefund },
  { weight: 2, run: adjustCard },
  { weight: 2, run: payStation },
  { weight: 2, run: settleShortPayment },
];
