import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSessionState } from '../platform/services.tsx';
import { IconButton } from './icon-button.tsx';
import { Row } from './layout.tsx';
import { Footer, ScrollBody } from './screen.tsx';
import { useCommonStrings } from './strings.ts';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';

interface OverlayProps {
  title: string;
  /** Also called by Android's back button. Omit it while the content must stay open. */
  onClose?: () => void;
  /** The moment to focus a field: Android ignores `autoFocus` inside a modal. */
  onShow?: () => void;
  /** Only for the lock screen's own dialogs. */
  isVisibleWhenLocked?: boolean;
  children: ReactNode;
}

/** A modal layer. A native modal covers every screen, so it hides when its own is not on top. */
export function Overlay({
  title,
  onClose,
  onShow,
  isVisibleWhenLocked = false,
  children,
}: OverlayProps): ReactElement {
  const isFocused = useIsFocused();
  const isLocked = useSessionState().status === 'locked';
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      aria-label={title}
      visible={isFocused && (isVisibleWhenLocked || !isLocked)}
      onRequestClose={() => onClose?.()}
      onShow={onShow}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {children}
    </Modal>
  );
}

interface SheetProps extends OverlayProps {
  footer?: ReactNode;
}

/** The content of a sheet, for a sequence that shows several steps in one `Overlay`. */
export function SheetPanel({ title, onClose, footer, children }: SheetProps): ReactElement {
  const t = useCommonStrings();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.scrim,
        { backgroundColor: palette.scrim, paddingTop: insets.top + SPACING.lg },
      ]}
    >
      <View
        style={[styles.panel, { backgroundColor: palette.surface, paddingBottom: insets.bottom }]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {onClose && <IconButton icon={X} label={t('close')} onPress={onClose} />}
        </Row>
        <ScrollBody>{children}</ScrollBody>
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet, open for as long as it is rendered. A stray tap outside does not close it. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay {...props}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  header: { minHeight: 56, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
