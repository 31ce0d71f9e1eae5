import { randomBytes } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import { hashText } from '../../common/text/hash-text.js';
import { Database } from '../../database/database.js';
import { getAccountStatus } from '../users/account-status.js';
import { getAge } from '../users/age.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import { guardians } from '../users/guardians.tables.js';
import { UserDataRegistry } from '../users/user-data.registry.js';
import { users } from '../users/users.tables.js';
import { sessions } from './sessions.tables.js';

const SESSION_LIFETIME_DAYS = 90;

@Injectable()
export class SessionsService implements OnModuleInit {
  // Prepared once, because it runs on every authenticated request.
  private readonly sessionQuery;

  constructor(
    private readonly database: Database,
    private readonly userData: UserDataRegistry,
  ) {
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

  onModuleInit(): void {
    this.userData.register({
      tables: [sessions],
      exportRecords: (user) => ({
        sessions: this.database.orm
          .select({ createdAt: sessions.createdAt, expiresAt: sessions.expiresAt })
          .from(sessions)
          .where(eq(sessions.userId, user.id))
          .all(),
      }),
    });
  }

  /** Returns the bearer token. Only its hash is stored. */
  createSession(userId: string): string {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = addDays(new Date(), SESSION_LIFETIME_DAYS).toISOString();
    this.database.orm
      .insert(sessions)
      .values({ tokenHash: hashText(token), userId, expiresAt })
      .run();
    return token;
  }

  findUserByToken(token: string): AuthenticatedUser | undefined {
    const tokenHash = hashText(token);
    const row = this.sessionQuery.get({ tokenHash, now: new Date().toISOString() });
    if (!row) return undefined;
    const age = getAge(row.user.birthDate);
    const status = getAccountStatus(age, row.guardian);
    return { ...row.user, age, status, sessionTokenHash: tokenHash };
  }

  deleteCurrentSession({ sessionTokenHash }: AuthenticatedUser): void {
    this.database.orm.delete(sessions).where(eq(sessions.tokenHash, sessionTokenHash)).run();
  }

  deleteOtherSessions({ id, sessionTokenHash }: AuthenticatedUser): void {
    this.database.orm
      .delete(sessions)
      .where(and(eq(sessions.userId, id), ne(sessions.tokenHash, sessionTokenHash)))
      .run();
  }

  deleteUserSessions(userId: string): void {
    this.database.orm.delete(sessions).where(eq(sessions.userId, userId)).run();
  }

  @Cron(CronExpression.EVERY_HOUR)
  purgeExpiredSessions(): void {
    const now = new Date().toISOString();
    this.database.orm.delete(sessions).where(lte(sessions.expiresAt, now)).run();
  }
}
