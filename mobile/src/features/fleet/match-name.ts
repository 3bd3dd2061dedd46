import { getPlateKey } from '@fuel-card/domain/company-vehicle';

/** Ignores letter case, accents, spaces and punctuation, so that `ab12` finds `AB 1234`. */
export function matchesSearch(name: string, searchText: string): boolean {
  return getPlateKey(name.normalize('NFD')).includes(getPlateKey(searchText.normalize('NFD')));
}
