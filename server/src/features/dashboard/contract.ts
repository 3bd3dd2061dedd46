export interface DashboardApi {}
