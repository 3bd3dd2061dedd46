import { SPACING } from '@fuel-card/client/design-tokens';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandSurface, Wordmark } from '../../ui/brand-surface.tsx';
import { Button } from '../../ui/button.tsx';
import { ScrollBody } from '../../ui/screen.tsx';
import { useNetwork } from '../../wallet/network-query.ts';
import { SignOutSheet } from '../../wallet/sign-out-sheet.tsx';
import { useStrings } from './strings.ts';

/** The green screen around a PIN pad, with the way out for someone who is not this holder. */
export function PinLayout({ children }: { children: ReactNode }): ReactElement {
  const t = useStrings();
  const insets = useSafeAreaInsets();
  const network = useNetwork().data;
  const [isSigningOut, setIsSigningOut] = useState(false);
  const padding = { paddingTop: insets.top + SPACING.lg, paddingBottom: insets.bottom };
  return (
    <>
      <BrandSurface stripeSize={88} style={[styles.screen, padding]}>
        <StatusBar style="light" />
        <ScrollBody>
          <Wordmark name={network?.name} />
          <View style={styles.content}>
            {children}
            <Button
              variant="text"
              label={t('useAnotherNumber')}
              onPress={() => setIsSigningOut(true)}
            />
          </View>
        </ScrollBody>
      </BrandSurface>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
