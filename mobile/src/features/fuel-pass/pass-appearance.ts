import type { PassStatus } from '@fuel-card/domain/pass';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Fuel from 'lucide-react-native/icons/fuel';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo from 'lucide-react-native/icons/undo-2';
import type { StatusAppearance } from '../../ui/status-label.tsx';

export const PASS_APPEARANCES: Record<PassStatus, StatusAppearance> = {
  open: { icon: Ticket, tone: 'success' },
  claimed: { icon: Fuel, tone: 'warning' },
  used: { icon: Check, tone: 'neutral' },
  cancelled: { icon: Undo, tone: 'neutral' },
  expired: { icon: Clock, tone: 'neutral' },
  lapsed: { icon: Clock, tone: 'neutral' },
};
