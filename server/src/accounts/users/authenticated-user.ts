import type { Request } from 'express';
import type { AccountStatus } from './account-status.js';
import type { UserRow } from './users.tables.js';

export interface AuthenticatedUser extends UserRow {
  age: number;
  status: AccountStatus;
  sessionTokenHash: string;
}

export type AuthenticatedRequest = Request & { user?: AuthenticatedUser };
