export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPTS = 5;
export const PIN_LOCKOUT_MINUTES = 30;
export const SMS_CODE_LENGTH = 6;

export type PinWeakness = 'repeated_digits' | 'sequential_digits';

export function findPinWeakness(pin: string): PinWeakness | undefined {
  if (/^(\d)\1+$/.test(pin)) return 'repeated_digits';
  if ('0123456789'.includes(pin) || '9876543210'.includes(pin)) return 'sequential_digits';
  return undefined;
}
