import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Hono } from 'hono';
import Joi from 'joi';
import { TOWNS } from '../../demo/towns.ts';
import { buildGeocodingResponse, findTownsByGid, findTownsByName } from './geocoding.ts';
import { loadMapData } from './map-data.ts';
import { buildMapStyle } from './map-style.ts';
import { findNearestTown } from './road-network.ts';
import { buildTrip } from './routing.ts';

interface Waypoint {
  lat: number;
  lon: number;
}

const WORKER_PATH = createRequire(import.meta.url).resolve(
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
);

const waypointSchema = Joi.object<Waypoint>({
  lat: Joi.number().min(-90).max(90).required(),
  lon: Joi.number().min(-180).max(180).required(),
}).unknown();

const routeRequestSchema = Joi.object<{ locations: [Waypoint, Waypoint]; costing: string }>({
  locations: Joi.array().items(waypointSchema).length(2).required(),
  costing: Joi.string().required(),
}).unknown();

/** The error of Valhalla, the engine behind Stadia's routing, for a place far from any road. */
const NO_ROAD_ERROR = {
  error_code: 171,
  error: 'No suitable edges near location',
  status_code: 400,
  status: 'Bad Request',
};

/** Stands in for both `api.stadiamaps.com` and `tiles.stadiamaps.com`. It accepts any key. */
export function createStadiaApp(): Hono {
  const app = new Hono();
  let mapData: Promise<object> | undefined;

  app.get('/styles/:fileName', (context) => {
    const scheme = context.req.param('fileName').includes('dark') ? 'dark' : 'light';
    const dataUrl = new URL('../data/basemap.json', context.req.url);
    return Response.json(buildMapStyle(scheme, dataUrl.href));
  });

  app.get('/data/basemap.json', async () => {
    mapData ??= loadMapData();
    return Response.json(await mapData);
  });

  // Not a route of Stadia's: Metro cannot bundle the browser map's worker, so it is served here.
  app.get('/maplibre-gl-worker.mjs', async (context) =>
    context.body(await readFile(WORKER_PATH), 200, { 'content-type': 'text/javascript' }),
  );

  app.post('/route/v1', async (context) => {
    const request = routeRequestSchema.validate(await context.req.json());
    if (request.error) return context.json({ error: request.error.message }, 400);
    const [from, to] = request.value.locations;
    const trip = buildTrip({ lat: from.lat, lng: from.lon }, { lat: to.lat, lng: to.lon });
    return trip ? context.json({ trip }) : context.json(NO_ROAD_ERROR, 400);
  });

  app.get('/geocoding/v2/autocomplete', (context) => {
    const towns = findTownsByName(context.req.query('text') ?? '');
    return context.json(buildGeocodingResponse(towns, { hasGeometry: false }));
  });

  app.get('/geocoding/v2/place_details', (context) => {
    const gids = context.req.query('ids')?.split(',') ?? [];
    return context.json(buildGeocodingResponse(findTownsByGid(gids)));
  });

  app.get('/geocoding/v2/reverse', (context) => {
    const { 'point.lat': lat, 'point.lon': lon } = context.req.query();
    const point = waypointSchema.validate({ lat, lon });
    if (point.error) return context.json({ error: point.error.message }, 400);
    const town = findNearestTown({ lat: point.value.lat, lng: point.value.lon }, TOWNS);
    return context.json(buildGeocodingResponse([town]));
  });

  return app;
}
