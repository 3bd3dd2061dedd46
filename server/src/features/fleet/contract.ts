export interface FleetApi {}
