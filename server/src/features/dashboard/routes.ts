import { getMonth } from '@fuel-card/domain/month';
import { financeAccess } from '../../access/staff-access.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { monthSchema } from '../../http/schemas.ts';
import { createSummaryAuditCheck, updateSummary } from '../../ledger/summaries.ts';
import type { Services } from '../../services.ts';
import type { DashboardApi } from './contract.ts';
import { readDashboard } from './read-dashboard.ts';
import { dailyFuelSalesSummary, monthlyStationSalesSummary } from './sales-summaries.ts';

const routes: Routes<DashboardApi> = {
  'GET /staff/dashboard': defineRoute({
    summary: "Read a month's sales and top-ups, what the network owes, and what awaits staff",
    access: financeAccess,
    query: { month: monthSchema },
    handle({ query }, services) {
      const currentMonth = getMonth(services.clock.now(), services.config.network.timeZone);
      return readDashboard(query.month ?? currentMonth, services);
    },
  }),
};

function updateDailyFuelSales(services: Services, now: Date): Promise<number> {
  return updateSummary(dailyFuelSalesSummary, services, now);
}

function updateMonthlyStationSales(services: Services, now: Date): Promise<number> {
  return updateSummary(monthlyStationSalesSummary, services, now);
}

export const dashboardFeature: Feature = {
  routes,
  dueTasks: [updateDailyFuelSales, updateMonthlyStationSales],
  auditChecks: [dailyFuelSalesSummary, monthlyStationSalesSummary].map(createSummaryAuditCheck),
};
