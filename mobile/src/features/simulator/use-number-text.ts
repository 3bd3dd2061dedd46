import type { ParseResult } from '@fuel-card/domain/parse-result';
import type { AmountProblem, DecimalProblem } from '@fuel-card/domain/typed-numbers';
import { useFormatters } from '../../platform/use-formatters.ts';
import { useInputProblemStrings } from '../../ui/strings.ts';

interface NumberText {
  toFieldText: (value: number | string) => string;
  /** An empty field is incomplete, not wrong, so it has no error. */
  getFieldError: (
    result: ParseResult<unknown, AmountProblem | DecimalProblem>,
  ) => string | undefined;
}

export function useNumberText(): NumberText {
  const describeProblem = useInputProblemStrings();
  const { formatFieldNumber } = useFormatters();
  return {
    toFieldText: formatFieldNumber,
    getFieldError: (result) =>
      result.isValid || result.problem === 'empty' ? undefined : describeProblem(result.problem),
  };
}
