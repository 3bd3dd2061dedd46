import { SPACING } from '@fuel-card/client/design-tokens';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../platform/use-formatters.ts';
import { useStoredValue } from '../../platform/use-stored-value.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { IconBadge } from '../../ui/icon.tsx';
import { Column, Row, Section } from '../../ui/layout.tsx';
import { List, ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState, QueryState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { StationPicker } from '../../wallet/stations/station-picker.tsx';
import {
  CheckoutConfirmation,
  type Checkout,
  type PickupStation,
} from './checkout-confirmation.tsx';
import { ItemPicture, StockText } from './item-parts.tsx';
import { QuantityStepper } from './quantity-stepper.tsx';
import { useStrings } from './strings.ts';
import { useCart, type Cart, type CartItem } from './use-cart.ts';
import { useShopItems } from './use-shop-items.ts';

function CartRow({ item, cart }: { item: CartItem; cart: Cart }): ReactElement {
  const { formatUv } = useFormatters();
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <ItemPicture imageUrl={item.imageUrl} style={styles.picture} />
      <Column flex={1} gap="xs">
        <Text variant="label">{item.name}</Text>
        <Row gap="sm" justify="space-between" style={styles.figures}>
          <Column accessible>
            <Text>{formatUv(item.qty * item.priceUv)}</Text>
            <StockText stock={item.stock} qty={item.qty} />
          </Column>
          <QuantityStepper item={item} cart={cart} />
        </Row>
      </Column>
    </Row>
  );
}

interface CartFooterProps {
  cart: Cart;
  nextStep: { label: string; onPress: () => void };
}

function CartFooter({ cart, nextStep }: CartFooterProps): ReactElement {
  const t = useStrings();
  const { formatUv } = useFormatters();
  if (cart.items.some(({ qty, stock }) => qty > stock)) {
    return (
      <>
        <Banner tone="warning" message={t('exceedsStock')} />
        <Button label={t('fitToStock')} onPress={cart.fitToStock} />
      </>
    );
  }
  return (
    <>
      <Row gap="md" justify="space-between" accessible testID="cart-total">
        <Text variant="label">{t('total')}</Text>
        <Text variant="title">{formatUv(cart.totalUv)}</Text>
      </Row>
      <ConnectionGate>
        <Button {...nextStep} />
      </ConnectionGate>
    </>
  );
}

export function CartScreen(): ReactElement {
  const t = useStrings();
  const query = useShopItems();
  const cart = useCart(query.data);
  const [station, setStation] = useStoredValue<PickupStation | undefined>(
    'pickup-station',
    undefined,
  );
  const [isChoosingStation, setIsChoosingStation] = useState(false);
  const [checkout, setCheckout] = useState<Checkout>();
  const hasItems = cart.items.length > 0;
  const openStationPicker = (): void => setIsChoosingStation(true);

  function selectStation({ id, name, city }: PickupStation): void {
    setStation({ id, name, city });
    setIsChoosingStation(false);
  }

  const nextStep = station
    ? { label: t('checkOut'), onPress: () => setCheckout({ items: cart.items, station }) }
    : { label: t('chooseStation'), onPress: openStationPicker };
  const content = hasItems ? (
    <>
      <List>
        {cart.items.map((item) => (
          <CartRow key={item.id} item={item} cart={cart} />
        ))}
      </List>
      {station && (
        <Section title={t('pickupStation')}>
          <ListRow
            leading={<IconBadge icon={MapPin} />}
            title={station.name}
            subtitle={station.city}
            onPress={openStationPicker}
          />
        </Section>
      )}
    </>
  ) : (
    <MessageState
      icon={ShoppingBag}
      title={t('emptyCart')}
      action={{ label: t('browse'), onPress: () => router.dismissTo('/shop') }}
    />
  );
  return (
    <>
      <Screen title={t('cart')} footer={hasItems && <CartFooter cart={cart} nextStep={nextStep} />}>
        {query.data && cart.hasWithdrawnItems && <Banner message={t('withdrawnItems')} />}
        <QueryState query={query}>{() => content}</QueryState>
      </Screen>
      {isChoosingStation && (
        <StationPicker
          title={t('pickupStation')}
          onSelect={selectStation}
          onClose={() => setIsChoosingStation(false)}
        />
      )}
      {checkout && (
        <CheckoutConfirmation
          {...checkout}
          onPaid={cart.clearCart}
          onClose={() => setCheckout(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  picture: { width: 56 },
  figures: { flexWrap: 'wrap' },
});
