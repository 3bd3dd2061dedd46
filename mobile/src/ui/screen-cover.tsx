import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackButton } from '../platform/use-back-button.ts';

interface ScreenCoverProps {
  /** While it is defined, it is shown in place of `children`. */
  cover: ReactElement | undefined;
  /** Called by Android's back button, which would otherwise close a hidden route. */
  onBack: () => void;
  children: ReactNode;
}

/**
 * Hides a navigator behind `cover`, and keeps its screens mounted. It is not a modal, because iOS
 * drops a modal that is presented while another is open.
 */
export function ScreenCover({ cover, onBack, children }: ScreenCoverProps): ReactElement {
  const isCovered = cover !== undefined;
  useBackButton(isCovered ? onBack : undefined);
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <>
      <View collapsable={false} style={isCovered ? styles.hidden : styles.visible}>
        {children}
      </View>
      {cover}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
