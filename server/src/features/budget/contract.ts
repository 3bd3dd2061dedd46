export interface BudgetApi {}
