import type { TextFieldProps } from './text-field.tsx';

interface FormField {
  state: { value: string; meta: { errors: unknown[] } };
  handleChange: (text: string) => void;
  handleBlur: () => void;
}

/** Connects a TanStack Form field to any of the text fields. */
export function bindField(
  field: FormField,
): Pick<TextFieldProps, 'value' | 'error' | 'onChangeText' | 'onBlur'> {
  return {
    value: field.state.value,
    error: field.state.meta.errors.find((error) => typeof error === 'string'),
    onChangeText: field.handleChange,
    onBlur: field.handleBlur,
  };
}
