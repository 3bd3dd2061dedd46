import { SPACING } from '@fuel-card/client/design-tokens';
import type { ShopItem } from '@fuel-card/server/features/shop/contract';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../platform/connection.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Button } from '../../ui/button.tsx';
import { HeaderButton } from '../../ui/header-button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState, QueryState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { ItemPicture, StockText } from './item-parts.tsx';
import { QuantityStepper } from './quantity-stepper.tsx';
import { useStrings } from './strings.ts';
import { useCart, type Cart } from './use-cart.ts';
import { useShopItems } from './use-shop-items.ts';

function ItemTile({ item, cart }: { item: ShopItem; cart: Cart }): ReactElement {
  const { formatUv } = useFormatters();
  return (
    <Column gap="sm" style={styles.tile}>
      <ItemPicture imageUrl={item.imageUrl} />
      <Column accessible style={styles.description}>
        <Text variant="heading">{formatUv(item.priceUv)}</Text>
        <Text variant="caption" isStrong>
          {item.name}
        </Text>
        <StockText stock={item.stock} />
      </Column>
      <QuantityStepper item={item} cart={cart} />
    </Column>
  );
}

function ItemGrid({ items, cart }: { items: ShopItem[]; cart: Cart }): ReactElement {
  const t = useStrings();
  if (items.length === 0)
    return <MessageState icon={ShoppingBag} title={t('noItems')} message={t('noItemsAdvice')} />;
  return (
    <FlashList
      data={items}
      numColumns={2}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ItemTile item={item} cart={cart} />}
      contentContainerStyle={styles.grid}
    />
  );
}

export function ShopScreen(): ReactElement {
  const t = useStrings();
  const { formatUv } = useFormatters();
  const isOnline = useIsOnline();
  const query = useShopItems();
  const cart = useCart(query.data);
  const quantity = cart.items.reduce((sum, { qty }) => sum + qty, 0);

  const ordersButton = (
    <HeaderButton icon={Package} label={t('orders')} onPress={() => router.navigate('/orders')} />
  );
  const footer = query.data && (quantity > 0 || !isOnline) && (
    <ConnectionGate>
      <Button
        icon={ShoppingBag}
        label={t('openCart', { quantity, total: formatUv(cart.totalUv) })}
        onPress={() => router.navigate('/shop/cart')}
      />
    </ConnectionGate>
  );
  return (
    <Screen title={t('title')} actions={ordersButton} footer={footer} isScrollable={false}>
      <QueryState query={query}>{(items) => <ItemGrid items={items} cart={cart} />}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.sm },
  tile: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xl },
  description: { flexGrow: 1 },
});
