import { SPACING } from '@fuel-card/client/design-tokens';
import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import Route from 'lucide-react-native/icons/route';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../platform/connection.ts';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useStrings } from './strings.ts';

const MONEY_ACTIONS = [
  { name: 'topUp', icon: Plus, path: '/top-up' },
  { name: 'transfer', icon: ArrowUpRight, path: '/transfer' },
] as const;

const SHORTCUTS = [
  { name: 'stations', icon: MapPin, path: '/stations' },
  { name: 'shop', icon: ShoppingBag, path: '/shop' },
  { name: 'simulator', icon: Route, path: '/simulator' },
  { name: 'points', icon: Star, path: '/points' },
] as const;

export function HomeActions(): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const isOffline = !useIsOnline();
  return (
    <Column gap="sm">
      <Button
        variant="accent"
        isLarge
        icon={QrCode}
        label={t('pay')}
        isDisabled={isOffline}
        onPress={() => router.navigate('/pay')}
      />
      <Row gap="sm" align="stretch" style={styles.wrappingRow}>
        {MONEY_ACTIONS.map(({ name, icon, path }) => (
          <Button
            key={name}
            variant="secondary"
            icon={icon}
            label={t(name)}
            isDisabled={isOffline}
            onPress={() => router.navigate(path)}
            style={styles.moneyAction}
          />
        ))}
      </Row>
      {isOffline && (
        <Text variant="caption" color="warning" align="center" isStrong>
          {tCommon('connectionNeeded')}
        </Text>
      )}
      <Row align="flex-start" style={styles.wrappingRow}>
        {SHORTCUTS.map(({ name, icon, path }) => (
          <Touchable key={name} onPress={() => router.navigate(path)} style={styles.shortcut}>
            <Icon icon={icon} color="primary" />
            <Text variant="caption" isStrong>
              {t(name)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

// With large text, a button moves to the next line instead of breaking its word.
const styles = StyleSheet.create({
  wrappingRow: { flexWrap: 'wrap' },
  moneyAction: { flexGrow: 1, minWidth: '48%' },
  shortcut: {
    flexGrow: 1,
    minWidth: '24%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
  },
});
