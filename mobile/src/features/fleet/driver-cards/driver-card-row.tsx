import { calculateAllowanceUv } from '@fuel-card/domain/driver-rules';
import type { DriverCard } from '@fuel-card/server/features/fleet/contract';
import Mail from 'lucide-react-native/icons/mail';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { IconBadge } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import type { StatusAppearance } from '../../../ui/status-label.tsx';
import { useCardStrings } from './strings.ts';

const APPEARANCES: Record<DriverCard['status'], StatusAppearance> = {
  invited: { icon: Mail, tone: 'warning' },
  active: { icon: Truck, tone: 'success' },
  frozen: { icon: Snowflake, tone: 'neutral' },
};

interface DriverCardRowProps {
  card: DriverCard;
  onPress: (() => void) | undefined;
}

export function DriverCardRow({ card, onPress }: DriverCardRowProps): ReactElement {
  const t = useCardStrings();
  const { formatUv } = useFormatters();

  function describeCard(): string {
    if (card.status !== 'active') return t(card.status);
    const allowanceUv = calculateAllowanceUv(card.rules, card.usedUv);
    if (allowanceUv === undefined) return t('title');
    return t('allowanceRow', { amount: formatUv(allowanceUv) });
  }

  return (
    <ListRow
      leading={<IconBadge {...APPEARANCES[card.status]} />}
      title={card.companyName}
      subtitle={describeCard()}
      onPress={onPress}
    />
  );
}
