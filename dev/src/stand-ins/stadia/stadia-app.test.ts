import { expect, test } from '@jest/globals';
import polyline from '@mapbox/polyline';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { Configuration, GeocodingApi, RoutingApi } from '@stadiamaps/api';
import { createStadiaApp } from './stadia-app.ts';

const COTONOU = { lat: 6.365, lon: 2.418 };
const PARAKOU = { lat: 9.337, lon: 2.63 };

const app = createStadiaApp();
const configuration = new Configuration({ basePath: 'http://localhost', fetchApi: app.request });
const geocoding = new GeocodingApi(configuration);

function requestRoute(locations) {
  return new RoutingApi(configuration).route({ routeRequest: { locations, costing: 'auto' } });
}

test("Stadia's client reads a route that passes through the towns on the way", async () => {
  const { trip } = await requestRoute([COTONOU, PARAKOU]);
  const bohicon = [7.178, 2.067];
  expect(polyline.decode(trip.legs[0].shape, 6)).toContainEqual(bohicon);
});

test('a place at sea has no route', async () => {
  await expect(requestRoute([COTONOU, { lat: 2, lon: 2 }])).rejects.toMatchObject({
    response: { status: 400 },
  });
});

test('an autocomplete result resolves to a point through place details', async () => {
  const [suggestion] = (await geocoding.autocompleteV2({ text: 'SAVE' })).features;
  const { features } = await geocoding.placeDetailsV2({ ids: [suggestion.properties.gid] });
  expect(features).toMatchObject([
    { properties: { name: 'Savé' }, geometry: { coordinates: [2.487, 8.034] } },
  ]);
});

test('reverse geocoding names the nearest town', async () => {
  const { features } = await geocoding.reverseV2({ pointLat: 9.3, pointLon: 2.6 });
  expect(features[0].properties.name).toBe('Parakou');
});

test.each(['alidade_smooth', 'alidade_smooth_dark'])('%s is a valid style', async (name) => {
  const response = await app.request(`/styles/${name}.json`);
  expect(validateStyleMin(JSON.parse(await response.text()))).toEqual([]);
});
