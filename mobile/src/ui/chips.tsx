import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle. Omit it for a chip that only triggers an action. */
  isSelected?: boolean;
  icon?: Glyph;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps): ReactElement {
  const palette = usePalette();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? palette.primary : palette.surfaceMuted },
      ]}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips. It scrolls to the screen's edges, so its parent needs the usual padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
