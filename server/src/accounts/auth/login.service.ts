import { randomUUID } from 'node:crypto';
import { BadRequestException, Injectable } from '@nestjs/common';
import type { Client } from '../../common/decorators/request-client.decorator.js';
import { Database } from '../../database/database.js';
import { getSignInPhone } from '../users/phone-status.js';
import { findUser, listUsersBySignInPhone, updateUser } from '../users/users.queries.js';
import { UsersService } from '../users/users.service.js';
import type { UserRow } from '../users/users.tables.js';
import { type Attempt, AttemptsService } from '../verifications/attempts.service.js';
import type { LoginRequest, Session } from './auth.schema.js';
import { hashPassword, verifyPassword } from './password.js';
import { SessionsService } from './sessions.service.js';

function listPhoneAttempts(phone: string, { address }: Client): Attempt[] {
  return [
    { kind: 'wrong_password', subject: `${phone} ${address}` },
    { kind: 'phone_wrong_password', subject: phone },
  ];
}

@Injectable()
export class LoginService {
  // Verified in place of a missing account's hash, so that both responses take the same time.
  private readonly unknownAccountHash = hashPassword(randomUUID());

  constructor(
    private readonly database: Database,
    private readonly attempts: AttemptsService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  async logIn(request: LoginRequest, client: Client): Promise<Session> {
    const candidates = listUsersBySignInPhone(this.database, request.phone);
    return this.startSession(await this.getMatchingUser(request, candidates, client), client);
  }

  async checkPassword(user: UserRow, password: string, client: Client): Promise<void> {
    await this.getMatchingUser({ phone: getSignInPhone(user), password }, [user], client);
  }

  /** Signs in a user whose identity the caller has established. */
  startSession(user: UserRow, client: Client): Session {
    return this.database.runTransaction(() => {
      updateUser(this.database, user.id, { language: client.language });
      // The password of a displaced account must not renew the guesses at the phone's holder.
      if (user.phone !== null) this.attempts.clearAttempts(listPhoneAttempts(user.phone, client));
      return { token: this.sessions.createSession(user.id), user: this.users.getAccount(user.id) };
    });
  }

  /** Returns the first of `candidates` that has `password`, or counts a wrong one and throws. */
  private async getMatchingUser(
    { phone, password }: LoginRequest,
    candidates: UserRow[],
    client: Client,
  ): Promise<UserRow> {
    const attempts: Attempt[] = [
      ...listPhoneAttempts(phone, client),
      { kind: 'address_wrong_password', subject: client.address },
    ];
    this.attempts.assertBelowLimits(attempts);
    const hashes = candidates.map(({ passwordHash }) => passwordHash);
    if (hashes.length === 0) hashes.push(await this.unknownAccountHash);
    const matches = await Promise.all(hashes.map((hash) => verifyPassword(hash, password)));

    // During the await, other requests may have reached a limit or changed the password.
    this.attempts.assertBelowLimits(attempts);
    const candidate = candidates[matches.indexOf(true)];
    const user = candidate && findUser(this.database, candidate.id);
    if (user && user.passwordHash === candidate.passwordHash) return user;

    this.attempts.recordAttempts(attempts);
    throw new BadRequestException('The phone and password do not match an account.', {
      errorCode: 'invalid_credentials',
    });
  }
}
