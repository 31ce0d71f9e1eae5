import { Injectable } from '@nestjs/common';
import type { Role, RoleResolver } from '../../accounts/users/role-resolver.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { Database } from '../../database/database.js';
import { findOwnProfessional } from './professional-access.js';

@Injectable()
export class ProfessionalRoleResolver implements RoleResolver {
  constructor(private readonly database: Database) {}

  getRole(user: UserRow): Role {
    return findOwnProfessional(this.database, user) ? 'professional' : 'consumer';
  }
}
