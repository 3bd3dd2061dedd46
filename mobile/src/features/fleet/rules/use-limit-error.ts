import type { ParseResult } from '@fuel-card/domain/parse-result';
import type { AmountProblem, DecimalProblem } from '@fuel-card/domain/typed-numbers';
import { useInputProblemStrings } from '../../../ui/strings.ts';
import { useRuleStrings } from './strings.ts';

type ParsedLimit = ParseResult<number | string, AmountProblem | DecimalProblem>;

/** Returns the validator of an optional limit, for which an empty field is valid. */
export function useFindLimitError(): (limit: ParsedLimit) => string | undefined {
  const t = useRuleStrings();
  const tProblem = useInputProblemStrings();
  return (limit) => {
    if (limit.isValid) return Number(limit.value) === 0 ? t('zeroLimit') : undefined;
    return limit.problem === 'empty' ? undefined : tProblem(limit.problem);
  };
}
