import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { TOWNS } from '../../demo/towns.ts';
import { ROADS } from './road-network.ts';

type Atlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;

const ATLAS_PATH = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
const HOME_COUNTRY = 'Benin';
const COUNTRIES = [
  HOME_COUNTRY,
  'Togo',
  'Ghana',
  "Côte d'Ivoire",
  'Burkina Faso',
  'Mali',
  'Liberia',
  'Guinea',
  'Sierra Leone',
  'Senegal',
  'Mauritania',
  'Central African Rep.',
  'Niger',
  'Nigeria',
  'Chad',
  'Cameroon',
];

function createFeature(geometry: Geometry, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry, properties };
}

/** Everything that the map draws. Each feature has a `kind`, by which the style selects it. */
export async function loadMapData(): Promise<FeatureCollection> {
  const atlas = JSON.parse(await readFile(ATLAS_PATH, 'utf8')) as Atlas;
  const countries = feature(atlas, atlas.objects.countries)
    .features.filter(({ properties }) => COUNTRIES.includes(properties.name))
    .map(({ geometry, properties }) =>
      createFeature(geometry, { kind: 'country', isHome: properties.name === HOME_COUNTRY }),
    );
  const roads = createFeature(
    {
      type: 'MultiLineString',
      coordinates: ROADS.map((road) => road.map(({ lat, lng }) => [lng, lat])),
    },
    { kind: 'road' },
  );
  const towns = TOWNS.map(({ name, lat, lng }, rank) =>
    createFeature({ type: 'Point', coordinates: [lng, lat] }, { kind: 'town', name, rank }),
  );
  return { type: 'FeatureCollection', features: [...countries, roads, ...towns] };
}
