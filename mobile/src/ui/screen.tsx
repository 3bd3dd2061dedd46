import { SPACING } from '@fuel-card/client/design-tokens';
import { useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../platform/navigation.ts';
import { useSessionState } from '../platform/services.tsx';
import { useBackButton } from '../platform/use-back-button.ts';
import { IconButton } from './icon-button.tsx';
import { Column, Row } from './layout.tsx';
import { useCommonStrings } from './strings.ts';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';

interface HeaderProps {
  /** Without a title, the screen has no header. */
  title?: string;
  /** Android's back button calls it too. Defaults to the previous screen. `null` hides the arrow. */
  onBack?: (() => void) | null;
  /** Icon buttons, at the end of the header. */
  actions?: ReactNode;
}

interface ScrollBodyProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

interface ScreenProps extends HeaderProps, ScrollBodyProps {
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child scrolls by itself, as a list or a map does. It gets no padding. */
  isScrollable?: boolean;
}

/** Screens lower in the stack or behind the lock stay mounted, and must not take the button. */
function BackButtonHandler({ onBack }: { onBack: () => void }): null {
  const isFocused = useIsFocused();
  const isLocked = useSessionState().status === 'locked';
  useBackButton(isFocused && !isLocked ? onBack : undefined);
  return null;
}

function Header({ title, onBack = goBack, actions }: HeaderProps): ReactElement {
  const t = useCommonStrings();
  return (
    <Row style={styles.header}>
      {onBack && <IconButton icon={ArrowLeft} label={t('back')} onPress={onBack} />}
      <Text
        variant="heading"
        role="heading"
        numberOfLines={2}
        style={[styles.title, !onBack && styles.leadingTitle]}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />
      }
    >
      {children}
    </ScrollView>
  );
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={[styles.footer, { borderColor: usePalette().divider }]}>
      {children}
    </Column>
  );
}

export function Screen({
  footer,
  isScrollable = true,
  onRefresh,
  children,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const backgroundColor = usePalette().background;
  return (
    <View style={[styles.fill, { backgroundColor, paddingBottom: insets.bottom }]}>
      {header.onBack && <BackButtonHandler onBack={header.onBack} />}
      {/* Android draws edge to edge and does not resize the window, so it needs the padding too. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {header.title !== undefined && <Header {...header} />}
        {isScrollable ? (
          <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 56, paddingHorizontal: SPACING.xs },
  title: { flex: 1, marginHorizontal: SPACING.xs },
  leadingTitle: { marginLeft: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
