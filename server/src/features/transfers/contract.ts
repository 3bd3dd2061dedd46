export interface TransfersApi {}
