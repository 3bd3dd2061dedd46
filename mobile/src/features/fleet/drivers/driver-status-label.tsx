import type { DriverStatus } from '@fuel-card/server/features/fleet/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Clock from 'lucide-react-native/icons/clock';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactElement } from 'react';
import { StatusLabel, type StatusAppearance } from '../../../ui/status-label.tsx';
import { useDriverStrings } from './strings.ts';

const APPEARANCES: Record<DriverStatus, StatusAppearance> = {
  invited: { icon: Clock, tone: 'neutral' },
  expired: { icon: Clock, tone: 'warning' },
  active: { icon: CircleCheck, tone: 'success' },
  frozen: { icon: Snowflake, tone: 'warning' },
  removed: { icon: CircleOff, tone: 'neutral' },
};

export function DriverStatusLabel({ status }: { status: DriverStatus }): ReactElement {
  const t = useDriverStrings();
  return <StatusLabel {...APPEARANCES[status]} label={t(status)} />;
}
