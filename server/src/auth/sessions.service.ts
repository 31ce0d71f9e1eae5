import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { type AccountStatus, getAccountStatus } from '../guardians/account-status.js';
import { guardians } from '../guardians/guardians.tables.js';
import { getAge } from '../users/age.js';
import { type UserRow, users } from '../users/users.tables.js';
import { sessions } from './sessions.tables.js';

const SESSION_LIFETIME_DAYS = 90;

export interface AuthenticatedUser extends UserRow {
  age: number;
  status: AccountStatus;
  sessionTokenHash: string;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

@Injectable()
export class SessionsService {
  // Prepared once, because it runs on every authenticated request.
  private readonly sessionQuery;

  constructor(private readonly database: Database) {
    this.sessionQuery = database.orm
      .select({ user: users, guardian: guardians })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(guardians, eq(guardians.userId, users.id))
      .where(
        and(
          eq(sessions.tokenHash, sql.placeholder('tokenHash')),
          gt(sessions.expiresAt, sql.placeholder('now')),
        ),
      )
      .prepare();
  }

  /** Returns the bearer token. Only its hash is stored. */
  createSession(userId: string): string {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = addDays(new Date(), SESSION_LIFETIME_DAYS).toISOString();
    this.database.orm
      .insert(sessions)
      .values({ tokenHash: hashToken(token), userId, expiresAt })
      .run();
    return token;
  }

  findUserByToken(token: string): AuthenticatedUser | undefined {
    const tokenHash = hashToken(token);
    const row = this.sessionQuery.get({ tokenHash, now: new Date().toISOString() });
    if (!row) return undefined;
    const age = getAge(row.user.birthDate);
    const status = getAccountStatus(age, row.guardian);
    return { ...row.user, age, status, sessionTokenHash: tokenHash };
  }
}
