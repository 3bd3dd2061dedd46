import { parseDecimal } from '@fuel-card/domain/typed-numbers';
import { TANK_LIMITS } from '@fuel-card/domain/vehicle';
import { defineStrings } from '../platform/i18n.ts';
import { useInputProblemStrings } from '../ui/strings.ts';

const useTankStrings = defineStrings('tank-size', {
  fr: { zeroTank: 'Saisissez plus de 0.' },
  en: { zeroTank: 'Enter more than 0.' },
});

/** Returns a function that gives the error message for a typed tank size, if it has one. */
export function useTankValidator(): (text: string) => string | undefined {
  const t = useTankStrings();
  const tProblem = useInputProblemStrings();
  return (text) => {
    const litres = parseDecimal(text, TANK_LIMITS);
    if (!litres.isValid) return tProblem(litres.problem);
    return litres.value === '0' ? t('zeroTank') : undefined;
  };
}
