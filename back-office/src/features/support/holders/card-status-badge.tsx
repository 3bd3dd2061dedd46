import type { CardStatus } from '@fuel-card/server/features/support/contract';
import { Snowflake } from 'lucide-react';
import type { ReactElement } from 'react';
import { useStrings } from '../../../platform/strings.ts';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { holderStrings } from './strings.ts';

const STATUS_BADGES = {
  active: { tone: 'success' },
  frozen: { tone: 'danger', icon: Snowflake },
  closed: { tone: 'neutral' },
} as const;

export function CardStatusBadge({ status }: { status: CardStatus }): ReactElement {
  const { statuses } = useStrings(holderStrings);
  return <StatusBadge {...STATUS_BADGES[status]} label={statuses[status]} />;
}
