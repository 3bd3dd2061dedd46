import { PIN_LENGTH } from '@fuel-card/domain/pin';
import { Delete } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useDocumentEvent } from '../platform/use-document-event.ts';
import './pin-pad.css';
import { useCommonStrings } from './strings.ts';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

interface PinPadProps {
  isBusy: boolean;
  /** Called on the last digit, after which the pad is empty again. */
  onComplete: (pin: string) => void;
}

export function PinPad({ isBusy, onComplete }: PinPadProps): ReactElement {
  const t = useCommonStrings();
  const [typedDigits, setTypedDigits] = useState('');
  const typedCount = isBusy ? PIN_LENGTH : typedDigits.length;

  function addDigit(digit: string): void {
    const pin = typedDigits + digit;
    setTypedDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  function deleteDigit(): void {
    setTypedDigits(typedDigits.slice(0, -1));
  }

  useDocumentEvent('keydown', ({ key, repeat }) => {
    if (isBusy || repeat) return;
    if (DIGITS.includes(key)) addDigit(key);
    if (key === 'Backspace') deleteDigit();
  });

  return (
    <fieldset className="pin-pad" disabled={isBusy}>
      <div
        className="pin-dots"
        role="status"
        aria-label={t('pinProgress', { typedCount, length: PIN_LENGTH })}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <span key={index} data-filled={index < typedCount} />
        ))}
      </div>
      {DIGITS.map((digit) => (
        <button key={digit} type="button" value={digit} onClick={() => addDigit(digit)}>
          {digit}
        </button>
      ))}
      <button type="button" aria-label={t('deleteDigit')} onClick={deleteDigit}>
        <Delete />
      </button>
    </fieldset>
  );
}
