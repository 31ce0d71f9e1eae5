import { randomBytes, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { isPast } from 'date-fns/isPast';
import { hashPassword, verifyPassword } from '../../accounts/auth/password.js';
import { type Attempt, AttemptsService } from '../../accounts/verifications/attempts.service.js';
import { hashText } from '../../common/text/hash-text.js';
import { Database } from '../../database/database.js';
import { Job } from '../../database/job.decorator.js';
import { Reapplies, recordRevocation } from '../../database/revocations/revocation.js';
import {
  deleteExpiredStaffSessions,
  deleteStaffSession,
  findSessionStaff,
  findStaffByEmail,
  insertStaffSession,
  type StaffMember,
} from './staff.queries.js';

/** A working day. No request extends it, because a GET request writes nothing. */
export const STAFF_SESSION_HOURS = 12;

const STAFF_SIGN_OUT = { kind: 'staff_sign_out', subjectTableName: 'staff' };

export interface StaffSession {
  member: StaffMember;
  token: string;
  tokenHash: string;
}

export interface Credentials {
  email: string;
  password: string;
  /** The client's. */
  address: string;
}

function listAccountAttempts({ email, address }: Credentials): Attempt[] {
  const subject = email.trim().toLowerCase();
  return [
    { kind: 'staff_wrong_password', subject: `${subject} ${address}` },
    { kind: 'staff_email_wrong_password', subject },
  ];
}

function canSignIn({ disabledAt, temporaryPasswordExpiresAt: expiresAt }: StaffMember): boolean {
  return disabledAt === null && (expiresAt === null || !isPast(expiresAt));
}

@Injectable()
export class StaffSessionsService {
  // Verified in place of a missing account's hash, so that both responses take the same time.
  private readonly unknownAccountHash = hashPassword(randomUUID());

  constructor(
    private readonly database: Database,
    private readonly attempts: AttemptsService,
  ) {}

  /** Returns the session's token, of which only the hash is stored, or `undefined` for no match. */
  async signIn(credentials: Credentials): Promise<string | undefined> {
    const member = await this.findMatchingStaff(credentials);
    if (!member) return undefined;
    const token = randomBytes(32).toString('base64url');
    const expiresAt = addHours(new Date(), STAFF_SESSION_HOURS).toISOString();
    this.database.runTransaction(() => {
      this.attempts.clearAttempts(listAccountAttempts(credentials));
      insertStaffSession(this.database, {
        tokenHash: hashText(token),
        staffId: member.id,
        expiresAt,
      });
    });
    return token;
  }

  /** Counts a wrong password. Throws `RetryLaterException` past a limit, even for the right one. */
  async findMatchingStaff(credentials: Credentials): Promise<StaffMember | undefined> {
    const { email, password, address } = credentials;
    const attempts: Attempt[] = [
      ...listAccountAttempts(credentials),
      { kind: 'address_wrong_password', subject: address },
    ];
    this.attempts.assertBelowLimits(attempts);
    const passwordHash = findStaffByEmail(this.database, email)?.passwordHash;
    const isMatch = await verifyPassword(passwordHash ?? (await this.unknownAccountHash), password);

    // During the await, other requests may have reached a limit or changed the account.
    this.attempts.assertBelowLimits(attempts);
    const member = findStaffByEmail(this.database, email);
    if (isMatch && member && member.passwordHash === passwordHash && canSignIn(member))
      return member;
    this.attempts.recordAttempts(attempts);
    return undefined;
  }

  findSession(token: string): StaffSession | undefined {
    const tokenHash = hashText(token);
    const member = findSessionStaff(this.database, tokenHash);
    return member && { member, token, tokenHash };
  }

  @Reapplies(STAFF_SIGN_OUT)
  endSession(staffId: string, tokenHash: string): void {
    this.database.runTransaction(() => {
      deleteStaffSession(this.database, tokenHash);
      recordRevocation(this.database, STAFF_SIGN_OUT, staffId, tokenHash);
    });
  }

  @Job({ intervalMs: 60 * 60_000 })
  purgeExpiredStaffSessions(): void {
    deleteExpiredStaffSessions(this.database);
  }
}
