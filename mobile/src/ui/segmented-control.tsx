import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  const selectedStyle = { backgroundColor: palette.surface, borderColor: palette.primary };
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.track, { backgroundColor: palette.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Text variant="label" color={isSelected ? 'primary' : 'textMuted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.control },
  segment: {
    flex: 1,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
