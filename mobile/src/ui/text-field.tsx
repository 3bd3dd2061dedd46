import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Icon, TONE_ICONS } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { TEXT_STYLES, usePalette, type TextVariant } from './theme.ts';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  hint?: string;
  error?: string;
  /** Shown after the text, as in `UV` or `km`. */
  unit?: string;
  variant?: TextVariant;
}

/** Hidden from screen readers, which read the control's own label. */
export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="caption" isStrong aria-hidden>
      {label}
    </Text>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row gap="xs" role="alert" aria-live="polite" accessible>
      <Icon icon={TONE_ICONS.danger} color="danger" size={16} />
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}

export function TextField({
  label,
  hint,
  error,
  unit,
  variant = 'body',
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.primary : palette.border;
  const borderColor = error ? palette.danger : validBorderColor;
  // iOS misplaces the text of a single-line input that has a line height.
  const { lineHeight, ...textStyle } = TEXT_STYLES[variant];

  return (
    <Column gap="xs">
      <FieldLabel label={label} />
      <Row
        gap="sm"
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          { borderColor, backgroundColor: palette.surface },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={variant === 'body' ? 2 : 1.2}
          placeholderTextColor={palette.border}
          cursorColor={palette.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, textStyle, { color: palette.text }]}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text variant="label" color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        )}
      </Row>
      {error ? <FieldError message={error} /> : null}
      {!error && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADII.control, padding: 1 },
  focusedBox: { borderWidth: 2, padding: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    // The box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { flexShrink: 0, marginRight: SPACING.md },
});
