import { formatNumber } from '@fuel-card/domain/format';
import type { Language } from '@fuel-card/domain/language';
import type { ParseResult } from '@fuel-card/domain/parse-result';
import { parseAmount, parseDecimal, type DecimalLimits } from '@fuel-card/domain/typed-numbers';
import { InputAdornment, TextField } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { FieldTitle, InputHelperText, required, useInput } from 'react-admin';
import { useLanguage } from '../platform/strings.ts';

interface NumberInputProps {
  source: string;
  label: string;
  helperText?: string;
  unit?: string;
  /** An optional input that is left empty has the value null. */
  isOptional?: boolean;
}

interface ParsedInputProps<Value> extends NumberInputProps {
  inputMode: 'numeric' | 'decimal' | 'text';
  parseText: (text: string) => ParseResult<Value, string>;
  formatValue: (value: Value, language: Language) => string;
}

/** The form holds the parsed value, or else the raw text, which then fails validation. */
export function ParsedInput<Value extends number | string>(
  props: ParsedInputProps<Value>,
): ReactElement {
  const { source, label, helperText, unit, isOptional, inputMode, parseText, formatValue } = props;
  const language = useLanguage();
  const [draftText, setDraftText] = useState<string>();

  function validateValue(value: Value | string | null | undefined): string | undefined {
    const result = parseText(String(value ?? ''));
    return result.isValid || result.problem === 'empty' ? undefined : `problems.${result.problem}`;
  }

  const { id, field, fieldState, isRequired } = useInput({
    source,
    validate: isOptional ? validateValue : [required(), validateValue],
  });

  function changeText(text: string): void {
    const result = parseText(text);
    setDraftText(text);
    field.onChange(result.isValid ? result.value : text.trim());
  }

  const storedText = String(field.value);
  const storedResult = parseText(storedText);
  return (
    <TextField
      id={id}
      name={field.name}
      inputRef={field.ref}
      label={<FieldTitle label={label} isRequired={isRequired} />}
      value={
        draftText ?? (storedResult.isValid ? formatValue(storedResult.value, language) : storedText)
      }
      onChange={(event) => changeText(event.target.value)}
      onBlur={() => {
        setDraftText(undefined);
        field.onBlur();
      }}
      error={fieldState.invalid}
      helperText={<InputHelperText error={fieldState.error?.message} helperText={helperText} />}
      autoComplete="off"
      slotProps={{
        htmlInput: { inputMode },
        input: { endAdornment: unit && <InputAdornment position="end">{unit}</InputAdornment> },
      }}
    />
  );
}

/** A whole number, in UV unless `unit` says otherwise. `10 000` and `10.000` are both 10000. */
export function AmountInput(props: NumberInputProps): ReactElement {
  return (
    <ParsedInput
      unit="UV"
      {...props}
      inputMode="numeric"
      parseText={parseAmount}
      formatValue={formatNumber}
    />
  );
}

/** Digits are not grouped, because a grouping comma would be read back as a decimal one. */
export function formatEditableDecimal(value: string, language: Language): string {
  return language === 'fr' ? value.replace('.', ',') : value;
}

/** An exact decimal, typed with a comma or a point. Its value is a string such as `2.5`. */
export function DecimalInput({
  limits,
  ...props
}: NumberInputProps & { limits: DecimalLimits }): ReactElement {
  return (
    <ParsedInput
      {...props}
      inputMode="decimal"
      parseText={(text) => parseDecimal(text, limits)}
      formatValue={formatEditableDecimal}
    />
  );
}
