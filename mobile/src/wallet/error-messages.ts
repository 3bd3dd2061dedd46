import { ConnectionError } from '@fuel-card/client/api-client';
import { RefusalError, type Refusal } from '@fuel-card/domain/refusal';
import { HOUR_SECONDS, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { useRefusalStrings } from './refusal-strings.ts';

/** A feature's wording for its own refusal reasons. Undefined falls back to the code's message. */
export type DescribeRefusal = (refusal: Refusal) => string | undefined;

interface ErrorMessages {
  describeRefusal: (refusal: Refusal) => string;
  /** For anything that a request can throw. */
  describeError: (error: unknown) => string;
}

/** Rounds up. The unit symbols are the same in both languages. */
function formatDelay(seconds: number): string {
  if (seconds < MINUTE_SECONDS) return `${seconds}\u00A0s`;
  if (seconds <= HOUR_SECONDS) return `${Math.ceil(seconds / MINUTE_SECONDS)}\u00A0min`;
  return `${Math.ceil(seconds / HOUR_SECONDS)}\u00A0h`;
}

export function useErrorMessages(describeFeatureRefusal?: DescribeRefusal): ErrorMessages {
  const t = useRefusalStrings();

  function describeCode({ code, reason, attemptsLeft, retryAfterSeconds }: Refusal): string {
    if (reason === 'frozen' || reason === 'recovery_required' || reason === 'sign_ins_closed')
      return t(reason);
    if (retryAfterSeconds) {
      const delay = formatDelay(retryAfterSeconds);
      if (code === 'wrong_pin' || reason === 'pin_lockout') return t('lockout', { delay });
      if (reason === 'pump_only') return t('pumpOnly', { delay });
      if (code === 'rate_limited') return t('retryAfter', { delay });
    }
    if (code === 'wrong_pin' && attemptsLeft) return t('attemptsLeft', { count: attemptsLeft });
    if (code === 'over_budget' && reason === 'per_transaction') return t('overTransactionLimit');
    return t(code);
  }

  function describeRefusal(refusal: Refusal): string {
    return describeFeatureRefusal?.(refusal) ?? describeCode(refusal);
  }

  function describeError(error: unknown): string {
    if (error instanceof RefusalError) return describeRefusal(error.refusal);
    return t(error instanceof ConnectionError ? 'noAnswer' : 'unexpected');
  }

  return { describeRefusal, describeError };
}
