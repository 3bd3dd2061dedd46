import { holderAccess } from '../../access/holder-access.ts';
import { createPinAttempt } from '../../card/pin.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { amountSchema, pinSchema } from '../../http/schemas.ts';
import { cardsTable } from '../../tables/cards.ts';
import { POINTS_RULE_ID, pointsRuleTable } from '../../tables/points-rule.ts';
import type { PointsApi } from './contract.ts';
import { convertPoints } from './convert-points.ts';

const routes: Routes<PointsApi> = {
  'GET /points': defineRoute({
    summary: 'Read the points balance and the points rule',
    access: holderAccess,
    async handle({ caller }, { loader }) {
      const [{ pointsBalance }, { pointsPerUvSpent, uvPerPoint, minConvert }] = await Promise.all([
        loader.getRow(cardsTable.byId, caller.cardId),
        loader.getRow(pointsRuleTable.byId, POINTS_RULE_ID),
      ]);
      return { pointsBalance, pointsPerUvSpent, uvPerPoint, minConvert };
    },
  }),

  'POST /points/conversions': defineRoute({
    summary: 'Convert points into UV',
    access: holderAccess,
    idempotent: true,
    body: {
      points: amountSchema.required(),
      amountUv: amountSchema.required(),
      pin: pinSchema.required(),
    },
    handle: ({ caller, body, key }, { runner, config }) =>
      runner.run(
        convertPoints(caller.cardId, body, createPinAttempt(body.pin, caller, config)),
        key,
      ),
  }),
};

export const pointsFeature: Feature = { routes };
