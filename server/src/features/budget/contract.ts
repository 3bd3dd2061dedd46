import type { Budget } from '@fuel-card/domain/budget';

export interface BudgetApi {
  /** `GET /home` reads the budget and the month's spend. */
  'PUT /budget': { body: Budget & { pin: string }; response: Budget };
}
