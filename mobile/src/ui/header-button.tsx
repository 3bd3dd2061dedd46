import { SPACING } from '@fuel-card/client/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button.tsx';
import type { Glyph } from './icon.tsx';

interface HeaderButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
}

/** A labelled button for a `Screen`'s `actions`. */
export function HeaderButton(props: HeaderButtonProps): ReactElement {
  return <Button variant="text" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.md },
});
