import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../ui/banner.tsx';
import { BrandSurface, Wordmark } from '../../ui/brand-surface.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { useNetwork } from '../../wallet/network-query.ts';
import type { SentCode } from '../../wallet/sms-code/request-code.ts';
import { PhoneForm } from './phone-form.tsx';
import { StationDrawing } from './station-drawing.tsx';
import { useStrings } from './strings.ts';

interface WelcomeScreenProps {
  wasSessionEnded: boolean;
  onCodeSent: (sentCode: SentCode) => void;
  onLostPhone: () => void;
}

export function WelcomeScreen({
  wasSessionEnded,
  onCodeSent,
  onLostPhone,
}: WelcomeScreenProps): ReactElement {
  const t = useStrings();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const network = useNetwork().data;
  return (
    <View
      style={[styles.fill, { backgroundColor: palette.background, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <BrandSurface stripeSize={128} style={[styles.hero, { paddingTop: insets.top }]}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.heroContent}
          >
            <Wordmark name={network?.name} />
            <StationDrawing />
            <Text variant="display" role="heading">
              {t('headline')}
            </Text>
            {!wasSessionEnded && <Text color="textMuted">{t('tagline')}</Text>}
          </ScrollView>
        </BrandSurface>
        <Column gap="lg" style={styles.form}>
          {wasSessionEnded && <Banner message={t('sessionEnded')} />}
          <PhoneForm onCodeSent={onCodeSent} onLostPhone={onLostPhone} />
        </Column>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hero: { flex: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  heroContent: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  form: { padding: SPACING.lg, paddingTop: SPACING.xl },
});
