import type { ActionContext } from './action-context.ts';
import { buyFuelAsDriver } from './fleet-actions.ts';
import { abandonFill, buyFuel, correctSale, fillTank, voidFill } from './fuel-actions.ts';
import {
  cancelPassDuringClaim,
  cancelSentPass,
  spendPass,
  spendRestoredPass,
} from './pass-actions.ts';
import { adjustCard, payRefund, payStation, settleShortPayment } from './staff-actions.ts';
import { sendTransferBack } from './support-actions.ts';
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
  { weight: 40, run: topUpCard },
  { weight: 150, run: buyFuel },
  { weight: 25, run: fillTank },
  { weight: 4, run: voidFill },
  { weight: 2, run: abandonFill },
  { weight: 6, run: correctSale },
  { weight: 30, run: buyFuelAsDriver },
  { weight: 15, run: spendPass },
  { weight: 4, run: spendRestoredPass },
  { weight: 4, run: cancelPassDuringClaim },
  { weight: 4, run: cancelSentPass },
  { weight: 120, run: sendTransfer },
  { weight: 6, run: sendTransferBack },
  { weight: 25, run: convertPoints },
  { weight: 6, run: placeOrder },
  { weight: 4, run: cancelOrder },
  { weight: 3, run: cancelRefund },
  { weight: 1, run: payRefund },
  { weight: 1, run: adjustCard },
  { weight: 1, run: payStation },
  { weight: 1, run: settleShortPayment },
];
