export interface SupportApi {}

export interface StaffSupportApi {}
