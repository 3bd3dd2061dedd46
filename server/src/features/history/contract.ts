export interface HistoryApi {}
