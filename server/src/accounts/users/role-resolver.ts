import type { UserRow } from './users.tables.js';

export const ROLES = ['consumer', 'professional'] as const;
export type Role = (typeof ROLES)[number];

/** `booking` provides the implementation, because `accounts` must not import it. */
export abstract class RoleResolver {
  abstract getRole(user: UserRow): Role;
}
