import { randomUUID } from 'node:crypto';
import { BadRequestException, Injectable } from '@nestjs/common';
import type { Language } from '../../common/language.js';
import { Database } from '../../database/database.js';
import { findUserByPhone, updateUser } from '../users/users.queries.js';
import { UsersService } from '../users/users.service.js';
import type { UserRow } from '../users/users.tables.js';
import { AttemptsService } from '../verifications/attempts.service.js';
import type { LoginRequest, Session } from './auth.schema.js';
import { hashPassword, verifyPassword } from './password.js';
import { SessionsService } from './sessions.service.js';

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

  async logIn({ phone, password }: LoginRequest, language: Language): Promise<Session> {
    const user = await this.checkCredentials(phone, password);
    return this.startSession(user, language);
  }

  async checkCredentials(phone: string, password: string): Promise<UserRow> {
    this.attempts.assertBelowLimit('wrong_password', phone);
    const passwordHash =
      findUserByPhone(this.database, phone)?.passwordHash ?? (await this.unknownAccountHash);
    const isMatch = await verifyPassword(passwordHash, password);

    // During the await, other requests may have reached the limit or changed the password.
    this.attempts.assertBelowLimit('wrong_password', phone);
    const user = findUserByPhone(this.database, phone);
    if (isMatch && user?.passwordHash === passwordHash) return user;

    this.attempts.recordAttempt('wrong_password', phone);
    throw new BadRequestException('The phone and password do not match an account.', {
      errorCode: 'invalid_credentials',
    });
  }

  /** Signs in a user whose identity the caller has established. */
  startSession(user: UserRow, language: Language): Session {
    return this.database.runTransaction(() => {
      updateUser(this.database, user.id, { language });
      this.attempts.clearAttempts('wrong_password', user.phone);
      return { token: this.sessions.createSession(user.id), user: this.users.getAccount(user.id) };
    });
  }
}
