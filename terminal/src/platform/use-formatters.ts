import { formatDate, type DateStyle } from '@fuel-card/client/dates';
import { formatLitres, formatUv } from '@fuel-card/domain/format';
import { FUEL_NAMES, type FuelType } from '@fuel-card/domain/fuel';
import { useLanguage } from './i18n.ts';
import { useTerminalState } from './terminal-state.ts';

interface Formatters {
  formatUv: (amountUv: number) => string;
  formatUnitPrice: (priceUv: number) => string;
  formatLitres: (litres: string) => string;
  formatFuel: (fuelType: FuelType) => string;
  formatDate: (instant: string, style: DateStyle) => string;
}

/** Bound to the terminal's language, and to the network's time zone rather than the device's. */
export function useFormatters(): Formatters {
  const language = useLanguage();
  const { timeZone } = useTerminalState();
  return {
    formatUv: (amountUv) => formatUv(amountUv, language),
    formatUnitPrice: (priceUv) => `${formatUv(priceUv, language)}/L`,
    formatLitres: (litres) => formatLitres(litres, language),
    formatFuel: (fuelType) => FUEL_NAMES[language][fuelType],
    formatDate: (instant, style) => formatDate(instant, style, language, timeZone),
  };
}
