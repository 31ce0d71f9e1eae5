import { BadRequestException, Injectable, UnprocessableEntityException } from '@nestjs/common';
import type { Language } from '../../common/language.js';
import { Database } from '../../database/database.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import { findUserByPhone, updateUser } from '../users/users.queries.js';
import type { UserRow } from '../users/users.tables.js';
import { SMS_TEXTS } from '../verifications/sms-texts.js';
import {
  deleteVerifications,
  incrementWrongAttemptCount,
} from '../verifications/verifications.queries.js';
import { VerificationsService } from '../verifications/verifications.service.js';
import type { VerificationRow } from '../verifications/verifications.tables.js';
import type {
  ChangePasswordRequest,
  ConfirmResetRequest,
  Session,
  Verification,
} from './auth.schema.js';
import { LoginService } from './login.service.js';
import { hashPassword } from './password.js';
import { deleteOtherSessions, deleteUserSessions } from './sessions.queries.js';

/** Replaces a password, after an SMS code or the current password. */
@Injectable()
export class PasswordsService {
  constructor(
    private readonly database: Database,
    private readonly login: LoginService,

    private readonly verifications: VerificationsService,
  ) {}

  async requestReset(phone: string, language: Language): Promise<Verification> {
    const user = findUserByPhone(this.database, phone);
    const texts = SMS_TEXTS[language];
    const verification = this.verifications.createVerification({
      purpose: 'password_reset',
      phone,
      userId: user?.id,
      message: user ? { renderCode: texts.renderResetCode } : { notice: texts.notRegisteredNotice },
    });
    await this.verifications.sendSms(verification);
    return { verificationId: verification.id };
  }

  async confirmReset(request: ConfirmResetRequest, language: Language): Promise<Session> {
    // Hashed first, so that no await separates the check of the code from its deletion.
    const passwordHash = await hashPassword(request.password);
    const verification = this.verifications.checkCode(
      'password_reset',
      { id: request.verificationId },
      request.code,
    );
    const user = findUserByPhone(this.database, verification.phone);
    if (!user) throw new Error('A password_reset verification with a code has no user.');
    if (user.phoneVerifiedAt === null) this.checkBirthDate(user, verification, request.birthDate);

    return this.database.runTransaction(() => {
      const phoneVerifiedAt = user.phoneVerifiedAt ?? new Date().toISOString();
      updateUser(this.database, user.id, { passwordHash, phoneVerifiedAt });
      deleteVerifications(this.database, 'password_reset', { userId: user.id });
      deleteUserSessions(this.database, user.id);
      return this.login.startSession(user, language);
    });
  }

  async changePassword(user: AuthenticatedUser, request: ChangePasswordRequest): Promise<void> {
    const passwordHash = await hashPassword(request.newPassword);
    await this.login.checkCredentials(user.phone, request.currentPassword);
    this.database.runTransaction(() => {
      updateUser(this.database, user.id, { passwordHash });
      deleteVerifications(this.database, 'password_reset', { userId: user.id });
      deleteOtherSessions(this.database, user);
    });
  }

  /** A clinic may have mistyped the phone, so its SMS code alone does not prove the identity. */
  private checkBirthDate(user: UserRow, verification: VerificationRow, birthDate?: string): void {
    if (birthDate === undefined) {
      throw new UnprocessableEntityException('birthDate: required until the phone is verified.', {
        errorCode: 'birth_date_required',
      });
    }
    if (birthDate !== user.birthDate) {
      incrementWrongAttemptCount(this.database, verification.id);
      throw new BadRequestException('birthDate: does not match the account.', {
        errorCode: 'wrong_birth_date',
      });
    }
  }
}
