import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { BrandSurfaceContext, usePalette } from './theme.ts';

interface BrandSurfaceProps extends ViewProps {
  /** The side of the square, at the top right corner, that the stripe crosses. */
  stripeSize: number;
}

/** The deep green field with its amber stripe. Components inside it take light colours. */
export function BrandSurface({
  stripeSize,
  style,
  children,
  ...props
}: BrandSurfaceProps): ReactElement {
  const { brand, accent } = usePalette();
  return (
    <View style={[styles.surface, { backgroundColor: brand }, style]} {...props}>
      <View aria-hidden style={styles.stripe}>
        <Svg width={stripeSize} height={stripeSize} viewBox="0 0 100 100">
          <Path d="M34 0h28l38 47.5v35zM20 0h6l74 92.5v7.5z" fill={accent} />
        </Svg>
      </View>
      <BrandSurfaceContext value>{children}</BrandSurfaceContext>
    </View>
  );
}

export function Wordmark({ name = 'Fuel Card' }: { name?: string }): ReactElement {
  return (
    <Row gap="sm" style={styles.wordmark}>
      <Icon icon={Fuel} color="accent" size={20} />
      <Text variant="label" numberOfLines={1}>
        {name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, right: 0 },
  // Keeps a long name clear of the stripe.
  wordmark: { maxWidth: '70%' },
});
