import { formatNumber } from '@fuel-card/domain/format';
import type { Language } from '@fuel-card/domain/language';

/** Formats as `850 m`, `4.2 km` or `128 km`. */
export function formatDistance(distanceKm: number, language: Language): string {
  const metres = Math.round(distanceKm * 100) * 10;
  if (metres < 1000) return `${metres}\u00A0m`;
  return `${formatNumber(distanceKm.toFixed(distanceKm < 10 ? 1 : 0), language)}\u00A0km`;
}
