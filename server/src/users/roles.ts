export const ALL_ROLES = ['field', 'manager', 'office', 'admin'] as const;

export type Role = (typeof ALL_ROLES)[number];

/** The roles that see the whole organisation's forms and assign work. */
export const OFFICE_ROLES: readonly Role[] = ['manager', 'office', 'admin'];

export const ADMIN_ROLES: readonly Role[] = ['admin'];
