export interface StaffApi {}
