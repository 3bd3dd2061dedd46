import { BUDGET_MODES } from '@fuel-card/domain/budget';
import Joi from 'joi';
import { holderAccess } from '../../access/holder-access.ts';
import { createPinAttempt } from '../../card/pin.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { amountSchema, pinSchema } from '../../http/schemas.ts';
import type { BudgetApi } from './contract.ts';
import { saveBudget } from './save-budget.ts';

const routes: Routes<BudgetApi> = {
  'PUT /budget': defineRoute({
    summary: 'Set the monthly and per-transaction limits, and whether they block or warn',
    access: holderAccess,
    body: {
      monthlyLimitUv: amountSchema.allow(null).required(),
      perTxLimitUv: amountSchema.allow(null).required(),
      mode: Joi.string()
        .valid(...BUDGET_MODES)
        .required(),
      pin: pinSchema.required(),
    },
    handle: ({ caller, body: { pin, ...budget } }, { runner, config }) =>
      runner.run(saveBudget(caller.cardId, budget, createPinAttempt(pin, caller, config))),
  }),
};

export const budgetFeature: Feature = { routes };
