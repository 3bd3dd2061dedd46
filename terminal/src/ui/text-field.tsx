import { useId, type ComponentProps, type ReactElement } from 'react';
import { FieldError } from './field-error.tsx';
import './text-field.css';

interface TextFieldProps extends Omit<ComponentProps<'input'>, 'onChange'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** `figure` is for amounts and codes. */
  variant?: 'text' | 'figure';
  unit?: string;
  error?: string;
}

export function TextField({
  label,
  onChangeText,
  variant = 'text',
  unit,
  error,
  ...props
}: TextFieldProps): ReactElement {
  const inputId = useId();
  const errorId = useId();
  return (
    <div className="text-field" data-variant={variant}>
      <label htmlFor={inputId}>{label}</label>
      <div className="text-field-control">
        <input
          id={inputId}
          autoComplete="off"
          spellCheck={false}
          aria-invalid={error !== undefined}
          aria-describedby={error && errorId}
          onChange={(event) => onChangeText(event.target.value)}
          {...props}
        />
        {unit && <span className="muted">{unit}</span>}
      </div>
      {error && <FieldError id={errorId} text={error} />}
    </div>
  );
}
