import type { DriverCard } from '@fuel-card/server/features/fleet/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { IconBadge } from '../../../ui/icon.tsx';
import { List, ListRow } from '../../../ui/list-row.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { QueryState } from '../../../ui/states.tsx';
import { useHome } from '../../../wallet/home-query.ts';
import { useDriverCards } from '../queries.ts';
import { CompanyPaymentProvider } from './company-payment-provider.tsx';
import { DriverCardRow } from './driver-card-row.tsx';
import { useCardStrings } from './strings.ts';

function CardChoice({ children }: { children: ReactNode }): ReactNode {
  const t = useCardStrings();
  const query = useDriverCards();
  const [choice, setChoice] = useState<DriverCard | 'personal'>();
  const cards = query.data?.filter(({ status }) => status !== 'invited') ?? [];

  if (choice === 'personal') return children;
  if (choice) {
    // A card that is removed during the payment must not fall back to the personal one.
    const card = cards.find(({ id }) => id === choice.id) ?? choice;
    return (
      <CompanyPaymentProvider card={card} onBack={() => setChoice(undefined)}>
        {children}
      </CompanyPaymentProvider>
    );
  }
  return (
    <Screen title={t('chooseTitle')}>
      <List>
        <ListRow
          leading={<IconBadge icon={Wallet} />}
          title={t('personal')}
          subtitle={t('personalAdvice')}
          onPress={() => setChoice('personal')}
        />
        {cards.map((card) => (
          <DriverCardRow
            key={card.id}
            card={card}
            onPress={card.status === 'active' ? () => setChoice(card) : undefined}
          />
        ))}
      </List>
      <QueryState query={query} />
    </Screen>
  );
}

/** Lets a driver choose the card that pays. For any other holder, it renders `children` at once. */
export function CardChooser({ children }: { children: ReactNode }): ReactNode {
  // Read once, so that a refetch of Home does not replace a payment in progress.
  const [hasCompanyCard] = useState(useHome().data?.hasCompanyCard);
  return hasCompanyCard ? <CardChoice>{children}</CardChoice> : children;
}
