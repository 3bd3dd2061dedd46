import { financeAccess } from '../../../access/staff-access.ts';
import { defineRoute, type Routes } from '../../../http/route.ts';
import { languageSchema, monthSchema } from '../../../http/schemas.ts';
import { createApprovalRoutes } from '../../../wallet/approvals/approval-routes.ts';
import type { ReportsApi } from '../contract.ts';
import { periodSchemas } from '../period-schemas.ts';
import { exportStationDues, exportTrialBalance } from './csv-exports.ts';
import { payoutKind } from './pay-station.ts';
import { listStationDues } from './station-dues.ts';
import { readTrialBalance } from './trial-balance.ts';

export const reportRoutes: Routes<ReportsApi> = {
  ...createApprovalRoutes(payoutKind),

  'GET /staff/station-dues': defineRoute({
    summary: 'List what each station is owed for a period',
    access: financeAccess,
    query: periodSchemas,
    handle: async ({ query }, services) => ({ items: await listStationDues(query, services) }),
  }),

  'GET /staff/station-dues/export': defineRoute({
    summary: 'Export what each station is owed for a period, as CSV',
    access: financeAccess,
    query: { ...periodSchemas, language: languageSchema.required() },
    handle: async ({ query }, services) =>
      exportStationDues(await listStationDues(query, services), query, query.language),
  }),

  'GET /staff/trial-balance': defineRoute({
    summary: "Read a month's trial balance, and what remains before the month is closed",
    access: financeAccess,
    query: { month: monthSchema.required() },
    handle: ({ query }, services) => readTrialBalance(query.month, services),
  }),

  'GET /staff/trial-balance/export': defineRoute({
    summary: "Export a month's trial balance as CSV",
    access: financeAccess,
    query: { month: monthSchema.required(), language: languageSchema.required() },
    async handle({ query: { month, language } }, services) {
      const { rows } = await readTrialBalance(month, services);
      return exportTrialBalance(rows, month, language);
    },
  }),
};
