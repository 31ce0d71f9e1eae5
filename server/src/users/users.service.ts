import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { getAccountStatus } from '../guardians/account-status.js';
import { guardians } from '../guardians/guardians.tables.js';
import type { Account } from './account.schema.js';
import { getAge } from './age.js';
import { profiles, users } from './users.tables.js';

@Injectable()
export class UsersService {
  constructor(private readonly database: Database) {}

  getAccount(userId: string): Account {
    const row = this.database.orm
      .select({ user: users, profile: profiles, guardian: guardians })
      .from(users)
      .leftJoin(profiles, eq(profiles.userId, users.id))
      .leftJoin(guardians, eq(guardians.userId, users.id))
      .where(eq(users.id, userId))
      .get();
    if (!row) throw new Error(`No user has the id ${userId}.`);

    const { user, profile, guardian } = row;
    const age = getAge(user.birthDate);
    const status = getAccountStatus(age, guardian);
    return { ...user, age, role: 'consumer', status, profile, guardian };
  }
}
