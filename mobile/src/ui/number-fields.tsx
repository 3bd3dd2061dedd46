import { groupDigits } from '@fuel-card/client/group-digits';
import { formatPartialPhone, type CountryCode } from '@fuel-card/domain/phone';
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './text-field.tsx';

/** A whole amount. Read its text with `parseAmount`. */
export function AmountField({ onChangeText, ...props }: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode="numeric"
      variant="display"
      unit="UV"
      placeholder="0"
      maxLength={20}
      {...props}
      value={groupDigits(props.value)}
      onChangeText={(text) => onChangeText(groupDigits(text))}
    />
  );
}

/** Read its text with `parseDecimal`. */
export function DecimalField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="decimal" variant="heading" maxLength={20} {...props} />;
}

interface PhoneFieldProps extends TextFieldProps {
  /** Digits are grouped once the network's country is known. */
  country: CountryCode | undefined;
}

/** Read its text with `parsePhone`. */
export function PhoneField({ country, onChangeText, ...props }: PhoneFieldProps): ReactElement {
  function changeText(text: string): void {
    // Regrouping an edit in the middle would move the caret, or restore a deleted separator.
    const isAppended = text.startsWith(props.value) && /^\+?[\d\s]+$/.test(text);
    onChangeText(
      country && isAppended ? formatPartialPhone(text.replace(/\s/g, ''), country) : text,
    );
  }

  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      variant="heading"
      maxLength={30}
      {...props}
      onChangeText={changeText}
    />
  );
}
