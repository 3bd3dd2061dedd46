import type { FuelType } from '@fuel-card/domain/fuel';
import { usePalette } from '../../ui/theme.ts';

export function useFuelColors(): Record<FuelType, string> {
  const { primary, accent } = usePalette();
  return { petrol: primary, diesel: accent };
}
