import { RADII } from '@fuel-card/client/design-tokens';
import type { ShopItem } from '@fuel-card/server/features/shop/contract';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Icon } from '../../ui/icon.tsx';
import { RemoteImage } from '../../ui/remote-image.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { useStrings } from './strings.ts';

const LOW_STOCK_COUNT = 5;

export function ItemPicture({
  imageUrl,
  style,
}: Pick<ShopItem, 'imageUrl'> & Pick<ViewProps, 'style'>): ReactElement {
  return (
    <View style={[styles.picture, { backgroundColor: usePalette().surfaceMuted }, style]}>
      <RemoteImage
        url={imageUrl}
        style={StyleSheet.absoluteFill}
        fallback={<Icon icon={Package} color="textMuted" size={32} />}
      />
    </View>
  );
}

/** `qty` is the quantity in the cart. */
export function StockText({ stock, qty = 0 }: { stock: number; qty?: number }): ReactElement {
  const t = useStrings();
  const { formatNumber } = useFormatters();
  const isLow = stock <= LOW_STOCK_COUNT || stock < qty;
  const stockText = t(isLow ? 'lowStock' : 'inStock', { stock: formatNumber(stock) });
  return (
    <Text variant="caption" color={isLow ? 'warning' : 'textMuted'} isStrong={isLow}>
      {stock === 0 ? t('soldOut') : stockText}
    </Text>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
  },
});
