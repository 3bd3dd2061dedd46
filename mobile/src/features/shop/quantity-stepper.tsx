import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import { MAX_CART_LINES, MAX_LINE_QUANTITY } from '@fuel-card/domain/shop';
import type { ShopItem } from '@fuel-card/server/features/shop/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../platform/services.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useStrings } from './strings.ts';
import type { Cart } from './use-cart.ts';

/** An Add button, which becomes a stepper once the item is in the cart. */
export function QuantityStepper({ item, cart }: { item: ShopItem; cart: Cart }): ReactElement {
  const t = useStrings();
  const palette = usePalette();
  const device = useDevice();
  const qty = cart.items.find(({ id }) => id === item.id)?.qty ?? 0;
  const isAtMaximum = qty >= Math.min(item.stock, MAX_LINE_QUANTITY);
  const addLabel = t('addOne', { name: item.name });

  function addFirstUnit(): void {
    if (cart.isFull) device.showToast(t('cartFull', { limit: MAX_CART_LINES }), 'error');
    else cart.setQuantity(item, 1);
  }

  if (qty === 0) {
    return (
      <Touchable
        aria-label={addLabel}
        disabled={isAtMaximum}
        onPress={addFirstUnit}
        style={[styles.control, styles.addButton, { backgroundColor: palette.surfaceMuted }]}
      >
        <Icon icon={Plus} color="primary" size={20} />
        <Text variant="label" color="primary">
          {t('add')}
        </Text>
      </Touchable>
    );
  }
  return (
    <Row
      justify="space-between"
      style={[styles.control, { backgroundColor: palette.successSurface }]}
    >
      <IconButton
        icon={qty === 1 ? Trash : Minus}
        label={t('removeOne', { name: item.name })}
        onPress={() => cart.setQuantity(item, qty - 1)}
      />
      <Text variant="label" aria-live="polite">
        {qty}
      </Text>
      <IconButton
        icon={Plus}
        label={addLabel}
        isDisabled={isAtMaximum}
        onPress={() => cart.setQuantity(item, qty + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { minWidth: 116, borderRadius: RADII.control },
  addButton: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
