import type { Language } from '@fuel-card/domain/language';
import { toGeoJSON } from '@mapbox/polyline';
import { Configuration, GeocodingApi, RoutingApi } from '@stadiamaps/api';
import type { LineString } from 'geojson';
import type { Position } from '../../../platform/location.ts';
import type { StadiaSettings } from '../../../platform/map.ts';

const REQUEST_TIMEOUT_MS = 15_000;
/** Stadia encodes a route's shape with six decimals, where most encoders use five. */
const SHAPE_PRECISION = 6;

export interface RoadRoute {
  distanceKm: number;
  line: LineString;
}

export interface PlaceSuggestion {
  id: string;
  name: string;
  region?: string;
}

/** Every method rejects when Stadia refuses, fails or times out. */
export interface StadiaClient {
  findRoute: (origin: Position, destination: Position) => Promise<RoadRoute>;
  /** Places near `focus` rank higher. Other countries are included, since trips cross borders. */
  suggestPlaces: (text: string, focus?: Position) => Promise<PlaceSuggestion[]>;
  locatePlace: (suggestionId: string) => Promise<Position>;
  findPlaceName: (position: Position) => Promise<string | null>;
}

/** Hermes has no `AbortSignal.timeout`. */
function sendWithTimeout<Result>(send: (init: RequestInit) => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  return send({ signal: controller.signal }).finally(() => clearTimeout(timer));
}

/** The phone calls Stadia directly, because Stadia's terms forbid a proxy. */
export function createStadiaClient(
  { apiUrl, apiKey }: StadiaSettings,
  lang: Language,
): StadiaClient {
  const configuration = new Configuration({ basePath: apiUrl, apiKey });
  const routing = new RoutingApi(configuration);
  const geocoding = new GeocodingApi(configuration);

  return {
    async findRoute(origin, destination) {
      const locations = [origin, destination].map(({ lat, lng }) => ({ lat, lon: lng }));
      const response = await sendWithTimeout((init) =>
        routing.route(
          { routeRequest: { locations, costing: 'auto', units: 'km', directionsType: 'none' } },
          init,
        ),
      );
      const leg = 'trip' in response ? response.trip.legs[0] : undefined;
      if (!leg) throw new Error('The route response has no trip.legs[0]');
      return { distanceKm: leg.summary.length, line: toGeoJSON(leg.shape, SHAPE_PRECISION) };
    },

    async suggestPlaces(text, focus) {
      const { features } = await sendWithTimeout((init) =>
        geocoding.autocompleteV2(
          { text, lang, focusPointLat: focus?.lat, focusPointLon: focus?.lng },
          init,
        ),
      );
      return features.map(({ properties: { gid, name, coarseLocation } }) => ({
        id: gid,
        name,
        region: coarseLocation ?? undefined,
      }));
    },

    async locatePlace(suggestionId) {
      const { features } = await sendWithTimeout((init) =>
        geocoding.placeDetailsV2({ ids: [suggestionId], lang }, init),
      );
      const [lng, lat] = features[0]?.geometry?.coordinates ?? [];
      if (lng === undefined || lat === undefined) throw new Error('The place has no geometry');
      return { lat, lng };
    },

    async findPlaceName({ lat, lng }) {
      const { features } = await sendWithTimeout((init) =>
        geocoding.reverseV2({ pointLat: lat, pointLon: lng, size: 1, lang }, init),
      );
      return features[0]?.properties.name ?? null;
    },
  };
}
