export const STAFF_ROLES = ['admin', 'finance', 'support'] as const;

export type StaffRole = (typeof STAFF_ROLES)[number];

export const MIN_PASSWORD_LENGTH = 12;
