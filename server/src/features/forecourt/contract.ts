export interface ForecourtApi {}
