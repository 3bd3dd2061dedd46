import Joi from 'joi';
import { holderAccess } from '../../access/holder-access.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import type { StationsApi } from './contract.ts';
import { getEncodedStationList } from './station-list-cache.ts';

const JSON_HEADERS = { 'content-type': 'application/json', 'cache-control': 'no-store' };

const routes: Routes<StationsApi> = {
  'GET /stations': defineRoute({
    summary: 'List the active stations, unless knownVersion is still the current version',
    access: holderAccess,
    query: { knownVersion: Joi.string().max(64) },
    async handle({ query, context }, services) {
      const { version, json, gzippedJson } = await getEncodedStationList(services);
      if (query.knownVersion === version) return { isUnchanged: true as const };
      return context.req.header('accept-encoding')?.includes('gzip')
        ? new Response(gzippedJson, { headers: { ...JSON_HEADERS, 'content-encoding': 'gzip' } })
        : new Response(json, { headers: JSON_HEADERS });
    },
  }),
};

export const stationsFeature: Feature = { routes };
