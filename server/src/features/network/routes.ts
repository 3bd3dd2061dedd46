import type { Feature } from '../../feature.ts';
import { forecourtRoutes } from './forecourt-routes.ts';
import { pictureRoutes } from './picture-routes.ts';
import { rateRoutes } from './rate-routes.ts';
import { shopRoutes } from './shop-routes.ts';
import { stationRoutes } from './station-routes.ts';

export const networkFeature: Feature = {
  routes: { ...stationRoutes, ...forecourtRoutes, ...shopRoutes, ...rateRoutes, ...pictureRoutes },
};
