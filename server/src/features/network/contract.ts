export interface NetworkApi {}
