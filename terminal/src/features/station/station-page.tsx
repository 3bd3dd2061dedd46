import type { FuelType } from '@fuel-card/domain/fuel';
import { useMutation } from '@tanstack/react-query';
import { LogOut, Users } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../platform/api.ts';
import { defineStrings } from '../../platform/i18n.ts';
import { setTerminalState, useTerminalState } from '../../platform/terminal-state.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { LanguageChoice } from '../../ui/language-choice.tsx';
import { ListRow } from '../../ui/list.tsx';
import { Page } from '../../ui/page.tsx';
import { Switch } from '../../ui/switch.tsx';

const useStrings = defineStrings('station', {
  fr: {
    title: 'Station',
    stock: 'Stock',
    stockAdvice: 'Les clients voient les ruptures dans leur application.',
    inStock: 'En stock',
    outOfStock: 'En rupture',
    fuelInStock: '{{fuel}} en stock',
    team: 'Gérer l’équipe',
    signOut: 'Changer de pompiste',
  },
  en: {
    title: 'Station',
    stock: 'Stock',
    stockAdvice: 'Customers see in their app what is out of stock.',
    inStock: 'In stock',
    outOfStock: 'Out of stock',
    fuelInStock: '{{fuel}} in stock',
    team: 'Manage the team',
    signOut: 'Sign out',
  },
});

function FuelStock(): ReactElement {
  const t = useStrings();
  const { fuels } = useTerminalState();
  const { formatFuel, formatUnitPrice } = useFormatters();
  const stockChange = useMutation({
    mutationFn: (body: { fuelType: FuelType; isInStock: boolean }) =>
      api.request('PUT /terminal/stock', { body }),
    onSuccess: setTerminalState,
  });

  return (
    <section>
      <h2>{t('stock')}</h2>
      <p className="caption">{t('stockAdvice')}</p>
      <ul>
        {fuels.map(({ fuelType, priceUv, isInStock }) => (
          <ListRow key={fuelType} title={formatFuel(fuelType)} detail={formatUnitPrice(priceUv)}>
            {t(isInStock ? 'inStock' : 'outOfStock')}
            <Switch
              label={t('fuelInStock', { fuel: formatFuel(fuelType) })}
              isOn={isInStock}
              isDisabled={stockChange.isPending}
              onChange={(isOn) => stockChange.mutate({ fuelType, isInStock: isOn })}
            />
          </ListRow>
        ))}
      </ul>
      <ErrorBanner error={stockChange.error} />
    </section>
  );
}

export function StationPage(): ReactElement {
  const t = useStrings();
  const navigate = useNavigate();
  const { attendant } = useTerminalState();
  const signOut = useMutation({
    mutationFn: () => api.request('POST /terminal/sign-out'),
    async onSuccess(state) {
      await setTerminalState(state);
      await navigate('/');
    },
  });

  return (
    <Page title={t('title')}>
      <FuelStock />
      {attendant?.role === 'supervisor' && (
        <Button variant="secondary" icon={Users} onClick={() => void navigate('attendants')}>
          {t('team')}
        </Button>
      )}
      <ErrorBanner error={signOut.error} />
      <Button
        variant="secondary"
        icon={LogOut}
        isBusy={signOut.isPending}
        onClick={() => signOut.mutate()}
      >
        {t('signOut')}
      </Button>
      <LanguageChoice />
    </Page>
  );
}
