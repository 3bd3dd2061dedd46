import { formatDate, formatMonth, type DateStyle, type MonthStyle } from '@fuel-card/client/dates';
import { formatLitres, formatNumber, formatUv } from '@fuel-card/domain/format';
import type { Month } from '@fuel-card/domain/month';
import { useMemo } from 'react';
import { useLanguage } from './i18n.ts';

export interface Formatters {
  formatNumber: (value: number | string) => string;
  /** For a text field: with the language's decimal separator, and no grouping. */
  formatFieldNumber: (value: number | string) => string;
  formatUv: (amountUv: number) => string;
  formatLitres: (litres: string) => string;
  formatDate: (instant: string | number, style: DateStyle) => string;
  formatMonth: (month: Month, style?: MonthStyle) => string;
}

/** The formatters, bound to the current language. */
export function useFormatters(): Formatters {
  const language = useLanguage();
  return useMemo(
    () => ({
      formatNumber: (value) => formatNumber(value, language),
      formatFieldNumber: (value) =>
        String(Number(value)).replace('.', language === 'fr' ? ',' : '.'),
      formatUv: (amountUv) => formatUv(amountUv, language),
      formatLitres: (litres) => formatLitres(litres, language),
      formatDate: (instant, style) => formatDate(instant, style, language),
      formatMonth: (month, style = 'month') => formatMonth(month, style, language),
    }),
    [language],
  );
}
