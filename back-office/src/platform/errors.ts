import { ConnectionError } from '@fuel-card/client/api-client';
import { formatNumber } from '@fuel-card/domain/format';
import { RefusalError } from '@fuel-card/domain/refusal';
import { mapValues } from 'es-toolkit';
import { HttpError, useTranslate } from 'react-admin';
import { useLanguage } from './strings.ts';

/** The message key of each field that a refusal names. */
export function getFieldErrors(error: unknown): Record<string, string> | undefined {
  if (!(error instanceof RefusalError) || !error.refusal.fields) return undefined;
  return mapValues(error.refusal.fields, (problem) => `problems.${problem}`);
}

export function getErrorMessageKey(error: unknown): string {
  if (error instanceof HttpError) return error.message;
  if (error instanceof RefusalError)
    return `refusals.${error.refusal.reason ?? error.refusal.code}`;
  return error instanceof ConnectionError ? 'refusals.no_connection' : 'refusals.unexpected';
}

/** A refusal's text may name its `figures`, as in `%{stock}`. An unknown reason reads as its code. */
export function useDescribeError(): (error: unknown) => string {
  const translate = useTranslate();
  const language = useLanguage();
  return (error) => {
    if (!(error instanceof RefusalError)) return translate(getErrorMessageKey(error));
    const { code, figures = {} } = error.refusal;
    const [fieldMessageKey] = Object.values(getFieldErrors(error) ?? {});
    return translate(fieldMessageKey ?? getErrorMessageKey(error), {
      ...mapValues(figures, (figure) =>
        typeof figure === 'number' ? formatNumber(figure, language) : figure,
      ),
      _: translate(`refusals.${code}`),
    });
  };
}
