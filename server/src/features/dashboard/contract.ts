import type { FuelType } from '@fuel-card/domain/fuel';
import type { Month } from '@fuel-card/domain/month';

/** Sales are net of corrections, each of which counts on the day that it was made. */
export interface DailyFuelSales {
  day: string;
  fuelType: FuelType;
  amountUv: number;
  litres: string;
  saleCount: number;
}

export interface StationSales {
  id: string;
  name: string;
  amountUv: number;
}

export interface OperatorPerformance {
  id: string;
  name: string;
  /** The top-ups started in the month that are no longer pending. */
  finishedCount: number;
  succeededCount: number;
  /** The successes that came after the timeout. */
  lateCount: number;
  /** From request to credit, over the successes that came in time. */
  meanDelaySeconds: number | null;
}

export interface Dashboard {
  month: Month;
  dailySales: DailyFuelSales[];
  fuelSales: Omit<DailyFuelSales, 'day'>[];
  topStations: StationSales[];
  operators: OperatorPerformance[];
  /** Today's balances, whatever the month. */
  owed: { holdersUv: number; refundsUv: number; stationsUv: number };
  queues: { reviewItemCount: number; approvalCount: number; refundCount: number };
}

export interface DashboardApi {
  /** `month` is in the network's time zone, and defaults to the current one. */
  'GET /staff/dashboard': { query: { month?: Month }; response: Dashboard };
}
