import { SPACING } from '@fuel-card/client/design-tokens';
import { StatusBar } from 'expo-status-bar';
import { Fragment, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandSurface, Wordmark } from '../../ui/brand-surface.tsx';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { ScrollBody } from '../../ui/screen.tsx';
import { useNetwork } from '../../wallet/network-query.ts';
import { SignOutSheet } from '../../wallet/sign-out-sheet.tsx';
import { useStrings } from './strings.ts';

/** Another feature's sheet, which a route file passes in. */
export type SheetComponent = ComponentType<{ onClose: () => void }>;

interface PinLayoutProps {
  /** For a holder whom the PIN does not let in. */
  HelpSheet?: SheetComponent;
  children: ReactNode;
}

/** The green screen around a PIN pad, with the way out for someone who is not this holder. */
export function PinLayout({ HelpSheet, children }: PinLayoutProps): ReactElement {
  const t = useStrings();
  const insets = useSafeAreaInsets();
  const network = useNetwork().data;
  const [openSheet, setOpenSheet] = useState<'help' | 'sign_out'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const padding = { paddingTop: insets.top + SPACING.lg, paddingBottom: insets.bottom };
  return (
    <>
      <BrandSurface stripeSize={88} style={[styles.screen, padding]}>
        <StatusBar style="light" />
        <ScrollBody>
          <Wordmark name={network?.name} />
          <View style={styles.content}>
            {/* Help may lift the refusal that the pad shows, so opening it resets the pad. */}
            <Fragment key={String(openSheet === 'help')}>{children}</Fragment>
            <Row justify="center" style={styles.links}>
              {HelpSheet && (
                <Button variant="text" label={t('pinHelp')} onPress={() => setOpenSheet('help')} />
              )}
              <Button
                variant="text"
                label={t('useAnotherNumber')}
                onPress={() => setOpenSheet('sign_out')}
              />
            </Row>
          </View>
        </ScrollBody>
      </BrandSurface>
      {openSheet === 'help' && HelpSheet && <HelpSheet onClose={closeSheet} />}
      {openSheet === 'sign_out' && <SignOutSheet onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  links: { flexWrap: 'wrap', columnGap: SPACING.xl },
});
