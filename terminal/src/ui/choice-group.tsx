import { useId, type ReactElement } from 'react';
import { FieldError } from './field-error.tsx';
import './choice-group.css';

interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  isDisabled?: boolean;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

export function ChoiceGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
  error,
}: ChoiceGroupProps<Value>): ReactElement {
  const groupName = useId();
  return (
    <fieldset className="choice-group">
      <legend>{label}</legend>
      {choices.map((choice) => (
        <label key={choice.value}>
          <input
            type="radio"
            name={groupName}
            checked={choice.value === value}
            disabled={choice.isDisabled}
            onChange={() => onChange(choice.value)}
          />
          <span>
            <strong>{choice.label}</strong>
            {choice.detail && <span className="caption">{choice.detail}</span>}
          </span>
        </label>
      ))}
      {error && <FieldError text={error} />}
    </fieldset>
  );
}
