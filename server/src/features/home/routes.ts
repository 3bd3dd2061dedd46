import { holderAccess } from '../../access/holder-access.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import type { HomeApi } from './contract.ts';
import { readHome } from './read-home.ts';

const routes: Routes<HomeApi> = {
  'GET /home': defineRoute({
    summary: "Read the profile, the balances, the month's budget and the last transactions",
    access: holderAccess,
    handle: ({ caller }, services) => readHome(caller.cardId, services),
  }),
};

export const homeFeature: Feature = { routes };
