import type {
  Transaction,
  TransactionStatus,
  TransactionType,
} from '@fuel-card/domain/transaction';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Fuel from 'lucide-react-native/icons/fuel';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { Glyph } from '../ui/icon.tsx';
import type { Tone } from '../ui/theme.ts';

/** The labels are keys of `useTransactionStrings`. */
interface TypeAppearance {
  icon: Glyph;
  counterpartyLabel: 'station' | 'operator' | 'recipient' | 'sender' | 'counterparty';
  successLabel: 'paid' | 'credited' | 'sent' | 'succeeded';
}

export const TYPE_APPEARANCES: Record<TransactionType, TypeAppearance> = {
  topup: { icon: Plus, counterpartyLabel: 'operator', successLabel: 'credited' },
  fuel: { icon: Fuel, counterpartyLabel: 'station', successLabel: 'paid' },
  transfer_out: { icon: ArrowUpRight, counterpartyLabel: 'recipient', successLabel: 'sent' },
  transfer_in: { icon: ArrowDownLeft, counterpartyLabel: 'sender', successLabel: 'credited' },
  purchase: { icon: ShoppingBag, counterpartyLabel: 'station', successLabel: 'paid' },
  points_conversion: { icon: Star, counterpartyLabel: 'counterparty', successLabel: 'credited' },
  fuel_correction: { icon: Undo, counterpartyLabel: 'station', successLabel: 'credited' },
  purchase_refund: { icon: Undo, counterpartyLabel: 'station', successLabel: 'credited' },
  transfer_return_out: { icon: Undo, counterpartyLabel: 'recipient', successLabel: 'sent' },
  transfer_return_in: { icon: Undo, counterpartyLabel: 'sender', successLabel: 'credited' },
  refund: { icon: Banknote, counterpartyLabel: 'counterparty', successLabel: 'succeeded' },
  refund_cancellation: { icon: Undo, counterpartyLabel: 'counterparty', successLabel: 'credited' },
  adjustment: { icon: Scale, counterpartyLabel: 'counterparty', successLabel: 'succeeded' },
};

export const STATUS_APPEARANCES: Record<TransactionStatus, { icon: Glyph; tone: Tone }> = {
  succeeded: { icon: Check, tone: 'success' },
  pending: { icon: Clock, tone: 'warning' },
  failed: { icon: X, tone: 'danger' },
  expired: { icon: X, tone: 'danger' },
};

/** Only a succeeded transaction moved money, so only it has a sign. */
export function getAmountSign({ status, amountUv }: Transaction): string {
  if (status !== 'succeeded' || amountUv === 0) return '';
  return amountUv > 0 ? '+' : '−';
}
