import type { Request } from 'express';
import type { AccountStatus } from './account-status.js';
import type { Controls } from './controls.js';
import type { UserRow } from './users.tables.js';

export interface AuthenticatedUser extends UserRow {
  age: number;
  status: AccountStatus;
  controls: Controls;
  sessionTokenHash: string;
}

export type AuthenticatedRequest = Request & { user?: AuthenticatedUser };
