export interface PointsApi {}
