import type { OrderStatus } from '@fuel-card/domain/shop';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { StatusAppearance } from '../../ui/status-label.tsx';

export const ORDER_APPEARANCES: Record<OrderStatus, StatusAppearance> = {
  placed: { icon: Clock, tone: 'warning' },
  ready: { icon: PackageCheck, tone: 'success' },
  collected: { icon: Check, tone: 'neutral' },
  cancelled: { icon: Undo, tone: 'neutral' },
};

export function formatOrderLine({ qty, name }: { qty: number; name: string }): string {
  return `${qty}\u00A0×\u00A0${name}`;
}
