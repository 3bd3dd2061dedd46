import { normalizeSearchText } from '@fuel-card/domain/search-text';
import { TOWNS, type Town } from '../../demo/towns.ts';

const MAX_RESULT_COUNT = 10;

function getGid(town: Town): string {
  return `geonames:locality:${TOWNS.indexOf(town)}`;
}

export function findTownsByName(text: string): Town[] {
  const query = normalizeSearchText(text);
  const matches = TOWNS.filter(({ name }) => ` ${normalizeSearchText(name)}`.includes(` ${query}`));
  return matches.slice(0, MAX_RESULT_COUNT);
}

export function findTownsByGid(gids: string[]): Town[] {
  return TOWNS.filter((town) => gids.includes(getGid(town)));
}

/** A `/geocoding/v2` response. As at Stadia, autocomplete results have no geometry. */
export function buildGeocodingResponse(towns: Town[], { hasGeometry = true } = {}): object {
  return {
    type: 'FeatureCollection',
    geocoding: { attribution: 'Data from GeoNames (geonames.org), CC BY 4.0' },
    features: towns.map((town) => ({
      type: 'Feature',
      geometry: hasGeometry ? { type: 'Point', coordinates: [town.lng, town.lat] } : null,
      properties: {
        gid: getGid(town),
        layer: 'locality',
        name: town.name,
        coarse_location: 'Bénin',
        precision: 'centroid',
      },
    })),
  };
}
