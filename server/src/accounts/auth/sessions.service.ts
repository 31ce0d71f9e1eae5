import { randomBytes } from 'node:crypto';
import { Injectable, UnauthorizedException } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { hashText } from '../../common/text/hash-text.js';
import { Database } from '../../database/database.js';
import { Job } from '../../database/job.decorator.js';
import { Reapplies, recordRevocation } from '../../database/revocations/revocation.js';
import { getAccountStatus } from '../users/account-status.js';
import { ADULT_AGE, getAge } from '../users/age.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import { getControls } from '../users/controls.js';
import { getAccountRows } from '../users/users.queries.js';
import {
  deleteExpiredSessions,
  deleteSession,
  findSessionUser,
  insertSession,
} from './sessions.queries.js';

const SESSION_LIFETIME_DAYS = 90;

const SIGN_OUT = { kind: 'sign_out', subjectTableName: 'users' };

@Injectable()
export class SessionsService {
  constructor(private readonly database: Database) {}

  /** Returns the bearer token. Only its hash is stored. */
  createSession(userId: string): string {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = addDays(new Date(), SESSION_LIFETIME_DAYS).toISOString();
    insertSession(this.database, { tokenHash: hashText(token), userId, expiresAt });
    return token;
  }

  findUserByToken(token: string): AuthenticatedUser | undefined {
    const tokenHash = hashText(token);
    const user = findSessionUser(this.database, tokenHash);
    if (!user) return undefined;
    const age = getAge(user.birthDate);
    const guardian = age < ADULT_AGE ? getAccountRows(this.database, user.id).guardian : null;
    const status = getAccountStatus(age, guardian);
    const controls = getControls(age, guardian);
    return { age, status, controls, sessionTokenHash: tokenHash, ...user };
  }

  /** Throws a 401 error unless `token` belongs to a session. */
  authenticate(token: string | undefined): AuthenticatedUser {
    const user = token === undefined ? undefined : this.findUserByToken(token);
    if (user) return user;
    throw new UnauthorizedException('The bearer token is missing, unknown or expired.', {
      errorCode: 'invalid_session',
    });
  }

  @Reapplies(SIGN_OUT)
  endSession(userId: string, tokenHash: string): void {
    this.database.runTransaction(() => {
      deleteSession(this.database, tokenHash);
      recordRevocation(this.database, SIGN_OUT, userId, tokenHash);
    });
  }

  @Job({ intervalMs: 60 * 60_000 })
  purgeExpiredSessions(): void {
    deleteExpiredSessions(this.database);
  }
}
