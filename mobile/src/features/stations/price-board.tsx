import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../platform/i18n.ts';
import { Amount } from '../../ui/amount.tsx';
import { Icon, TONE_ICONS } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { BrandSurfaceContext, usePalette } from '../../ui/theme.ts';
import type { Station } from '../../wallet/stations/station.ts';
import { useStrings } from './strings.ts';

/** The station's prices, drawn like its roadside sign. */
export function PriceBoard({ station }: { station: Station }): ReactElement {
  const t = useStrings();
  const fuelNames = FUEL_NAMES[useLanguage()];
  const { brand } = usePalette();
  if (station.fuels.length === 0) return <Text color="textMuted">{t('noPrices')}</Text>;
  return (
    <BrandSurfaceContext value>
      <Column gap="xs" style={[styles.board, { backgroundColor: brand }]}>
        <Text variant="caption" color="textMuted" role="heading">
          {t('pricePerLitre')}
        </Text>
        {station.fuels.map(({ fuelType, priceUv }) => {
          const isOutOfStock = station.outOfStockFuels.includes(fuelType);
          return (
            <Row key={fuelType} gap="md" justify="space-between" accessible>
              <Column>
                <Text variant="heading">{fuelNames[fuelType]}</Text>
                {isOutOfStock && (
                  <Row gap="xs">
                    <Icon icon={TONE_ICONS.warning} color="warning" size={16} />
                    <Text variant="caption" color="warning" isStrong>
                      {t('outOfStock')}
                    </Text>
                  </Row>
                )}
              </Column>
              <Amount value={priceUv} color={isOutOfStock ? 'textMuted' : 'text'} />
            </Row>
          );
        })}
      </Column>
    </BrandSurfaceContext>
  );
}

const styles = StyleSheet.create({
  board: { padding: SPACING.lg, borderRadius: RADII.panel },
});
