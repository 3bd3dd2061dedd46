import type { ParseResult } from '@fuel-card/domain/parse-result';
import type { AmountProblem, DecimalProblem } from '@fuel-card/domain/typed-numbers';
import { useLanguage } from '../../platform/i18n.ts';
import { useInputProblemStrings } from '../../ui/strings.ts';

interface NumberText {
  /** Writes a number into a field: with the language's decimal separator, and no grouping. */
  toFieldText: (value: number | string) => string;
  /** An empty field is incomplete, not wrong, so it has no error. */
  getFieldError: (
    result: ParseResult<unknown, AmountProblem | DecimalProblem>,
  ) => string | undefined;
}

export function useNumberText(): NumberText {
  const describeProblem = useInputProblemStrings();
  const decimalSeparator = useLanguage() === 'fr' ? ',' : '.';
  return {
    toFieldText: (value) => String(Number(value)).replace('.', decimalSeparator),
    getFieldError: (result) =>
      result.isValid || result.problem === 'empty' ? undefined : describeProblem(result.problem),
  };
}
