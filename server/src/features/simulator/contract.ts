export interface SimulatorApi {}
