export interface StationsApi {}
